import { falseGainPct } from '../../../testing/dailyVariation';
import { liftChange } from './liftChange';

test.each([
  [[6], [9], 3, 'higher'],
  [[6], [7.8], 1.8, 'higher'],
  [[6], [7.7], 1.7, 'about the same'],
  [[6], [4.2], -1.8, 'lower'],
  [[2], [2.9], 0.9, 'about the same'],
  [[5, 6, 7], [7.2, 7.2, 7.2], 1.2, 'higher'],
  [[5, 6, 7], [7.1, 7.1, 7.1], 1.1, 'about the same'],
  [[5, 6, 7], [7.2], 1.2, 'about the same'],
])('from %j to %j is %d°, %s', (before, after, changeDeg, verdict) => {
  expect(liftChange(before, after)).toMatchObject({ changeDeg, verdict });
});

test('with no true change, twelve weeks announce a gain for at most 5% of women', () => {
  expect(falseGainPct(1, 2000)).toBeLessThanOrEqual(5);
});
