import {
  percentRight,
  scoreWearers,
  WEARER_KINDS,
} from '../../../testing/scoringAccuracy';
import {
  goodLift,
  level,
  sessionOf,
  together,
  traceOf,
} from '../../../testing/traces';

test.each([
  ['a steady lift', goodLift, 'none', 8, 5],
  ['exactly the target', level(5), 'none', 5, 5],
  ['just under the target', level(4.9), 'weakHold', 4.9, 5],
  ['exactly 80% of the time', level(9, 500, 4500), 'none', 9, 4],
  ['just under 80%', level(9, 500, 4450), 'weakHold', 9, 3.95],
  ['exactly half the time', level(9, 0, 2500), 'weakHold', 9, 2.5],
  ['just under half', level(9, 0, 2450), 'tooShort', 9, 2.45],
  [
    'sagging to exactly 70%',
    together(level(7), level(3, 0, 1000)),
    'none',
    10,
    5,
  ],
  [
    'sagging under 70%',
    together(level(6.9), level(3.1, 0, 1000)),
    'tooShort',
    10,
    1,
  ],
  ['a slow reaction', level(7, 900, 5900), 'none', 7, 5],
  ['holding on too long', level(7, 0, 8000), 'none', 7, 5],
  ['a lift after the hold', level(9, 7000, 8000), 'tooShort', 0, 0],
  ['a tremor', level(0.9), 'tooShort', 0.9, 0],
  ['a dip of 3°', level(-3), 'tooShort', 0, 0],
  ['a dip of 3.1°', level(-3.1, 2000, 2300), 'bearingDown', 0, 0],
  [
    'a dip on letting go',
    together(goodLift, level(-6, 5000, 6000)),
    'none',
    8,
    5,
  ],
  [
    'jolts of 0.25 s',
    together(goodLift, level(30, 1000, 1250), level(-30, 3000, 3250)),
    'none',
    8,
    5,
  ],
])('%s', (_, movement, fault, peakDeg, holdSec) => {
  expect(sessionOf(traceOf([movement])).reps).toMatchObject([
    {
      fault,
      peakDeg,
      holdSec,
      correct: fault === 'none',
      cueMs: 3000,
      baselineDeg: 30,
    },
  ]);
});

test("a session's records leave out the reps that bore down", () => {
  const rebound = together(level(-6, 0, 1000), level(14, 1000));
  expect(
    sessionOf(traceOf([rebound, level(6, 0, 4200), level(4, 0, 3000)])),
  ).toMatchObject({
    status: 'aborted',
    repsDone: 3,
    durationSec: 48,
    avgPeakDeg: 3.3,
    maxPeakDeg: 6,
    bestHoldSec: 4.2,
    correctPct: 33,
  });
});

test('a change of posture is neither a lift nor a push', () => {
  const faultsAfterShift = deg =>
    sessionOf(
      traceOf([goodLift, level(0), goodLift], {
        posture: ms => (ms < 10_000 ? 30 : 30 + deg),
      }),
    ).reps.map(rep => rep.fault);
  expect(faultsAfterShift(7)).toEqual(['none', 'tooShort', 'none']);
  expect(faultsAfterShift(-7)).toEqual(['none', 'tooShort', 'none']);
});

test('a shift is noticed even if the second that checks for it was lost', () => {
  const trace = traceOf([goodLift, level(0)], {
    posture: ms => (ms < 14_000 ? 30 : 38),
    missing: ms => ms > 13_500 && ms < 15_200,
  });
  expect(sessionOf(trace).reps[1]).toMatchObject({
    fault: 'tooShort',
    baselineDeg: 38,
  });
});

test('letting go after a tense rest is not bearing down', () => {
  const tense = together(goodLift, level(5, 5000, 15_000));
  expect(sessionOf(traceOf([tense, level(0)])).reps[1]).toMatchObject({
    fault: 'tooShort',
    baselineDeg: 30,
  });
});

test('a gap of 0.5 s is bridged, and a longer one makes the rep repeat', () => {
  const cues = gapMs =>
    sessionOf(
      traceOf([goodLift, goodLift], {
        missing: ms => ms > 5000 && ms < 5000 + gapMs,
      }),
    ).reps.map(rep => [rep.index, rep.cueMs, rep.holdSec]);
  expect(cues(500)).toEqual([
    [0, 3000, 5],
    [1, 18_000, 5],
  ]);
  expect(cues(550)).toEqual([[0, 18_000, 5]]);
});

test.each(Object.keys(WEARER_KINDS))(
  'a wearer who is %s is told the truth of 98% of her reps',
  kind => {
    expect(percentRight(scoreWearers(kind, 1, 12))).toBeGreaterThanOrEqual(98);
  },
);
