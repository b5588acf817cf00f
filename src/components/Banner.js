import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_ICONS = { success: 'checkmark-circle-outline', error: 'alert-circle-outline' };

/** `action` is an optional control at the end of the line. */
export function Banner({ message, tone = 'warning', icon, action, style }) {
  const { text, background, bar } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background, borderLeftColor: bar }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'} size={18} color={text} />
      <AppText variant="caption" color={text} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 3,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 10 },
});
