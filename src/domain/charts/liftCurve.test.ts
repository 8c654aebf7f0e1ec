import { level, sessionOf, traceOf, withStats } from '../../../testing/traces';
import { formatDegrees, formatSeconds } from '../../utils/format';
import { spreadLabels } from './labelLayout';
import { liftPath, liftPoints } from './liftCurve';
import { gaugePeakDeg, rangeAround, steadied, usualLiftDeg } from './liftRange';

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
  const sessions = [2, 40, 3].map(deg => sessionOf(traceOf([level(deg)])));
  expect(
    ['lying', 'standing'].map(position =>
      usualLiftDeg(sessions.map(withStats), position),
    ),
  ).toEqual([3, null]);
  expect([rangeAround(3), rangeAround(20)]).toEqual([
    [-4, 6],
    [-8, 24],
  ]);
});

test('the gauge grows when a rep reaches its top, and never shrinks', () => {
  const topAfter = peaks =>
    rangeAround(
      gaugePeakDeg(
        3,
        peaks.map(peakDeg => ({ peakDeg })),
      ),
    )[1];
  expect([[5.9], [9], [9, 10, 2]].map(topAfter)).toEqual([6, 11, 11]);
});

test('labels move apart only where they would touch', () => {
  expect(spreadLabels([10, 12, 60, 98, 99], 14, 100)).toEqual([
    10, 24, 60, 86, 100,
  ]);
});

test('figures never round across a threshold, or show a minus zero', () => {
  expect([
    formatSeconds(3.95),
    formatSeconds(2.3),
    formatDegrees(-0.04),
    formatDegrees(-4),
  ]).toEqual(['3.9 s', '2.3 s', '0°', '−4°']);
});

test('the gauge follows each frame of a slow lift, and a small turn back only at a repaint', () => {
  let shown = { tMs: 0, liftDeg: 0 };
  const frames = points([
    [50, 0.6],
    [100, 0.7],
    [150, 0.8],
    [200, 0.6],
    [250, 0.9],
    [300, 0.4],
    [350, 0.5],
    [500, 0.5],
  ]);
  expect(frames.map(frame => (shown = steadied(shown, frame)).liftDeg)).toEqual(
    [0.6, 0.7, 0.8, 0.8, 0.9, 0.4, 0.4, 0.5],
  );
});
