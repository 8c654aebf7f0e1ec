import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HStack } from '../../components/HStack';
import { MeasuredView } from '../../components/MeasuredView';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { colors } from '../../theme/colors';
import type { SessionOverview } from '../../types/records';
import { formatShortDay } from '../../utils/dateFormat';
import { formatDegrees } from '../../utils/format';
import { scale, type Size } from '../../utils/scale';
import { ChartLine, DegreeLabels, Guides, LABEL_WIDTH } from './chartParts';

const MARGIN = 8;
/** More dots than this would hide the line. */
const MOST_DOTS = 26;

function Plot({
  tests,
  size,
}: {
  tests: readonly SessionOverview[];
  size: Size;
}): ReactNode {
  const halfDeg = Math.ceil(
    Math.max(1, ...tests.map(test => test.maxPeakDeg)) / 2,
  );
  const levels = [halfDeg * 2, halfDeg, 0];
  const right = size.width - LABEL_WIDTH;
  const x = scale(
    [tests[tests.length - 1].startedAt, tests[0].startedAt],
    [MARGIN, right - MARGIN],
  );
  const y = scale([0, halfDeg * 2], [size.height - MARGIN, MARGIN]);
  const spots = tests.map(test => [x(test.startedAt), y(test.maxPeakDeg)]);
  return (
    <Svg {...size}>
      <Guides values={levels} y={y} width={right} />
      <DegreeLabels values={levels} y={y} size={size} />
      <ChartLine path={`M${spots.join('L')}`} />
      {spots
        .slice(0, spots.length > MOST_DOTS ? 1 : MOST_DOTS)
        .map(([cx, cy], i) => (
          <Circle
            key={tests[i].id}
            cx={cx}
            cy={cy}
            r={i === 0 ? 6 : 3.5}
            fill={i === 0 ? colors.accent : colors.text}
          />
        ))}
    </Svg>
  );
}

/** `tests` are two results or more, latest first. */
export function TestChart({
  tests,
}: {
  tests: readonly SessionOverview[];
}): ReactNode {
  const today = useAppSelector(selectToday);
  const [latest, first] = [tests[0], tests[tests.length - 1]];
  return (
    <>
      <MeasuredView
        label={`Trend of ${tests.length} tests, from ${formatDegrees(first.maxPeakDeg)} to ${formatDegrees(latest.maxPeakDeg)}`}
        style={styles.plot}
      >
        {size => <Plot tests={tests} size={size} />}
      </MeasuredView>
      <HStack style={styles.dates}>
        <AppText color="softText" fill>
          {formatShortDay(first.localDate, today)}
        </AppText>
        <AppText color="softText">
          {formatShortDay(latest.localDate, today)}
        </AppText>
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: 110 },
  dates: { paddingRight: LABEL_WIDTH },
});
