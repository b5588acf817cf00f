import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { useExplorer } from '../hooks/useExplorer';
import { useTableLayout } from '../hooks/useTableLayout';
import { describePeriod, formatColumnValue, formatViewMeasure } from '../seriesFormatting';
import { ExplorerControls } from './ExplorerControls';
import { MarkedValue, StatusLegend } from './MarkedValue';
import { NoFiguresState } from './NoFiguresState';
import { SeriesChart } from './SeriesChart';
import { SeriesMarker } from './SeriesMarker';
import { TableList } from './TableList';

const PREVIEW_ROW_COUNT = 3;
const CHART_HEIGHTS = { wide: 296, narrow: 240 };

function PopulatedExplorer({ seriesList, summary, renderActions, hasFullTable, onOpenPeriod }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { detailWidth, detailPadding, isDetailWide } = useLayout();
  const explorer = useExplorer(seriesList);
  const table = explorer.tableTimeline;
  const isSingle = seriesList.length === 1;
  const showsChart = explorer.display !== 'table';
  const isPreview = showsChart && !hasFullTable;
  const rows = useMemo(() => {
    const allRows = table.periods.map((period, index) => ({ id: period, index })).reverse();
    return isPreview ? allRows.slice(0, PREVIEW_ROW_COUNT) : allRows;
  }, [table, isPreview]);

  // Short names repeat between groups, as "All classes" does in prices and in rents.
  const isOneGroup = new Set(seriesList.map((series) => localize(series.groupName))).size === 1;
  const columnNames = table.columns.map(({ series, view }) =>
    isSingle
      ? formatViewMeasure(formatter, series, view, explorer.basePeriod)
      : localize(isOneGroup ? series.shortName : series.name),
  );
  const showsStatus = (columnIndex) => !isSingle || columnIndex === 0;
  const { periodFlex, valueFlexes, textProps, formatPeriod } = useTableLayout(table, showsStatus);
  const columns = [
    { title: t('statistics.period'), flex: periodFlex },
    ...columnNames.map((name, index) => ({
      title: renderColumnTitle(name, index),
      flex: valueFlexes[index],
      isNumeric: true,
    })),
  ];

  // A narrow pane shortens the titles: the subtitle states the unit, and the legend the names.
  function renderColumnTitle(name, index) {
    if (!isSingle) {
      return (
        <>
          <SeriesMarker index={index} />
          {(isDetailWide || seriesList.length === 2) && ` ${name}`}
        </>
      );
    }
    const { view } = table.columns[index];
    if (isDetailWide || view === 'rebased') return name;
    if (view === 'values') return t('statistics.views.values');
    return t(`statistics.shortChangeTitles.${view === 'yearChange' ? 'annual' : explorer.frequency}`);
  }

  function getRowProps({ id: period, index }) {
    const valueCells = table.columns.map((column, columnIndex) => (
      <MarkedValue
        key={columnIndex}
        {...textProps}
        text={formatColumnValue(formatter, column, column.values[index])}
        status={showsStatus(columnIndex) && column.statuses[index]}
      />
    ));
    const periodCell = (
      <AppText {...textProps} weight="regular" color={onOpenPeriod ? colors.accent : colors.text}>
        {formatPeriod(period)}
      </AppText>
    );
    return {
      cells: [periodCell, ...valueCells],
      accessible: true,
      'aria-label': describePeriod(formatter, table, index, columnNames),
      onPress: onOpenPeriod && (() => onOpenPeriod(period)),
    };
  }

  const actions = renderActions?.(explorer);
  const notes = [...new Set(seriesList.map((series) => localize(series.note)).filter(Boolean))];
  const legend = <StatusLegend statuses={table.columns.flatMap((column) => column.statuses)} />;
  return (
    <TableList
      columns={columns}
      rows={rows}
      getRowProps={getRowProps}
      header={
        <>
          {summary}
          <ExplorerControls explorer={explorer} />
          {showsChart && (
            <SeriesChart
              timeline={explorer.chartTimeline}
              type={explorer.display}
              width={detailWidth - 2 * detailPadding}
              height={CHART_HEIGHTS[isDetailWide ? 'wide' : 'narrow']}
              onOpenPeriod={onOpenPeriod}
            />
          )}
          {!isPreview && actions}
          {!isPreview && legend}
        </>
      }
      footer={
        <>
          {isPreview && legend}
          {isPreview && actions}
          {notes.length > 0 && (
            <Section title={t('statistics.notes')} style={styles.notes}>
              {notes.map((note) => (
                <AppText key={note} variant="caption" color={colors.textSecondary} selectable>
                  {note}
                </AppText>
              ))}
            </Section>
          )}
        </>
      }
    />
  );
}

/**
 * The controls, chart, table and notes of one series or a comparison, below `summary`. Under a chart
 * the table has only its latest rows, unless `hasFullTable`. `renderActions(explorer)` follows a short
 * table and precedes a long one. `onOpenPeriod(period)` makes periods tappable.
 */
export function SeriesExplorer(props) {
  const hasObservations = props.seriesList.some(({ observations }) => observations.length > 0);
  return hasObservations ? <PopulatedExplorer {...props} /> : <NoFiguresState />;
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, marginTop: spacing.sm },
});
