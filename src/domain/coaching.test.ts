import { level, sessionOf, traceOf } from '../../testing/traces';
import { coachingFor } from './coaching';

const coachingAfter = degs =>
  coachingFor({
    ...sessionOf(traceOf(degs.map(deg => level(deg)))),
    stage: { kind: 'running', stillLifted: false },
    lastHold: 'scored',
  });

test.each([
  [[3, 0, 0], null],
  [[3, 0, 0, 0], expect.stringContaining('position')],
  [[-2, -2, -2], expect.stringContaining('position')],
  [[-2, -2, -2, -2], null],
  [[0, 0, 0, 3], null],
  [[4, 4, 4, 2.7, 2.7], null],
  [[4, 4, 4, 2.7, 2.7, 2.7], expect.stringContaining('tired')],
  [[4, 4, 4, 2.9, 2.9, 2.9], null],
  [[4, 4, 4, 4, 0, 4], null],
])('after lifts of %j', (degs, coaching) => {
  expect(coachingAfter(degs)).toEqual(coaching);
});
