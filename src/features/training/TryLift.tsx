import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { gaugePeakDeg } from '../../domain/charts/liftRange';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUsualLift } from '../../store/selectors';
import { startPractice, stopPractice } from '../../store/userThunks';
import type { Position } from '../../types/records';
import { LiftStage } from './LiftStage';

const POSTURES: Record<Position, string> = {
  lying: 'lie with your knees bent',
  sitting: 'sit upright with your feet flat',
  standing: 'stand with your feet apart',
};

export function TryLift({ position }: { position: Position }): ReactNode {
  const dispatch = useAppDispatch();
  const usualDeg = useAppSelector(state => selectUsualLift(state, position));

  useEffect(() => {
    dispatch(startPractice());
    return () => dispatch(stopPractice());
  }, [dispatch]);

  return (
    <>
      <View style={styles.stage}>
        <LiftStage
          peakDeg={gaugePeakDeg(usualDeg, [])}
          usualDeg={usualDeg}
          running={false}
        />
      </View>
      <AppText>
        Insert the trainer, {POSTURES[position]}, and try a lift. It is not
        scored.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 110 },
});
