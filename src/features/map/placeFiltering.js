import { DISTRICT_NAMES } from '../../constants/districts';
import { createTextFilter } from '../../search/textFiltering';

const listTranslations = (text) => Object.values(text ?? {});

function listDocumentTexts({ title, reference, chapter }) {
  return [...listTranslations(title), reference, chapter && `Cap. ${chapter} 第${chapter}章`];
}

const filterByLabel = createTextFilter((place) => listTranslations(place.label));
const filterByAnyText = createTextFilter((place) => [
  ...listTranslations(place.label),
  ...listTranslations(DISTRICT_NAMES[place.district]),
  ...listDocumentTexts({ ...place, title: place.documentTitle }),
]);

export const filterDocuments = createTextFilter(listDocumentTexts);

/** The places whose label matches come before those that match only by district or document. */
export function filterPlaces(places, queryText) {
  const matches = filterByAnyText(places, queryText);
  return [...new Set([...filterByLabel(matches, queryText), ...matches])];
}
