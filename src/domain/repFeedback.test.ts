import {
  goodLift,
  level,
  sessionOf,
  together,
  traceOf,
} from '../../testing/traces';
import { feedbackDetail, feedbackFor } from './repFeedback';
import { scoredReps } from './repOutcome';

const lastFeedback = (movements, options) =>
  feedbackFor(sessionOf(traceOf(movements, options)).reps.at(-1));
const fading = deg => ms => (ms < 5000 ? deg * (1 - ms / 8000) : 0);

test.each([
  ['8°, held', goodLift, 'Correct lift'],
  ['3°, held', level(3), 'Right way'],
  ['3°, 1.7 s late', level(3, 1700, 8400), 'Right way'],
  ['8° that fades', fading(8), 'Lift faded'],
  ['3° that fades', fading(3), 'Lift faded'],
  [
    'a sag to half, held on',
    together(level(4), level(4, 0, 1000)),
    'Lift faded',
  ],
  ['letting go after 1 s', level(8, 0, 1000), 'Stopped early'],
  ['letting go after 3.5 s', level(3, 0, 3500), 'Stopped early'],
  ['a steady lift 4.5 s late', level(8, 4500, 7500), 'Late lift'],
  [
    'three squeezes',
    together(level(8, 0, 1400), level(8, 2200, 3600), level(8, 4500, 6000)),
    'Uneven hold',
  ],
  ['a sag of 1.5°', level(-1.5), 'No lift'],
  ['a push of 1.6° for 40% of the hold', level(-1.6, 0, 2000), 'Slight push'],
  ['a breath of 2° for less', level(-2, 0, 1950), 'No lift'],
  [
    'a short lift, then a long push',
    together(level(3, 0, 900), level(-2.5, 900)),
    'Slight push',
  ],
  ['a twitch of 1.9°', level(1.9, 0, 700), 'No lift'],
  ['a twitch of 2°', level(2, 0, 700), 'Stopped early'],
  ['1°, held', level(1), 'Right way'],
  [
    'a cough before the lift',
    together(level(-4, 0, 750), level(8, 750)),
    'Brief dip',
  ],
  [
    'a push that begins just before Relax',
    together(level(8, 0, 4500), level(-4, 4500, 7000)),
    'Bearing down',
  ],
  [
    'a push of 2.5° that rebounds',
    together(level(-2.5, 0, 4000), level(1.2, 4000, 4700)),
    'Slight push',
  ],
  ['a push of 4°', level(-4), 'Bearing down'],
  [
    'a push before the lift',
    together(level(-4, 0, 800), level(8, 800)),
    'Bearing down',
  ],
  [
    'a lift that turns into a push',
    together(level(8, 0, 3000), level(-4, 3000)),
    'Bearing down',
  ],
  [
    'a cough in an 8° lift',
    together(goodLift, level(-13, 2000, 2500)),
    'Brief dip',
  ],
  [
    'a cough in a 3° lift',
    together(level(3), level(-7, 2000, 2500)),
    'Brief dip',
  ],
  ['a sag of 0.9°', level(-0.9), 'No lift'],
])('%s', (_, movement, headline) => {
  expect(lastFeedback([movement]).headline).toBe(headline);
});

test('a small lift is told its size', () => {
  expect(feedbackDetail(lastFeedback([level(2.5)]))).toBe('2.5°, held 5 s.');
});

test('she is told to let go for as long as she stays tense, and no longer', () => {
  const tense = level(2, 0, 15_000);
  const session = sessionOf(
    traceOf([tense, tense, level(2, 0, 9000), level(0)]),
  );
  expect([1, 2, 3].map(index => session.reps[index].outcome)).toEqual([
    'stillTense',
    'stillTense',
    'noLift',
  ]);
});

test('a rep stored without the optional fields keeps its verdict, and is told no more than it shows', () => {
  const reps = [
    { fault: 'none', peakDeg: 8, holdSec: 5 },
    { fault: 'weakHold', peakDeg: 3, holdSec: 2.4 },
    { fault: 'weakHold', peakDeg: 8, holdSec: 2 },
    { fault: 'tooShort', peakDeg: 0, holdSec: 0 },
    { fault: 'bearingDown', peakDeg: 8, holdSec: 3 },
    { fault: 'tooShort', peakDeg: 0, holdSec: 0, lowDeg: -1 },
    { fault: 'tooShort', peakDeg: 1.3, holdSec: 1, lapse: 'dropped' },
  ];
  expect(
    scoredReps({ reps, routine: 'test' }).map(rep => feedbackFor(rep).headline),
  ).toEqual([
    'Correct lift',
    'Right way',
    'Short hold',
    'No lift',
    'Bearing down',
    'Slight push',
    'Stopped early',
  ]);
});
