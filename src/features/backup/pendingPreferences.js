import { getMetadata, setMetadata } from '../../database/metadata';
import { replacePreferences } from '../../store/createStore';

// Favourites and settings are outside the database. A restore commits them to it first, so that they
// are written again at the next launch if the app stops in between.
const PENDING_PREFERENCES_KEY = 'pendingPreferences';

export function setPendingPreferences(transaction, preferences) {
  return setMetadata(transaction, PENDING_PREFERENCES_KEY, preferences);
}

/** A failed write is reported by the store, and tried again at the next launch. */
export async function applyPendingPreferences({ database, keyValueStore }, store) {
  const preferences = await getMetadata(database, PENDING_PREFERENCES_KEY);
  if (!preferences) return;
  const isWritten = await replacePreferences(store, keyValueStore, preferences);
  if (isWritten) await setPendingPreferences(database, null);
}
