import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { SourceFooter, SourceLine } from '../../../components/SourceLine';
import { MAX_COMPARED_SERIES_COUNT } from '../../../constants/limits';
import { colors, spacing } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { ComparePickerDialog } from '../components/ComparePickerDialog';
import { ExportButton } from '../components/ExportButton';
import { SeriesExplorer } from '../components/SeriesExplorer';
import { SeriesMarker } from '../components/SeriesMarker';
import { useComparedSeries } from '../hooks/useComparedSeries';
import { formatSeriesUnit } from '../seriesFormatting';
import { listSeriesDetails } from '../seriesRepository';
import { createSeriesWorkbook } from '../workbooks';

function Legend({ seriesList, showsSources, onRemove }) {
  const { t, localize, formatSource } = useFormatter();
  const { isDetailWide } = useLayout();
  return (
    <View style={styles.legend}>
      {seriesList.map((series, index) => (
        <View key={series.id} style={[styles.entry, isDetailWide && styles.halfEntry]}>
          <SeriesMarker index={index} />
          <View style={styles.entryTexts}>
            <AppText variant="caption" weight="semibold">
              {localize(series.name)}
            </AppText>
            {showsSources && (
              <SourceLine
                variant="small"
                weight="regular"
                color={colors.textMuted}
                parts={[formatSource(series)]}
              />
            )}
          </View>
          <IconButton
            icon="close"
            size={18}
            label={t('statistics.compare.remove', { name: localize(series.name) })}
            onPress={() => onRemove(series.id)}
          />
        </View>
      ))}
    </View>
  );
}

export function CompareSeriesScreen({ route }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { comparedIds, toggleSeries } = useComparedSeries();
  const query = useDatabaseQuery(listSeriesDetails, [comparedIds], { keepsPreviousData: true });
  const [isPickerOpen, setIsPickerOpen] = useState(Boolean(route.params?.opensPicker));
  const firstSeries = query.data?.[0];
  const hasOneSource = new Set(query.data?.map(formatter.formatSource)).size === 1;
  const hasOneUrl = new Set(query.data?.map((series) => series.officialUrl)).size === 1;
  const chooseButton = (
    <Button
      variant="primary"
      icon="add"
      label={t('statistics.compare.choose')}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  function renderComparison(seriesList) {
    if (seriesList.length === 0) {
      return (
        <EmptyState
          icon="git-compare-outline"
          title={t('statistics.compare.emptyTitle')}
          message={t('statistics.compare.emptyMessage', { limit: MAX_COMPARED_SERIES_COUNT })}
        >
          {chooseButton}
        </EmptyState>
      );
    }
    return (
      <SeriesExplorer
        key={firstSeries.frequency}
        hasFullTable
        seriesList={seriesList}
        summary={<Legend seriesList={seriesList} showsSources={!hasOneSource} onRemove={toggleSeries} />}
        renderActions={(explorer) => (
          <ButtonRow>
            {chooseButton}
            <ExportButton createWorkbook={() => createSeriesWorkbook(formatter, explorer)} />
          </ButtonRow>
        )}
      />
    );
  }

  return (
    <DetailScreen
      title={t('statistics.compare.title')}
      subtitle={firstSeries && formatSeriesUnit(formatter, firstSeries)}
      hasDivider={false}
      footer={
        hasOneSource && (
          <SourceFooter
            parts={[formatter.formatSource(firstSeries)]}
            officialUrl={hasOneUrl && firstSeries.officialUrl}
          />
        )
      }
    >
      <QueryView query={query}>{renderComparison}</QueryView>
      {isPickerOpen && <ComparePickerDialog onClose={() => setIsPickerOpen(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  halfEntry: { width: '50%', paddingRight: spacing.lg },
  entryTexts: { flex: 1, paddingVertical: spacing.xs },
});
