import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HStack } from '../../components/HStack';
import { Icon } from '../../components/Icon';
import { isDayDone } from '../../domain/plan/course';
import { countLabel } from '../../domain/progress/sessionLabels';
import { useAppSelector } from '../../hooks/useStore';
import { selectThisWeek, selectToday } from '../../store/selectors';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { pluralize } from '../../utils/format';
import { DayRing } from './DayRing';

const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MARK_SIZE = 32;

export function ThisWeekCard(): ReactNode {
  const today = useAppSelector(selectToday);
  const { days, sessions } = useAppSelector(selectThisWeek);
  return (
    <Card>
      <HStack>
        <AppText variant="strong" role="heading" fill>
          This week
        </AppText>
        <AppText color="softText">{countLabel(sessions)}</AppText>
      </HStack>
      <View style={styles.days}>
        {DAY_NAMES.map((name, i) => {
          const day = days.at(i);
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={
                day
                  ? `${name}, ${pluralize(day.completed, 'session')} completed`
                  : name
              }
              style={styles.day}
            >
              {day && !isDayDone(day) ? (
                <DayRing day={day} size={MARK_SIZE} thickness={4} />
              ) : (
                <View style={[styles.mark, day ? styles.done : styles.toCome]}>
                  {day && <Icon name="check" color="page" />}
                </View>
              )}
              <AppText
                variant="tag"
                color={day?.day === today ? 'accent' : 'softText'}
                maxFontSizeMultiplier={1.4}
              >
                {name[0]}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  day: { alignItems: 'center', gap: spacing.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  done: { backgroundColor: colors.good },
  toCome: { backgroundColor: colors.raised },
});
