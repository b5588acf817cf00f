import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { TEMPORARY_DIRECTORY } from '../constants/directories';
import { openDatabase } from '../database/openDatabase';
import { applyPendingPreferences } from '../features/backup/pendingPreferences';
import { removeOrphanedFiles } from '../features/imports/removeOrphanedFiles';
import { recoverInterruptedRefresh } from '../features/sources/recoverInterruptedRefresh';
import { createStore } from '../store/createStore';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

// Queries read the local database, so they run offline and stay fresh until a write commits.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };

function createQueryClient(database) {
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  database.subscribeToChanges(async () => {
    // A first load that is under way may have read rows from before the commit, and would be kept.
    await queryClient.cancelQueries();
    queryClient.invalidateQueries();
  });
  return queryClient;
}

function followLanguageSetting(store, i18n) {
  function applyLanguage() {
    const { language } = store.getState().settings;
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  }
  applyLanguage();
  store.subscribe(applyLanguage);
}

/** Prepares everything that the first screen needs, and completes whatever a crash interrupted. */
export async function startApp(services, i18n, onInstallationProgress) {
  const [store] = await Promise.all([createStore(services.keyValueStore), loadAsync(FONTS)]);
  followLanguageSetting(store, i18n);
  await services.fileStore.deletePath(TEMPORARY_DIRECTORY);
  const database = await openDatabase(services.database, onInstallationProgress);
  const openedServices = { ...services, database };
  try {
    await applyPendingPreferences(openedServices, store);
    await recoverInterruptedRefresh(database);
    await removeOrphanedFiles(openedServices);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { services: openedServices, store, queryClient: createQueryClient(database) };
}
