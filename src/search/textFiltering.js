import { toSearchKey } from './normalization';

/**
 * Returns `filterItems(items, queryText)` for a list that is already in memory. It keeps the items in
 * whose `getTexts(item)` every typed word occurs, whatever its case, punctuation or Chinese script.
 */
export function createTextFilter(getTexts) {
  const searchKeys = new WeakMap();

  function getSearchKey(item) {
    if (!searchKeys.has(item))
      searchKeys.set(item, getTexts(item).filter(Boolean).map(toSearchKey).join(' '));
    return searchKeys.get(item);
  }

  return function filterItems(items, queryText) {
    const wordKeys = queryText.split(/\s+/).map(toSearchKey).filter(Boolean);
    return items.filter((item) => wordKeys.every((wordKey) => getSearchKey(item).includes(wordKey)));
  };
}
