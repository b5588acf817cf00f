import { DISTRICT_NAMES } from '../../constants/districts';
import { toSearchKey } from '../../search/normalization';

/**
 * Returns a function from query text to the items that contain each of its words in one of their texts.
 * An earlier match comes first, so a match in a label precedes one in a document's title.
 */
export function createTextFilter(items, listTexts) {
  let entries;
  return function filterItems(queryText) {
    if (queryText.trim() === '') return items;
    entries ??= items.map((item) => ({
      item,
      key: listTexts(item).filter(Boolean).map(toSearchKey).join(' '),
    }));
    const words = queryText.split(/\s+/).map(toSearchKey).filter(Boolean);
    if (words.length === 0) return [];
    return entries
      .filter(({ key }) => words.every((word) => key.includes(word)))
      .sort((left, right) => left.key.indexOf(words[0]) - right.key.indexOf(words[0]))
      .map(({ item }) => item);
  };
}

const listTranslations = (text) => Object.values(text ?? {});

export function listDocumentTexts({ title, reference, chapter }) {
  return [...listTranslations(title), reference, chapter && `Cap. ${chapter} 第${chapter}章`];
}

export function listPlaceTexts(place) {
  return [
    ...listTranslations(place.label),
    ...listTranslations(DISTRICT_NAMES[place.district]),
    ...listDocumentTexts({ ...place, title: place.documentTitle }),
  ];
}
