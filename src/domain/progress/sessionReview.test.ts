import { level, sessionOf, traceOf, withStats } from '../../../testing/traces';
import { mainTip, reviewSession } from './sessionReview';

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
const review = session => ({
  ...reviewSession(withStats(session), [session, ...firstWeek].map(withStats)),
  tip: mainTip(session),
});

test('a beginner with no correct rep reads what went right, and what has grown', () => {
  expect(
    review(sessionOn('2027-01-08', [0, -4, ...Array(8).fill(3.3)])),
  ).toEqual({
    headline: '8 of 10 lifts went the right way.',
    typicalLift: 'Typical lift 3.3°, up 0.8° since your first week.',
    tip: 'Bearing down in 1 rep. Do not push. Draw gently up and in.',
  });
});

test('no gain is claimed within the first week, or where there is none', () => {
  expect(review(sessionOn('2027-01-07', [4])).typicalLift).toBe(
    'Typical lift 4°.',
  );
  expect(review(sessionOn('2027-02-01', [2])).typicalLift).toBe(
    'Typical lift 2°.',
  );
  expect(review(sessionOn('2027-02-01', [0]))).toMatchObject({
    headline: '0 of 1 lift went the right way.',
    typicalLift: null,
  });
});
