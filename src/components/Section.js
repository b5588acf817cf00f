import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

function SectionLabel({ title, action, style }) {
  return (
    <View style={[styles.labelRow, style]}>
      <AppText variant="label" role="heading" color={colors.textMuted} style={styles.label}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** A labelled block of a detail screen. `action` is an optional control beside the label. */
export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel title={title} action={action} />
      {children}
    </View>
  );
}

/** A label above the rows of a list pane. */
export function ListSectionHeader({ title, action }) {
  return (
    <SectionLabel
      title={title}
      action={action}
      style={[styles.listHeader, action && styles.listHeaderWithAction]}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  listHeader: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.listPane,
  },
  listHeaderWithAction: { paddingRight: spacing.sm },
});
