import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { getUpdateSummary } from '../seriesRepository';

// In a narrower pane, the button's icon would push the year of the date onto a second line.
const MIN_WIDTH_FOR_ICON = 350;

/** Says how fresh the data is. The bar opens the sources, and its button also starts their refresh. */
export function UpdateBar() {
  const { t, formatDate } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const { listWidth } = useLayout();
  const { lastUpdated, updatingCount, failedCount } = useDatabaseQuery(getUpdateSummary).data ?? {};
  const dateText = lastUpdated
    ? t('common.updatedOn', { date: formatDate(lastUpdated) })
    : t('statistics.sources');
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => openScreen('Sources')} style={styles.status}>
        <View style={styles.texts}>
          <AppText variant="caption" color={colors.textSecondary}>
            {updatingCount > 0 ? t('statistics.updating') : dateText}
          </AppText>
          {failedCount > 0 && (
            <AppText variant="small" color={tones.error.text}>
              {t('statistics.failedSources', { count: failedCount })}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={14} color={colors.iconMuted} />
      </Touchable>
      <Button
        variant="primary"
        icon={listWidth >= MIN_WIDTH_FOR_ICON ? 'refresh-outline' : undefined}
        label={t('statistics.updateAll')}
        isBusy={updatingCount > 0}
        onPress={() => openScreen('Sources', { startsRefresh: true })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  status: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
  },
  texts: { flexShrink: 1 },
  button: { margin: spacing.xs + 1, maxWidth: '55%' },
});
