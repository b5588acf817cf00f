import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { PERIODS_PER_YEAR } from '../../../utils/periods';
import { formatColumnValue } from '../seriesFormatting';
import { calculateColumnFlex, estimateTableWidth } from '../tableLayout';

const CELL_TEXT_PROPS = {
  wide: { variant: 'body' },
  narrow: { variant: 'caption' },
  // Larger text would break a number across lines.
  compact: { variant: 'small', maxFontSizeMultiplier: 1.15 },
};

function calculateValueColumnFlex(formatter, column, hasStatusMarks) {
  const values = column.values.filter((value) => value !== null);
  const extremes = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [];
  return calculateColumnFlex(
    extremes.map((value) => formatColumnValue(formatter, column, value)),
    hasStatusMarks && column.statuses.some(Boolean),
  );
}

/** Fits the Timeline `table` into the pane. `showsStatus(columnIndex)` says which columns have status marks. */
export function useTableLayout(table, showsStatus) {
  const formatter = useFormatter();
  const { detailWidth, detailPadding, isDetailWide } = useLayout();
  const lastYearPeriods = table.periods.slice(-PERIODS_PER_YEAR[table.columns[0].series.frequency]);
  const calculatePeriodFlex = (formatPeriod) => calculateColumnFlex(lastYearPeriods.map(formatPeriod));
  const valueFlexes = table.columns.map((column, index) =>
    calculateValueColumnFlex(formatter, column, showsStatus(index)),
  );
  const tableWidth = estimateTableWidth([calculatePeriodFlex(formatter.formatDate), ...valueFlexes]);
  const narrowSize = tableWidth > detailWidth - 2 * detailPadding ? 'compact' : 'narrow';
  const size = isDetailWide ? 'wide' : narrowSize;
  // A compact table has no room for 2026年第1季, so the period keeps its stored form, 2026-Q1.
  const formatPeriod = size === 'compact' && formatter.language !== 'en' ? String : formatter.formatDate;
  return {
    periodFlex: calculatePeriodFlex(formatPeriod),
    valueFlexes,
    textProps: CELL_TEXT_PROPS[size],
    formatPeriod,
  };
}
