import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { gaugePeakDeg } from '../../domain/charts/liftRange';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUsualLift } from '../../store/selectors';
import { startPractice, stopPractice } from '../../store/userThunks';
import type { Position } from '../../types/records';
import { LiftGauge } from './LiftGauge';

const POSTURES: Record<Position, string> = {
  lying: 'lie with your knees bent',
  sitting: 'sit upright with your feet flat',
  standing: 'stand with your feet apart',
};

export function TryLiftCard({ position }: { position: Position }): ReactNode {
  const dispatch = useAppDispatch();
  const usualDeg = useAppSelector(state => selectUsualLift(state, position));

  useEffect(() => {
    dispatch(startPractice());
    return () => dispatch(stopPractice());
  }, [dispatch]);

  return (
    <Card title="Try a lift">
      <LiftGauge
        peakDeg={gaugePeakDeg(usualDeg, [])}
        usualDeg={usualDeg}
        style={styles.gauge}
      />
      <AppText variant="strong">
        Insert the trainer as its leaflet shows, and {POSTURES[position]}. Lift
        up and in: the gauge should rise. This is not scored.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 190 },
});
