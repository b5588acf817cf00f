import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon } from './Icon';

/** An icon, one sentence and, as `children`, the buttons of the next action. */
export function EmptyState({ icon, title, message, isError = false, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={[styles.iconCircle, isError && styles.errorCircle]}>
        <Icon name={icon} size={30} color={isError ? tones.error.text : colors.accent} />
      </View>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <ButtonRow style={styles.actions}>{children}</ButtonRow>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 34,
    backgroundColor: colors.selected,
  },
  errorCircle: { backgroundColor: tones.error.background },
  text: { maxWidth: 380, textAlign: 'center' },
  actions: { justifyContent: 'center', marginTop: spacing.md },
});
