import { containsHan, normalizeText } from '../../search/normalization';
import { parseQuery } from '../../search/queryParsing';
import { toIndexText } from '../../search/tokenization';
import { groupBy } from '../../utils/collections';

const searchTexts = new WeakMap();

// Unstemmed words follow the stems, so that a half-typed word such as "constructi" still matches.
function getSearchText(series) {
  if (!searchTexts.has(series)) {
    const text = [series.name, series.groupName, series.unitName].flatMap(Object.values).join(' ');
    searchTexts.set(series, ` ${toIndexText(text)} ${normalizeText(text).replace(/[^a-z\d]+/g, ' ')}`);
  }
  return searchTexts.get(series);
}

/** Returns the QueryTerms of `queryText`. Every Latin word matches as a prefix. */
export function parseSeriesQuery(queryText) {
  return parseQuery(queryText).map((term) => ({
    ...term,
    isPrefix: !containsHan(term.alternatives[0].at(-1)),
  }));
}

/** Keeps the series whose name, group or unit, in any language, has every term. */
export function filterSeries(seriesList, terms) {
  const phraseLists = terms.map(({ alternatives }) => alternatives.map((tokens) => ` ${tokens.join(' ')}`));
  return seriesList.filter((series) =>
    phraseLists.every((phrases) => phrases.some((phrase) => getSearchText(series).includes(phrase))),
  );
}

/** Returns the rows of a list: `{id, heading}` for each group, followed by `{id, series}` for its series. */
export function toGroupedRows(seriesList, getHeading) {
  return [...groupBy(seriesList, getHeading)].flatMap(([heading, groupSeries]) => [
    { id: `heading:${heading}`, heading },
    ...groupSeries.map((series) => ({ id: series.id, series })),
  ]);
}
