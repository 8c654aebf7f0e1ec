import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { POSITION_LABELS } from '../../constants/labels';
import {
  isDayDone,
  planProgress,
  type TrainingDay,
} from '../../domain/plan/course';
import { holdsLabel, progressLabel } from '../../domain/plan/planLabels';
import { planMinutes } from '../../domain/plan/sessionPlan';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile, selectThisWeek } from '../../store/selectors';
import { spacing } from '../../theme/spacing';
import { pluralize } from '../../utils/format';
import { useSessionSetup } from '../training/useSessionSetup';
import { DayRing } from './DayRing';

function headlineOf(day: TrainingDay): string {
  if (isDayDone(day)) {
    return day.prescribed ? 'Done for today' : 'Trained today';
  }
  return day.prescribed
    ? `${pluralize(day.prescribed - day.completed, 'session')} to go`
    : 'Ready when you are';
}

export function TodayCard({ onStart }: { onStart: () => void }): ReactNode {
  const [day] = useAppSelector(selectThisWeek).days.slice(-1);
  const nickname = useAppSelector(selectProfile)?.nickname?.trim();
  const [{ plan, position }] = useSessionSetup('training');
  return (
    <Card>
      {Boolean(nickname) && (
        <AppText variant="tag" color="softText" numberOfLines={1}>
          Hello, {nickname}
        </AppText>
      )}
      <View style={styles.today}>
        <DayRing day={day} size={104} thickness={10}>
          {day.prescribed > 0 ? (
            <>
              <AppText variant="heading" maxFontSizeMultiplier={1}>
                {progressLabel(planProgress([day]))}
              </AppText>
              <AppText color="softText" maxFontSizeMultiplier={1}>
                today
              </AppText>
            </>
          ) : (
            <Icon
              name={isDayDone(day) ? 'check' : 'sun'}
              color={isDayDone(day) ? 'good' : 'accent'}
              size={36}
            />
          )}
        </DayRing>
        <View style={styles.words}>
          <AppText variant="heading">{headlineOf(day)}</AppText>
          {day.endedEarly > 0 && (
            <AppText color="accent">{day.endedEarly} done in part</AppText>
          )}
          <AppText color="softText">{holdsLabel(plan)}</AppText>
          {plan.fastLifts > 0 && (
            <AppText color="softText">
              {pluralize(plan.fastLifts, 'fast lift')}
            </AppText>
          )}
          <AppText color="softText">{`${POSITION_LABELS[position]} · ${planMinutes(plan)} min`}</AppText>
        </View>
      </View>
      <Button icon="play" label="Start Training" onPress={onStart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  today: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  words: { flex: 1 },
});
