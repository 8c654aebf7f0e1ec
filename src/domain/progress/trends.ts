import type { CheckInRecord, SessionOverview } from '../../types/records';
import { formatDegrees, formatSignedDegrees } from '../../utils/format';
import { weeksBetween } from './calendar';
import type { LiftChange } from './liftChange';
import { testProgress, testsByPosition } from './selfTests';
import { positionLabel } from './sessionLabels';

export interface TrendPoint {
  at: number;
  day: string;
  value: number;
  /** A week with no answer lies before it, so no line leads to it. */
  followsGap?: boolean;
}

export interface Figure {
  title: string;
  headline: string;
  verdict?: LiftChange['verdict'];
  detail: string;
}

/** Its figure is then and now, over her whole history. */
export interface Trend extends Figure {
  unit: string;
  /** Earliest first. */
  points: TrendPoint[];
}

function leakTrend(checkIns: readonly CheckInRecord[]): Trend[] {
  const points: TrendPoint[] = [];
  for (const { createdAt, localDate, leaks } of [...checkIns].reverse()) {
    if (leaks === null) continue;
    const before = points.at(-1);
    const followsGap =
      before !== undefined && weeksBetween(before.day, localDate) > 1;
    points.push({ at: createdAt, day: localDate, value: leaks, followsGap });
  }
  if (points.length === 0) return [];
  const [first, latest] = [points[0], points[points.length - 1]];
  return [
    {
      title: 'Leaks a week',
      unit: '',
      headline:
        first === latest
          ? `${first.value}`
          : `From ${first.value} to ${latest.value}`,
      detail:
        first === latest
          ? 'A second check-in starts the trend.'
          : 'The first count and the latest.',
      points,
    },
  ];
}

function testTrend(tests: readonly SessionOverview[]): Trend {
  const progress = testProgress(tests);
  const trend = {
    title: `Self-Test peak, ${positionLabel(tests[0])}`,
    unit: '°',
    points: tests
      .map(test => ({
        at: test.startedAt,
        day: test.localDate,
        value: test.maxPeakDeg,
      }))
      .reverse(),
  };
  if (!progress) {
    return {
      ...trend,
      headline: formatDegrees(tests[0].maxPeakDeg),
      detail: 'A second test starts the trend.',
    };
  }
  const { fromDeg, toDeg, changeDeg, verdict, testsEach } = progress;
  return {
    ...trend,
    headline: `${formatDegrees(fromDeg)} to ${formatDegrees(toDeg)}`,
    verdict,
    detail: `${formatSignedDegrees(changeDeg)}, ${verdict}: ${testsEach > 1 ? 'the first three tests and the latest three' : 'the first test and the latest'}.`,
  };
}

/** Her leaks, if she has counted any, then her tests in each position. Both lists are latest first. */
export function trendsOf(
  checkIns: readonly CheckInRecord[],
  tests: readonly SessionOverview[],
): Trend[] {
  return [...leakTrend(checkIns), ...testsByPosition(tests).map(testTrend)];
}
