import { formatSeriesUnit, formatViewMeasure, roundDerivedValue } from './seriesFormatting';
import { applyViews, isChangeView, listViews } from './seriesViews';

const DERIVED_FRACTION_DIGIT_COUNT = 2;

// One cell a row, so that these lines do not widen the first column.
function createSourceRows(formatter, series) {
  const { localize } = formatter;
  return [
    localize(series.name),
    formatSeriesUnit(formatter, series),
    formatter.formatSource(series),
    series.officialUrl,
    localize(series.note),
  ]
    .filter(Boolean)
    .map((line) => [line]);
}

function formatColumnTitle(formatter, { series, view }, basePeriod) {
  const title = formatViewMeasure(formatter, series, view, basePeriod);
  if (!isChangeView(view)) return title;
  return formatter.t(`statistics.export.${series.unitKind === 'percent' ? 'pointsTitle' : 'percentTitle'}`, {
    title,
  });
}

function toSheetColumns(formatter, column, basePeriod, isSingle) {
  const { t, localize } = formatter;
  const qualifyTitle = (title) => (isSingle ? title : `${localize(column.series.name)} · ${title}`);
  const title = qualifyTitle(formatColumnTitle(formatter, column, basePeriod));
  if (column.view !== 'values') {
    const roundValue = (value) => value && roundDerivedValue(value, DERIVED_FRACTION_DIGIT_COUNT);
    return [[title, ...column.values.map(roundValue)]];
  }
  const valueCells = [title, ...column.values];
  if (!column.statuses.some(Boolean)) return [valueCells];
  const statusNames = column.statuses.map((status) => status && t(`statistics.statuses.${status}`));
  return [valueCells, [qualifyTitle(t('statistics.export.status')), ...statusNames]];
}

/**
 * The `{baseName, sheets}` of one series or a comparison. It has every period, whatever range is on
 * screen, as published and in the chosen `view`; one series also has its changes. A gap is an empty cell.
 */
export function createSeriesWorkbook(formatter, { timeline, view, basePeriod }) {
  const { t, localize } = formatter;
  const seriesList = timeline.columns.map((column) => column.series);
  const isSingle = seriesList.length === 1;
  const changeViews = isSingle ? listViews(seriesList[0]).filter(isChangeView) : [];
  const { periods, columns } = applyViews(
    timeline,
    [...new Set(['values', ...changeViews, view])],
    basePeriod,
  );
  const sheetColumns = [
    [t('statistics.period'), ...periods],
    ...columns.flatMap((column) => toSheetColumns(formatter, column, basePeriod, isSingle)),
  ];
  const rows = [
    ...seriesList.flatMap((series) => [...createSourceRows(formatter, series), []]),
    ...sheetColumns[0].map((cell, rowIndex) => sheetColumns.map((cells) => cells[rowIndex])),
  ];
  const name = isSingle ? localize(seriesList[0].name) : t('statistics.export.comparison');
  return { baseName: name, sheets: [{ name, rows }] };
}

/** The `{baseName, sheets}` of a period's records, with a column for every field that any of them has. */
export function createRecordsWorkbook(formatter, { series, period, records }) {
  const { t, localize } = formatter;
  const labels = [...new Set(records.flatMap(({ fields }) => fields.map(({ label }) => localize(label))))];

  function toRow({ title, fields, sourceRef }) {
    const cells = labels.map((label) => {
      const value = fields.find((field) => localize(field.label) === label)?.value ?? null;
      return typeof value === 'number' || value === null ? value : localize(value);
    });
    return [period, localize(title), ...cells, sourceRef];
  }

  const rows = [
    ...createSourceRows(formatter, series),
    [],
    [t('statistics.period'), t('statistics.export.record'), ...labels, t('common.officialSource')],
    ...records.map(toRow),
  ];
  return { baseName: `${period} ${localize(series.name)}`, sheets: [{ name: period, rows }] };
}
