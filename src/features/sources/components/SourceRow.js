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
import { joinDetails } from '../../../utils/formatting';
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

function describeLastRefresh({ t, formatDateTime }, source) {
  if (!source.lastUpdated) return '';
  const lastChecked = t('sources.lastChecked', { time: formatDateTime(source.lastUpdated) });
  return joinDetails([source.status === 'ok' && describeCounts(t, source), lastChecked]);
}

function SourceStatus({ source }) {
  const formatter = useFormatter();
  const { t } = formatter;
  if (source.status === 'ok' && !source.lastUpdated) return null;
  const isFailed = source.status === 'failed';
  return (
    <View style={styles.status}>
      <Badge {...STATUS_BADGES[source.status]} label={t(`sources.status.${source.status}`)} />
      {isFailed && (
        <AppText variant="caption" color={tones.error.text} style={styles.statusText}>
          {getErrorMessage(t, deserializeError(source.lastError))}
        </AppText>
      )}
      {Boolean(source.lastUpdated) && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.statusText}>
          {describeLastRefresh(formatter, source)}
        </AppText>
      )}
    </View>
  );
}

/** `onRetry` is absent while a refresh runs. */
export function SourceRow({ source, isLast, onRetry }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const openOfficialLink = useOfficialLink();
  const name = formatter.localize(source.name);
  const coverage = describeCoverage(formatter, source);
  const isEmpty = source.kind === 'dataset' && !coverage;
  const canRetry = source.status === 'failed' && Boolean(onRetry);
  return (
    <View style={[styles.row, !isLast && styles.divided]}>
      <View style={styles.texts}>
        <AppText weight="semibold">{name}</AppText>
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
      </View>
      {Boolean(source.url) && (
        <IconButton
          role="link"
          icon="open-outline"
          size={18}
          color={colors.accent}
          label={t('sources.openSource', { name })}
          onPress={() => openOfficialLink(source.url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { flex: 1, gap: 1, paddingVertical: 11 },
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
