import { combineSlices, configureStore, createAction, createSlice } from '@reduxjs/toolkit';
import { comparedSeriesSlice } from './comparedSeriesSlice';
import { directoryFiltersSlice } from './directoryFiltersSlice';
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

const PERSISTED_NAMES = Object.keys(PERSISTED_SCHEMAS);

/** The last failed write to the key-value store, for the snackbar to report. */
const storageErrorSlice = createSlice({
  name: 'storageError',
  initialState: null,
  reducers: { reportStorageError: (storageError, { payload }) => payload },
});

const reduceSlices = combineSlices(
  settingsSlice,
  favouritesSlice,
  historySlice,
  draftsSlice,
  documentsPaneSlice,
  comparedSeriesSlice,
  directoryFiltersSlice,
  storageErrorSlice,
);

const replaceSlices = createAction('replaceSlices');

function reduceState(state, action) {
  return reduceSlices(replaceSlices.match(action) ? { ...state, ...action.payload } : state, action);
}

// Undefined selects the slice's initial state.
function parseStoredValue(schema, storedText) {
  try {
    return schema.parse(JSON.parse(storedText));
  } catch {
    return undefined;
  }
}

async function writeSlices(store, keyValueStore, sliceNames) {
  const state = store.getState();
  try {
    await Promise.all(sliceNames.map((name) => keyValueStore.setItem(name, JSON.stringify(state[name]))));
    return true;
  } catch ({ message }) {
    store.dispatch(storageErrorSlice.actions.reportStorageError({ message }));
    return false;
  }
}

function persistChanges(store, keyValueStore) {
  let persistedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changedNames = PERSISTED_NAMES.filter((name) => state[name] !== persistedState[name]);
    persistedState = state;
    writeSlices(store, keyValueStore, changedNames);
  });
}

/** The persisted slices, as a backup holds them. */
export function selectPreferences(state) {
  return Object.fromEntries(PERSISTED_NAMES.map((name) => [name, state[name]]));
}

/** Replaces the persisted slices by validated `preferences`, and resolves to whether they were written. */
export function replacePreferences(store, keyValueStore, preferences) {
  const slices = PERSISTED_NAMES.map((name) => [
    name,
    PERSISTED_SCHEMAS[name].safeParse(preferences[name]).data,
  ]);
  store.dispatch(replaceSlices(Object.fromEntries(slices)));
  return writeSlices(store, keyValueStore, PERSISTED_NAMES);
}

export async function createStore(keyValueStore) {
  const storedEntries = await Promise.all(
    Object.entries(PERSISTED_SCHEMAS).map(async ([name, schema]) => [
      name,
      parseStoredValue(schema, await keyValueStore.getItem(name)),
    ]),
  );
  const store = configureStore({
    reducer: reduceState,
    preloadedState: Object.fromEntries(storedEntries),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  persistChanges(store, keyValueStore);
  return store;
}
