import { joinDetails } from '../../utils/formatting';
import { formatSeriesNumber } from './seriesFormatting';
import { listSeriesSummariesByIds } from './seriesRepository';

export function listSeriesFavourites(database, itemIds) {
  return listSeriesSummariesByIds(database, itemIds);
}

export function describeSeriesFavourite(formatter, series) {
  return {
    title: formatter.localize(series.name),
    subtitle: joinDetails([
      formatSeriesNumber(series, series.lastValue),
      formatter.localize(series.unitName),
      formatter.formatDate(series.lastPeriod),
    ]),
    sourceParts: [formatter.formatSource(series)],
    route: { name: 'Series', params: { seriesId: series.id } },
  };
}
