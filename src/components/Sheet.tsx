import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { TapShield } from './TapShield';

interface Props {
  label: string;
  /** For Android's back button. Without it, she has to choose. */
  onClose?: () => void;
  children: ReactNode;
}

export function Sheet({ label, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}>
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {children}
        </ScrollView>
      </View>
      <TapShield coversOnMount />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: sizes.gutter },
});
