import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatChange, formatSeriesValue } from '../seriesFormatting';
import { getLatestObservation } from '../seriesViews';

/** The latest value of a series, with its period, its status and its change on a year earlier. */
export function LatestFigure({ series }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const latest = getLatestObservation(series);
  if (!latest) return null;
  return (
    <View style={styles.figure}>
      <AppText variant="display" selectable>
        {formatSeriesValue(series, latest.value)}
      </AppText>
      <View style={styles.details}>
        <AppText color={colors.textSecondary}>{formatter.formatDate(latest.period)}</AppText>
        {latest.yearChange !== null && (
          <Badge
            tone="info"
            label={t('statistics.yearChange', { change: formatChange(formatter, series, latest.yearChange) })}
          />
        )}
        {latest.status && <Badge tone="warning" label={t(`statistics.statuses.${latest.status}`)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  details: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
