import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { MAX_COMPARED_SERIES_COUNT } from '../../../constants/limits';
import { colors, spacing, tones } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { findHighlights } from '../../../search/highlighting';
import { findMismatch, formatBlockReason } from '../comparisonRules';
import { useComparedSeries } from '../hooks/useComparedSeries';
import { formatSeriesUnit } from '../seriesFormatting';
import { listSeriesSummaries } from '../seriesRepository';
import { SearchableSeriesList } from './SearchableSeriesList';

function CandidateRow({ series, terms, isChecked, blockReason, onPress }) {
  const formatter = useFormatter();
  const name = formatter.localize(series.name);
  const freeIcon = isChecked ? 'checkbox' : 'square-outline';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={Boolean(blockReason)}
      onPress={onPress}
      icon={blockReason ? 'ban-outline' : freeIcon}
      iconColor={isChecked ? colors.accent : colors.iconMuted}
    >
      <HighlightedText
        weight={blockReason ? 'regular' : 'medium'}
        color={blockReason ? colors.textMuted : colors.text}
        text={name}
        highlights={findHighlights(name, terms)}
      />
      <AppText variant="caption" color={blockReason ? tones.warning.text : colors.textSecondary}>
        {blockReason ?? formatSeriesUnit(formatter, series)}
      </AppText>
    </ListRow>
  );
}

/** Chooses the compared series. Those that cannot join them come last, greyed out with the reason. */
export function ComparePickerDialog({ onClose }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { comparedIds, toggleSeries } = useComparedSeries();
  const query = useDatabaseQuery(listSeriesSummaries, [null]);
  const comparedSeries = query.data?.filter(({ id }) => comparedIds.includes(id)) ?? [];
  const { unit, frequency } = comparedSeries[0] ?? {};

  const isMismatched = useCallback(
    (series) => Boolean(unit && findMismatch(series, { unit, frequency })),
    [unit, frequency],
  );
  const getHeading = useCallback(
    (series) => (isMismatched(series) ? t('statistics.compare.incompatible') : localize(series.groupName)),
    [isMismatched, t, localize],
  );
  const sortedSeries = useMemo(
    () => query.data && [...query.data].sort((left, right) => isMismatched(left) - isMismatched(right)),
    [query.data, isMismatched],
  );

  const renderSeries = (series, terms) => (
    <CandidateRow
      series={series}
      terms={terms}
      isChecked={comparedIds.includes(series.id)}
      blockReason={formatBlockReason(formatter, comparedSeries, series)}
      onPress={() => toggleSeries(series.id)}
    />
  );

  return (
    <Dialog
      title={t('statistics.compare.choose')}
      icon="git-compare-outline"
      body="list"
      onClose={onClose}
      actions={
        <>
          <AppText variant="caption" color={colors.textSecondary} style={styles.count}>
            {t('statistics.compare.chosen', { chosen: comparedIds.length, limit: MAX_COMPARED_SERIES_COUNT })}
          </AppText>
          <Button variant="primary" label={t('statistics.compare.done')} onPress={onClose} />
        </>
      }
    >
      <View style={styles.body}>
        <SearchableSeriesList
          query={{ ...query, data: sortedSeries }}
          getHeading={getHeading}
          renderSeries={renderSeries}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: spacing.md },
  count: { flex: 1 },
});
