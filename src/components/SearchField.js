import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, shadows, sizes, spacing } from '../constants/theme';
import { useFieldText } from '../hooks/useFieldText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The placeholder is also the field's label for screen readers. */
export function SearchField({ value, onChangeText, placeholder, icon = 'search-outline', style, ...props }) {
  const { t } = useTranslation();
  const [text, changeText] = useFieldText(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name={icon} size={19} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="search"
        {...props}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color={colors.iconMuted}
          label={t('common.clearText')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: shadows.focusRing },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
