import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

interface Props {
  title?: string;
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ title, onPress, children }: Props): ReactNode {
  const content = (
    <>
      {title && (
        <AppText variant="kicker" color="softText" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.sm + spacing.xs,
    padding: sizes.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});

export const cardStyle = styles.card;
