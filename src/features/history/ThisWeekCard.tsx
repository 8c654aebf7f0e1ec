import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatRow } from '../../components/StatRow';
import { daysAfter } from '../../domain/progress/calendar';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectDaysUntilTest,
  selectThisWeek,
  selectToday,
} from '../../store/selectors';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { formatDay } from '../../utils/dateFormat';
import { pluralize } from '../../utils/format';

const INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function ThisWeekCard(): ReactNode {
  const today = useAppSelector(selectToday);
  const { firstDay, trainedDays, completedCount } =
    useAppSelector(selectThisWeek);
  const daysUntilTest = useAppSelector(selectDaysUntilTest);
  return (
    <Card title="This week">
      <View style={styles.days}>
        {INITIALS.map((initial, i) => {
          const day = daysAfter(firstDay, i);
          const trained = trainedDays.includes(day);
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${day === today ? 'Today' : formatDay(day, today)}${trained ? ', trained' : ''}`}
              style={[styles.day, day === today && styles.today]}
            >
              <AppText
                variant="tag"
                color={day === today ? 'accent' : 'softText'}
                maxFontSizeMultiplier={1.4}
              >
                {initial}
              </AppText>
              <Icon
                name={trained ? 'check-circle' : 'circle'}
                color={trained ? 'good' : 'firmLine'}
                size={22}
              />
            </View>
          );
        })}
      </View>
      <StatRow
        values={{
          'Sessions completed': String(completedCount),
          'Next Self-Test': daysUntilTest
            ? `In ${pluralize(daysUntilTest, 'day')}`
            : 'Due now',
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.card,
  },
  today: { borderColor: colors.accent },
});
