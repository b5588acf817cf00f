import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

export function TilesNotice({ topInset, onRetry }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={[styles.notice, { top: topInset + spacing.md }]}>
      <Icon name="cloud-offline-outline" size={15} />
      <AppText variant="small" color={colors.textSecondary} style={styles.text}>
        {t('map.tilesUnavailable')}
      </AppText>
      {onRetry && <Button variant="link" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.md,
    maxWidth: '78%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1, paddingVertical: 6 },
});
