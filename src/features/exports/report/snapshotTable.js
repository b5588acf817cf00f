import { groupBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/formatting';
import { toPeriodIndex } from '../../../utils/periods';
import { formatSeriesNumber } from '../../statistics/seriesFormatting';

const MIN_ANNUAL_ROW_COUNT = 5;
const MAX_ANNUAL_COLUMN_COUNT = 4;
const STATUS_MARKS = { provisional: '*', revised: '†' };

/** @typedef {{header: string[], rows: string[][], periodColumnIndexes: number[], legend: string}} ReportTable */

// A row for each year, so that a long series takes one page and not ten.
function arrangeByYear({ t }, frequency, cells) {
  const columnTitles = t(`exports.table.${frequency}`).split(',');
  const rows = [...groupBy(cells, ({ period }) => period.slice(0, 4))].map(([year, yearCells]) => {
    const texts = columnTitles.map(() => '');
    for (const { period, text } of yearCells) texts[toPeriodIndex(period, frequency) % texts.length] = text;
    return [year, ...texts];
  });
  return { header: [t('exports.table.year'), ...columnTitles], rows, periodColumnIndexes: [0] };
}

function arrangeInColumns({ t }, cells) {
  const rowCount = Math.max(MIN_ANNUAL_ROW_COUNT, Math.ceil(cells.length / MAX_ANNUAL_COLUMN_COUNT));
  const columnIndexes = Array.from(
    { length: Math.max(1, Math.ceil(cells.length / rowCount)) },
    (item, index) => index,
  );
  const rows = cells.slice(0, rowCount).map((cell, rowIndex) =>
    columnIndexes.flatMap((columnIndex) => {
      const { period = '', text = '' } = cells[columnIndex * rowCount + rowIndex] ?? {};
      return [period, text];
    }),
  );
  return {
    header: columnIndexes.flatMap(() => [t('exports.table.year'), t('exports.labels.value')]),
    rows,
    periodColumnIndexes: columnIndexes.map((index) => index * 2),
  };
}

/** @returns {ReportTable} */
export function buildSnapshotTable(formatter, { series, observations }) {
  const cells = observations.map(({ period, value, status }) => ({
    period,
    text: formatSeriesNumber(series, value) + (STATUS_MARKS[status] ?? ''),
  }));
  const grid =
    series.frequency === 'annual'
      ? arrangeInColumns(formatter, cells)
      : arrangeByYear(formatter, series.frequency, cells);
  const legend = Object.keys(STATUS_MARKS)
    .filter((status) => observations.some((observation) => observation.status === status))
    .map((status) => `${STATUS_MARKS[status]} ${formatter.t(`exports.statuses.${status}`)}`);
  return { ...grid, legend: joinDetails(legend) };
}
