import { plotTrend, timeAxisOf } from '../charts/trendPlot';
import { weeklyCheckIns } from './checkIns';
import { trendsOf } from './trends';

const leaksOn = byDay =>
  trendsOf(
    weeklyCheckIns(
      Object.entries(byDay).map(([localDate, leaks]) => ({
        localDate,
        leaks,
        createdAt: Date.parse(localDate),
      })),
    ),
    [],
  );

test('a missing answer or week is a gap in the line, and never a zero', () => {
  const trends = leaksOn({
    '2027-01-04': 12,
    '2027-01-17': 9,
    '2027-01-18': null,
    '2027-01-25': 5,
    '2027-02-08': 0,
    '2027-02-15': null,
  });
  const { path } = plotTrend(trends[0], timeAxisOf(trends), {
    width: 300,
    height: 100,
  });
  expect([
    trends[0].headline,
    trends[0].points.map(point => point.value),
    path.match(/[ML]/g).join(''),
  ]).toEqual(['From 12 to 0', [12, 9, 5, 0], 'MLMM']);
});

test('with no count of leaks there is no trend of them', () => {
  expect(leaksOn({ '2027-01-04': null })).toEqual([]);
});
