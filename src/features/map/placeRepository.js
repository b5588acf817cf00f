import { v4 as createUuid } from 'uuid';
import { AppError } from '../../utils/AppError';
import { parseInput } from '../../utils/validation';
import { isWithinBounds } from './camera';
import { placeSchema } from './placeSchema';

export function validateCoordinate({ lat, lng }) {
  if (!isWithinBounds({ lat, lng })) {
    throw new AppError('map.outsideMap', `Coordinate lat ${lat}, lng ${lng} is outside MAP_BOUNDS`);
  }
}

// A user's label is in one language only; as `en` it is what every interface language falls back to.
const toLabelJson = (label) => JSON.stringify({ en: label });

/** The user's own places first, then the sites of the newest papers. */
export function listPlaces(database) {
  return database.getAll(`
    SELECT places.*, orig_lat IS NOT NULL AS is_moved, district, documents.title_json AS document_title_json,
      reference, chapter, institution, issued
    FROM places
    LEFT JOIN place_districts ON place_districts.place_id = places.id
    LEFT JOIN documents ON documents.id = places.document_id
    ORDER BY is_user_added DESC, CASE WHEN is_user_added THEN places.rowid ELSE issued END DESC, places.id`);
}

/** Resolves to the new place's id. */
export async function addPlace(database, { lat, lng, ...values }) {
  const { label, documentId } = parseInput(placeSchema, values);
  validateCoordinate({ lat, lng });
  const id = createUuid();
  await database.runStatement(
    'INSERT INTO places (id, document_id, label_json, lat, lng, is_user_added) VALUES (?, ?, ?, ?, ?, 1)',
    [id, documentId, toLabelJson(label), lat, lng],
  );
  return id;
}

/** Changes the label and the document of a place that the user added. */
export async function updatePlace(database, placeId, values) {
  const { label, documentId } = parseInput(placeSchema, values);
  await database.runStatement(
    'UPDATE places SET label_json = ?, document_id = ? WHERE id = ? AND is_user_added',
    [toLabelJson(label), documentId, placeId],
  );
}

/** An included place keeps its published position, through any number of moves. */
export async function movePlace(database, placeId, { lat, lng }) {
  validateCoordinate({ lat, lng });
  await database.runStatement(
    `UPDATE places SET lat = ?, lng = ?,
       orig_lat = iif(is_user_added, NULL, coalesce(orig_lat, lat)),
       orig_lng = iif(is_user_added, NULL, coalesce(orig_lng, lng))
     WHERE id = ?`,
    [lat, lng, placeId],
  );
}

export function resetPlace(database, placeId) {
  return database.runStatement(
    `UPDATE places SET lat = orig_lat, lng = orig_lng, orig_lat = NULL, orig_lng = NULL
     WHERE id = ? AND orig_lat IS NOT NULL`,
    [placeId],
  );
}

export function deletePlace(database, placeId) {
  return database.runStatement('DELETE FROM places WHERE id = ? AND is_user_added', [placeId]);
}
