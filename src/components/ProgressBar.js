import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label, color = colors.accent, trackColor = colors.border, style }) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: 3 },
  fill: { height: '100%', borderRadius: 3 },
});
