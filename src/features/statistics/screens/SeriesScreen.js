import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { IconButton } from '../../../components/IconButton';
import { SourceFooter } from '../../../components/SourceLine';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { SnapshotDialog } from '../../projects/components/AddToProjectDialogs';
import { NoteDialog } from '../../projects/components/NoteDialog';
import { formatBlockReason } from '../comparisonRules';
import { AdjustPriceDialog } from '../components/AdjustPriceDialog';
import { ExportButton } from '../components/ExportButton';
import { LatestFigure } from '../components/LatestFigure';
import { SeriesExplorer } from '../components/SeriesExplorer';
import { useComparedSeries } from '../hooks/useComparedSeries';
import { canAdjustPrices } from '../priceAdjustment';
import { formatSeriesUnit } from '../seriesFormatting';
import { getSeriesDetail, listSeriesSummariesByIds } from '../seriesRepository';
import { createSeriesWorkbook } from '../workbooks';

/** Returns the button that adds `series` to the comparison and, where it is greyed out, the banner that says why. */
function useCompareControls(series, buttonStyle) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const { comparedIds, replaceSeries } = useComparedSeries();
  const comparedSeries = useDatabaseQuery(listSeriesSummariesByIds, [comparedIds]).data;
  const blockReason = comparedSeries && formatBlockReason(formatter, comparedSeries, series);
  const isCompared = comparedIds.includes(series.id);

  function openComparison(seriesIds) {
    replaceSeries(seriesIds);
    openScreen('CompareSeries', { opensPicker: seriesIds.length === 1 });
  }

  return {
    compareButton: (
      <Button
        variant="primary"
        icon={isCompared ? 'git-compare-outline' : 'add'}
        label={t(isCompared ? 'statistics.compare.open' : 'statistics.compare.add')}
        isDisabled={!comparedSeries || Boolean(blockReason)}
        onPress={() => openComparison(isCompared ? comparedIds : [...comparedIds, series.id])}
        style={buttonStyle}
      />
    ),
    blockBanner: blockReason && (
      <Banner
        tone="neutral"
        message={t('statistics.compare.blocked', { reason: blockReason })}
        action={
          <Button
            variant="link"
            label={t('statistics.compare.startNew')}
            onPress={() => openComparison([series.id])}
            style={styles.bannerAction}
          />
        }
      />
    ),
  };
}

function SeriesDetail({ series }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { isDetailWide } = useLayout();
  const { openScreen } = usePaneNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const seriesList = useMemo(() => [series], [series]);
  const buttonStyle = !isDetailWide && styles.stretchedButton;
  const { compareButton, blockBanner } = useCompareControls(
    series,
    isDetailWide ? styles.headerButton : buttonStyle,
  );
  const name = formatter.localize(series.name);
  const closeDialog = () => setOpenDialog(null);
  const openRecords = (period) => openScreen('Records', { seriesId: series.id, period });

  const renderActions = (explorer) => (
    <>
      {!isDetailWide && blockBanner}
      <ButtonRow>
        {!isDetailWide && compareButton}
        {canAdjustPrices(series) && (
          <Button
            icon="calculator-outline"
            label={t('statistics.adjustment.title')}
            onPress={() => setOpenDialog('adjustment')}
            style={buttonStyle}
          />
        )}
        <Button
          icon="camera-outline"
          label={t('statistics.snapshot.take')}
          onPress={() => setOpenDialog('snapshot')}
          style={buttonStyle}
        />

        <ExportButton createWorkbook={() => createSeriesWorkbook(formatter, explorer)} style={buttonStyle} />
      </ButtonRow>
    </>
  );

  return (
    <DetailScreen
      title={name}
      subtitle={formatSeriesUnit(formatter, series)}
      hasDivider={false}
      actions={
        <>
          {isDetailWide && compareButton}
          <IconButton
            icon="create-outline"
            label={t('statistics.addNote')}
            onPress={() => setOpenDialog('note')}
          />
          <FavouriteStar itemType="series" itemId={series.id} />
        </>
      }
      footer={<SourceFooter parts={[formatter.formatSource(series)]} officialUrl={series.officialUrl} />}
    >
      <SeriesExplorer
        seriesList={seriesList}
        summary={
          <>
            {isDetailWide && blockBanner}
            <LatestFigure series={series} />
          </>
        }
        renderActions={renderActions}
        onOpenPeriod={series.isCount ? openRecords : undefined}
      />
      {openDialog === 'adjustment' && <AdjustPriceDialog series={series} onClose={closeDialog} />}
      {openDialog === 'snapshot' && <SnapshotDialog seriesId={series.id} onClose={closeDialog} />}
      {openDialog === 'note' && (
        <NoteDialog
          note={{ targetType: 'series', targetId: series.id }}
          subject={name}
          onClose={closeDialog}
        />
      )}
    </DetailScreen>
  );
}

export function SeriesScreen({ route }) {
  const query = useDatabaseQuery(getSeriesDetail, [route.params.seriesId]);
  return <DetailQueryView query={query}>{(series) => <SeriesDetail series={series} />}</DetailQueryView>;
}

const styles = StyleSheet.create({
  headerButton: { marginRight: spacing.sm },
  stretchedButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  bannerAction: { maxWidth: '40%' },
});
