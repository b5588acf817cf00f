import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, spacing, tones } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';

function describeState({ t, formatDateTime }, sources) {
  const countStatus = (status) => sources.filter((source) => source.status === status).length;
  if (countStatus('updating') > 0) {
    const title = t('sources.updatingSummary', { count: countStatus('updating') });
    return { tone: 'info', icon: 'sync-outline', title, message: t('sources.updatingHint') };
  }
  if (countStatus('offline') > 0) {
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      title: t('sources.offlineSummary'),
      message: t('sources.offlineHint'),
    };
  }
  if (countStatus('failed') > 0) {
    const title = t('sources.failedSummary', { count: countStatus('failed') });
    return { tone: 'error', icon: 'alert-circle-outline', title, message: t('sources.failedHint') };
  }
  const lastUpdated = sources
    .map((source) => source.lastUpdated)
    .filter(Boolean)
    .sort()
    .at(-1);
  const message = t('sources.idleHint');
  if (!lastUpdated)
    return { tone: 'info', icon: 'cloud-download-outline', title: t('sources.idleSummary'), message };
  const title = t('sources.lastChecked', { time: formatDateTime(lastUpdated) });
  return { tone: 'success', icon: 'checkmark-outline', title, message };
}

/** The state of the refreshable `sources` as a whole, with the button that starts or cancels a refresh. */
export function RefreshSummary({ sources, onStart, onCancel }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { tone, icon, title, message } = describeState(formatter, sources);
  const updatingCount = sources.filter(({ status }) => status === 'updating').length;
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <View style={styles.state}>
          <View style={[styles.iconCircle, { backgroundColor: tones[tone].background }]}>
            <Icon name={icon} color={tones[tone].text} />
          </View>
          <View aria-live="polite" style={styles.texts}>
            <AppText weight="semibold">{title}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {message}
            </AppText>
          </View>
        </View>
        {updatingCount > 0 ? (
          <Button icon="close" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
        ) : (
          <Button
            variant="primary"
            icon="refresh-outline"
            label={t('sources.updateAll')}
            onPress={onStart}
            style={styles.button}
          />
        )}
      </View>
      {updatingCount > 0 && <ProgressBar progress={1 - updatingCount / sources.length} label={title} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, backgroundColor: colors.footer },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // The button keeps its own width beside the text, and fills the line once it wraps.
  state: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  button: { flexGrow: 1 },
  iconCircle: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
  texts: { flex: 1 },
});
