import { level, sessionOf, traceOf, withStats } from '../../../testing/traces';
import { sessionGist } from './sessionLabels';
import { changeSinceFirstWeek, figureNotes, mainTip } from './sessionReview';

const sessionOn = (localDate, degs, options) => ({
  ...sessionOf(
    traceOf(
      degs.map(deg => level(deg)),
      options,
    ),
  ),
  localDate,
});
const firstWeek = [
  sessionOn('2027-01-07', [2.6]),
  sessionOn('2027-01-02', [9], { routine: 'test' }),
  sessionOn('2027-01-01', [2.4]),
];
function changeOn(localDate, degs) {
  const history = [sessionOn(localDate, degs), ...firstWeek].map(withStats);
  return changeSinceFirstWeek(history[0], history);
}

test('a beginner with no correct rep reads what went right', () => {
  const session = sessionOn('2027-01-08', [0, -4, ...Array(8).fill(3.3)]);
  expect([sessionGist(withStats(session)), mainTip(session.reps)]).toEqual([
    '8 of 10 lifts went up · typically 3.3°',
    'Bearing down in 1 rep. Do not push. Draw gently up and in.',
  ]);
});

test('her lift is compared with her first week of training, once that is over', () => {
  expect(
    [3.4, 3.5, 1.5].map(deg => changeOn('2027-01-08', [deg]).verdict),
  ).toEqual(['about the same', 'higher', 'lower']);
  expect([changeOn('2027-01-07', [4]), changeOn('2027-02-01', [0])]).toEqual([
    null,
    null,
  ]);
});

test('figures that differ from the rows say why', () => {
  const notesOn = session => figureNotes(session, session.reps).join();
  const tense = sessionOf(traceOf([level(8, 0, 15_000)]));
  expect(notesOn(sessionOn('', [6, 6]))).toBe('');
  expect(notesOn(sessionOn('', [6, 0]))).toContain('counts as 0°');
  expect(notesOn(tense)).toContain('as far as you let it go');
  expect(notesOn({ ...tense, maxPeakDeg: 8 })).toContain('earlier version');
});
