import { AppText } from '../../../components/AppText';
import { SourceLine } from '../../../components/SourceLine';
import { colors } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatChange, formatSeriesNumber } from '../seriesFormatting';
import { calculateChange } from '../seriesViews';
import { calculateColumnFlex } from '../tableLayout';
import { MarkedValue, StatusLegend } from './MarkedValue';
import { TableList } from './TableList';

function formatDifference(formatter, series, { previous, current }) {
  if (!previous) return formatter.t('statistics.snapshot.added');
  if (!current) return formatter.t('statistics.snapshot.removed');
  return formatChange(formatter, series, calculateChange(series, current.value, previous.value));
}

/** The periods that differ between a snapshot and the current series, old beside new. */
export function SnapshotChanges({ snapshot: { series, currentSeries, changes } }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const variant = useLayout().isDetailWide ? 'body' : 'caption';
  const rows = changes.map((change) => ({
    id: change.period,
    cells: [
      { text: formatter.formatDate(change.period) },
      ...[change.previous, change.current].map((observation) => ({
        text: formatSeriesNumber(currentSeries, observation?.value ?? null),
        status: observation?.status,
      })),
      { text: formatDifference(formatter, series, change) },
    ],
  }));
  const columns = [
    t('statistics.period'),
    t('statistics.snapshot.frozenColumn', { version: series.version }),
    t('statistics.snapshot.currentColumn', { version: currentSeries.version }),
    t('statistics.snapshot.difference'),
  ].map((title, index) => ({
    title,
    isNumeric: index > 0,
    flex: calculateColumnFlex(
      rows.map(({ cells }) => cells[index].text),
      rows.some(({ cells }) => cells[index].status),
    ),
  }));

  function getRowProps({ cells }) {
    return {
      accessible: true,
      'aria-label': cells.map(({ text }, index) => `${columns[index].title}: ${text}`).join(', '),
      cells: cells.map((cell, index) => <MarkedValue key={index} variant={variant} {...cell} />),
    };
  }

  return (
    <TableList
      columns={columns}
      rows={rows}
      getRowProps={getRowProps}
      header={
        <>
          <AppText color={colors.textSecondary}>
            {changes.length > 0
              ? t('statistics.snapshot.changeCount', { count: changes.length })
              : t('statistics.snapshot.noChanges')}
          </AppText>
          <SourceLine parts={[formatter.formatSource(currentSeries)]} />
        </>
      }
      footer={
        <StatusLegend
          statuses={changes.flatMap(({ previous, current }) => [previous?.status, current?.status])}
        />
      }
    />
  );
}
