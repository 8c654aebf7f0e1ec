import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { MeasuredView } from '../../components/MeasuredView';
import { AppText } from '../../components/AppText';
import { BEARING_DOWN_DEG, TARGET_DEG } from '../../constants/limits';
import { labelsThatFit } from '../../domain/charts/labelLayout';
import { holdSpan, liftPath, liftPoints } from '../../domain/charts/liftCurve';
import { rangeAround } from '../../domain/charts/liftRange';
import { fastLiftSpans } from '../../domain/engine/fastSchedule';
import { planOf } from '../../domain/plan/sessionPlan';
import type { ScoredRep, SessionOverview } from '../../types/records';
import type { Sample } from '../../types/training';
import { scale, type Size } from '../../utils/scale';
import {
  ChartLabel,
  ChartLine,
  LevelLabels,
  HoldBands,
  LABEL_HEIGHT,
  LABEL_WIDTH,
  Guides,
} from './chartParts';

const REP_LABEL_GAP = 20;
const GUIDES = [TARGET_DEG, 0, BEARING_DOWN_DEG];

type Props = { session: SessionOverview; reps: ScoredRep[]; samples: Sample[] };

function Plot({
  reps,
  session,
  samples,
  size,
}: Props & { size: Size }): ReactNode {
  const [plan, { fastSet }] = [planOf(session), session];
  const width = size.width - LABEL_WIDTH;
  const range = rangeAround(
    Math.max(fastSet?.typicalDeg ?? 0, ...reps.map(rep => rep.peakDeg)),
  );
  const x = scale([0, samples[samples.length - 1]?.tMs ?? 0], [0, width]);
  const height = size.height - LABEL_HEIGHT;
  const y = scale(range, [height - 2, 8]);
  const holds = reps.map(rep => holdSpan(rep, plan));
  const fastLifts = fastSet
    ? fastLiftSpans({ cueMs: fastSet.cueMs, count: plan.fastLifts })
    : [];
  const centers = holds.map(hold =>
    Math.max(4, x((hold.fromMs + hold.toMs) / 2)),
  );
  return (
    <Svg {...size}>
      <HoldBands holds={[...holds, ...fastLifts]} x={x} height={height} />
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
      <Guides values={GUIDES} y={y} width={width} />
      <LevelLabels values={[range[1], ...GUIDES]} y={y} size={size} />
      <ChartLine
        path={liftPath(
          liftPoints(samples, fastSet ? [...reps, fastSet] : reps),
          x,
          y,
        )}
        width={1.25}
      />
    </Svg>
  );
}

export const SessionCurve = memo((props: Props): ReactNode => {
  return (
    <>
      <MeasuredView label="Curve of the whole session" style={styles.plot}>
        {size => <Plot {...props} size={size} />}
      </MeasuredView>
      <AppText color="softText">
        Shaded bands are the holds.
        {props.session.fastSet && ' The narrow ones are the fast lifts.'}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  plot: { height: 166 },
});
