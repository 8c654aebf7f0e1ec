import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { Touchable } from './Touchable';
import { Words } from './Words';

interface Props {
  title?: string;
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ title, onPress, children }: Props): ReactNode {
  const content = (
    <>
      {title && (
        <Words look="kicker" color="softText" role="heading">
          {title}
        </Words>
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
