import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SourceLine } from '../../../components/SourceLine';
import { colors, spacing, tones } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOfficialLink } from '../../../hooks/useOfficialLink';
import { getErrorMessage } from '../../../utils/AppError';
import { describeCounts } from '../hooks/useRefresh';
import { deserializeError } from '../storedErrors';

const STATUS_BADGES = {
  ok: { tone: 'success', icon: 'checkmark' },
  updating: { tone: 'info', icon: 'sync-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

function describeCoverage({ t, formatDate }, { coverageFrom, coverageTo }) {
  return (
    coverageFrom && t('sources.coverage', { from: formatDate(coverageFrom), to: formatDate(coverageTo) })
  );
}

function SourceStatus({ source }) {
  const { t, formatDateTime } = useFormatter();
  if (source.status === 'ok' && !source.lastUpdated) return null;
  const isFailed = source.status === 'failed';
  const label = source.status === 'ok' ? describeCounts(t, source) : t(`sources.status.${source.status}`);
  return (
    <View style={styles.status}>
      <Badge {...STATUS_BADGES[source.status]} label={label} />
      {isFailed && (
        <AppText variant="caption" color={tones.error.text} style={styles.statusText}>
          {getErrorMessage(t, deserializeError(source.lastError))}
        </AppText>
      )}
      {Boolean(source.lastUpdated) && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.statusText}>
          {t('sources.lastChecked', { time: formatDateTime(source.lastUpdated) })}
        </AppText>
      )}
    </View>
  );
}

/** With `onRetry`, offers to refresh `source` again. Memoised, since each source that ends a refresh reloads the list. */
export const SourceRow = memo(function SourceRow({ source, isLast, onRetry }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const openOfficialLink = useOfficialLink();
  const name = formatter.localize(source.name);
  const coverage = describeCoverage(formatter, source);
  const isEmpty = source.kind === 'dataset' && !coverage;
  const canRetry = Boolean(onRetry);
  return (
    <View style={[styles.row, !isLast && styles.divided]}>
      <AppText weight="semibold" style={styles.name}>
        {name}
      </AppText>
      <SourceLine
        parts={[isEmpty ? formatter.formatInstitution(source.institution) : formatter.formatSource(source)]}
      />
      {Boolean(coverage || isEmpty) && (
        <AppText variant="caption" color={colors.textMuted}>
          {coverage || t('sources.noFigures')}
        </AppText>
      )}
      <SourceStatus source={source} />
      {(canRetry || source.revisionCount > 0) && (
        <ButtonRow style={styles.actions}>
          {canRetry && (
            <Button
              variant="link"
              icon="refresh-outline"
              label={t('common.retry')}
              aria-label={t('sources.retrySource', { name })}
              onPress={() => onRetry(source.id)}
            />
          )}
          {source.revisionCount > 0 && (
            <Button
              variant="link"
              icon="swap-horizontal-outline"
              label={t('sources.showRevisions', { count: source.revisionCount })}
              onPress={() => openScreen('SourceRevisions', { sourceId: source.id })}
            />
          )}
        </ButtonRow>
      )}
      {Boolean(source.url) && (
        <IconButton
          role="link"
          icon="open-outline"
          size={18}
          color={colors.accent}
          label={t('sources.openSource', { name })}
          onPress={() => openOfficialLink(source.url)}
          style={styles.link}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 1, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  name: { paddingRight: spacing.xxl },
  link: { position: 'absolute', top: 0, right: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: spacing.xs,
  },
  statusText: { flexShrink: 1 },
  actions: { rowGap: 0, marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
