import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is a key of `tones`. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="small" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
