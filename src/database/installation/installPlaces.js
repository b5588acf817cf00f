import { replaceTableRows } from './copyPackRows';

const CONTENT_TABLE_NAMES = ['place_districts', 'map_shapes', 'map_labels'];

/** A pin that the user moved stays there, even when withdrawn; the pack only sets where a reset returns it. */
export async function installPlaces(transaction) {
  await transaction.executeScript(`
    DELETE FROM main.places WHERE NOT is_user_added AND orig_lat IS NULL;

    INSERT INTO main.places SELECT * FROM pack.places WHERE true
    ON CONFLICT (id) DO UPDATE SET document_id = excluded.document_id, label_json = excluded.label_json,
      orig_lat = excluded.lat, orig_lng = excluded.lng`);
  for (const tableName of CONTENT_TABLE_NAMES) await replaceTableRows(transaction, tableName);
}
