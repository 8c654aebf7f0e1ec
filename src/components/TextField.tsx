import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius } from '../theme/radius';
import { sizes, spacing } from '../theme/spacing';
import { typography } from '../theme/typography';
import { HStack } from './HStack';
import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...input }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <HStack>
        <AppText variant="tag" fill>
          {label}
        </AppText>
        {hint && <AppText color="softText">{hint}</AppText>}
      </HStack>
      <TextInput
        aria-label={label}
        // A field that scrolls itself keeps iOS from scrolling the screen to its cursor.
        scrollEnabled={input.multiline ? false : undefined}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        placeholderTextColor={colors.faintText}
        style={[
          typography.body,
          styles.input,
          input.multiline && styles.tall,
          !!error && styles.wrong,
        ]}
        {...input}
      />
      {!!error && (
        <AppText color="bad" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
    color: colors.text,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: colors.bad },
});
