import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

/** A bordered surface. Without `isPadded` its children, such as ListRow, run to its edges. */
export function Card({ isPadded = false, style, children }) {
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
});
