import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** Each of `options` is `{value, label}`. */
export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="radiogroup" style={[styles.control, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.segment, pressed && styles.pressed, isChecked && styles.checked]}>
                <AppText
                  variant="caption"
                  weight={isChecked ? 'semibold' : 'medium'}
                  color={isChecked ? colors.text : colors.textSecondary}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.tableHeader,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: radii.button },
  pressed: { backgroundColor: colors.pressed },
  checked: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  label: { textAlign: 'center' },
});
