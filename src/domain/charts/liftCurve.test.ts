import { formatDegrees, formatSeconds } from '../../utils/format';
import { liftPath, liftPoints } from './liftCurve';
import { gaugeRange } from './liftRange';

const points = pairs => pairs.map(([tMs, liftDeg]) => ({ tMs, liftDeg }));
const same = value => value;

test('a gap in the signal is a gap in the line', () => {
  expect(
    liftPath(
      points([
        [0, 1],
        [500, 2],
        [1050, 3],
        [1100, 4],
      ]),
      same,
      same,
    ),
  ).toBe('M0 1L500 2M1050 3L1100 4');
});

test('points that share a pixel keep their highest and lowest', () => {
  expect(
    liftPath(
      points([
        [0, 1],
        [100, 9],
        [200, 2],
        [300, -4],
        [400, 1],
      ]),
      ms => ms / 1000,
      same,
    ),
  ).toBe('M0.1 9L0.3 -4');
});

test('the saved curve follows a new baseline', () => {
  const reps = [
    { cueMs: 3000, baselineDeg: 40 },
    { cueMs: 18_000, baselineDeg: 50 },
  ];
  const samples = [0, 14_950, 15_000].map(tMs => ({ tMs, angleTenths: 500 }));
  expect(liftPoints(samples, reps).map(point => point.liftDeg)).toEqual([
    10, 10, 0,
  ]);
});

test('the gauge fits her usual lift, whatever one wild session did', () => {
  const rangeFor = peaks =>
    gaugeRange(peaks.map(maxPeakDeg => ({ maxPeakDeg })));
  expect(rangeFor([2, 60, 2])).toEqual([-5, 7]);
  expect(rangeFor([20, 20])).toEqual([-9, 27]);
});

test('figures never round across a threshold, or show a minus zero', () => {
  expect([
    formatSeconds(3.95),
    formatSeconds(2.3),
    formatDegrees(-0.04),
    formatDegrees(-4),
  ]).toEqual(['3.9 s', '2.3 s', '0°', '−4°']);
});
