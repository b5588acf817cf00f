import { combineSlices, configureStore, createSlice } from '@reduxjs/toolkit';
import { comparedSeriesSlice } from './comparedSeriesSlice';
import { documentsPaneSlice } from './documentsPaneSlice';
import { draftsSchema, draftsSlice } from './draftsSlice';
import { favouritesSchema, favouritesSlice } from './favouritesSlice';
import { historySchema, historySlice } from './historySlice';
import { settingsSchema, settingsSlice } from './settingsSlice';

/** Each of these slices is one JSON value in the key-value store, under its own name. */
const PERSISTED_SCHEMAS = {
  settings: settingsSchema,
  favourites: favouritesSchema,
  history: historySchema,
  drafts: draftsSchema,
};

/** The last failed write to the key-value store, for the snackbar to report. */
const storageErrorSlice = createSlice({
  name: 'storageError',
  initialState: null,
  reducers: { reportStorageError: (storageError, { payload }) => payload },
});

const reducer = combineSlices(
  settingsSlice,
  favouritesSlice,
  historySlice,
  draftsSlice,
  documentsPaneSlice,
  comparedSeriesSlice,
  storageErrorSlice,
);

// Undefined selects the slice's initial state.
function parseStoredValue(schema, storedText) {
  try {
    return schema.parse(JSON.parse(storedText));
  } catch {
    return undefined;
  }
}

function persistChanges(store, keyValueStore) {
  let persistedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changedNames = Object.keys(PERSISTED_SCHEMAS).filter(
      (name) => state[name] !== persistedState[name],
    );
    persistedState = state;
    for (const name of changedNames) {
      keyValueStore
        .setItem(name, JSON.stringify(state[name]))
        .catch(({ message }) => store.dispatch(storageErrorSlice.actions.reportStorageError({ message })));
    }
  });
}

export async function createStore(keyValueStore) {
  const storedEntries = await Promise.all(
    Object.entries(PERSISTED_SCHEMAS).map(async ([name, schema]) => [
      name,
      parseStoredValue(schema, await keyValueStore.getItem(name)),
    ]),
  );
  const store = configureStore({
    reducer,
    preloadedState: Object.fromEntries(storedEntries),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  persistChanges(store, keyValueStore);
  return store;
}
