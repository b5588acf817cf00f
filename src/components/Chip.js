import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Drawn 36 high inside a touch target of 44. Without `onPress` it is a plain label. */
export function Chip({ label, icon, trailingIcon, isSelected = false, onPress, ...props }) {
  const color = isSelected ? colors.accent : colors.textSecondary;
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={label}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={onPress}
      {...props}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isSelected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={15} color={color} />}
          <AppText variant="caption" weight="medium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

/** One scrolling line of chips that runs to the edges of a pane with a padding of 16. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.selected },
  pressed: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
