import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, shadows, sizes, spacing, tones } from '../constants/theme';
import { useFieldText } from '../hooks/useFieldText';
import { AppText } from './AppText';

/** Has no `maxLength`, which interrupts Chinese input: validate the length and pass `error`. */
export function TextField({
  label,
  value,
  onChangeText,
  onBlur,
  error,
  hint,
  multiline = false,
  style,
  ...props
}) {
  const [text, changeText] = useFieldText(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.container, style]}>
      <AppText variant="caption" weight="medium" color={colors.textSecondary}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...props}
        multiline={multiline}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? tones.error.text : colors.textMuted}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, boxShadow: shadows.focusRing },
  invalid: { borderColor: colors.delete },
});
