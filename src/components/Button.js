import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const createFilledVariant = (fill) => ({
  backgroundColor: fill,
  borderColor: fill,
  color: colors.textOnDark,
});

const VARIANTS = {
  primary: createFilledVariant(colors.primary),
  save: createFilledVariant(colors.save),
  delete: createFilledVariant(colors.delete),
  outlined: { backgroundColor: colors.surface, borderColor: colors.borderStrong, color: colors.text },
  link: { backgroundColor: colors.transparent, borderColor: colors.transparent, color: colors.accent },
};

export function Button({
  label,
  icon,
  variant = 'outlined',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...props}
      style={[
        styles.button,
        surfaceStyle,
        variant === 'link' && styles.link,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={16} color={color} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <AppText weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons or chips out in a row that wraps. */
export function ButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  link: { paddingHorizontal: spacing.sm, gap: spacing.xs },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
