import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '../../components/Card';
import { MeasuredView } from '../../components/MeasuredView';
import { AppText } from '../../components/AppText';
import { labelsThatFit } from '../../domain/charts/labelLayout';
import { holdSpan, liftPath, liftPoints } from '../../domain/charts/liftCurve';
import { rangeAround } from '../../domain/charts/liftRange';
import type { ScoredRep, Session } from '../../types/records';
import type { Sample } from '../../types/training';
import { scale, type Size } from '../../utils/scale';
import {
  ChartLabel,
  ChartLine,
  DegreeLabels,
  HoldBands,
  LABEL_HEIGHT,
  LABEL_WIDTH,
  LiftGuides,
} from './chartParts';
import { LIFT_MARKS } from './liftMarks';

const REP_LABEL_GAP = 18;

type Props = Pick<Session, 'routine'> & {
  reps: ScoredRep[];
  samples: Sample[];
};

function Plot({
  reps,
  routine,
  samples,
  size,
}: Props & { size: Size }): ReactNode {
  const width = size.width - LABEL_WIDTH;
  const range = rangeAround(Math.max(...reps.map(rep => rep.peakDeg)));
  const x = scale([0, samples[samples.length - 1]?.tMs ?? 0], [0, width]);
  const height = size.height - LABEL_HEIGHT;
  const y = scale(range, [height - 2, 8]);
  const holds = reps.map(rep => holdSpan(rep, routine));
  const centers = holds.map(hold =>
    Math.max(4, x((hold.fromMs + hold.toMs) / 2)),
  );
  return (
    <Svg {...size}>
      <HoldBands holds={holds} x={x} height={height} />
      {labelsThatFit(centers, REP_LABEL_GAP).map(i => (
        <ChartLabel
          key={i}
          x={centers[i]}
          y={size.height - 2}
          textAnchor="middle"
        >
          {i + 1}
        </ChartLabel>
      ))}
      <LiftGuides y={y} width={width} />
      <DegreeLabels
        values={[range[1], ...LIFT_MARKS.map(([deg]) => deg)]}
        y={y}
        size={size}
      />
      <ChartLine
        path={liftPath(liftPoints(samples, reps), x, y)}
        width={1.25}
      />
    </Svg>
  );
}

export const SessionCurve = memo((session: Props): ReactNode => {
  return (
    <Card title="Lift over time">
      <MeasuredView label="Curve of the whole session" style={styles.plot}>
        {size => <Plot {...session} size={size} />}
      </MeasuredView>
      <AppText variant="small" color="softText">
        Shaded bands are the holds, numbered by rep.
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  plot: { height: 166 },
});
