import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Figure } from '../../domain/progress/trends';
import { spacing } from '../../theme/spacing';
import { CHANGE_COLORS } from './changeColor';

export function Finding({
  title,
  headline,
  verdict,
  detail,
}: Figure): ReactNode {
  return (
    <View testID="finding" accessible>
      <View style={styles.line}>
        <AppText variant="tag" fill>
          {title}
        </AppText>
        <AppText
          variant="heading"
          color={verdict && CHANGE_COLORS[verdict]}
          style={styles.headline}
        >
          {headline}
        </AppText>
      </View>
      {Boolean(detail) && <AppText color="softText">{detail}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headline: { maxWidth: '65%', textAlign: 'right' },
});
