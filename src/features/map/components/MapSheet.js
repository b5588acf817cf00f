import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { colors, spacing } from '../../../constants/theme';
import { useBackHandler } from '../../../hooks/useBackHandler';

/** The content of the panel at the foot of the map. It is not modal, so that the pin can still be dragged. */
export function MapSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  useBackHandler(true, onClose);
  return (
    <>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, paddingTop: 10, paddingBottom: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
