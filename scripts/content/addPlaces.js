import { DISTRICT_NAMES, findDistrictId } from '../../src/constants/districts';
import { insertRows } from '../../src/database/insertRows';
import { toSearchKey } from '../../src/search/normalization';
import { createLocalizedText, readContentCsv } from './contentFiles';
import { createMapShapes } from './map/createMapShapes';

// The id leaves out the coordinates, so that a corrected site is still the one that a user moved.
function createPlace(row) {
  const id = `site-${row.paper_no}-${toSearchKey(row.label_en)}`;
  return {
    id,
    documentId: `paper-${row.paper_no}`,
    label: createLocalizedText(row.label_en, row.label_zh_hant),
    lat: Number(row.lat),
    lng: Number(row.lng),
    district: findDistrictId(row.district),
  };
}

function createLabel(row) {
  return {
    kind: row.kind,
    name: row.kind === 'district' ? DISTRICT_NAMES[findDistrictId(row.name_en)] : createLocalizedText(row.name_en, row.name_zh_hant),
    lat: Number(row.lat),
    lng: Number(row.lng),
    minZoom: Number(row.min_zoom),
    maxZoom: row.max_zoom ? Number(row.max_zoom) : null,
  };
}

/** Adds the sites of the papers, and the outline and names of the base map. */
export async function addPlaces(transaction) {
  const places = readContentCsv('map/places.csv').map(createPlace);
  await insertRows(transaction, 'places', places);
  await insertRows(transaction, 'place_districts', places.map(({ id, district }) => ({ placeId: id, district })));
  await insertRows(transaction, 'map_shapes', createMapShapes());
  await insertRows(transaction, 'map_labels', readContentCsv('map/labels.csv').map(createLabel));
}
