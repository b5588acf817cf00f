import { backupScreens } from '../features/backup/routes';
import { comparisonScreens } from '../features/comparisons/routes';
import { dictionaryScreens, dictionaryTab } from '../features/dictionary/routes';
import { directoryScreens, directoryTab } from '../features/directory/routes';
import { documentScreens } from '../features/documents/routes';
import { exportScreens } from '../features/exports/routes';
import { favouritesTab } from '../features/favourites/routes';
import { importScreens } from '../features/imports/routes';
import { mapTab } from '../features/map/routes';
import { projectScreens, projectsTab } from '../features/projects/routes';
import { settingsScreens, settingsTab } from '../features/settings/routes';
import { sourceScreens } from '../features/sources/routes';
import { statisticsScreens, statisticsTab } from '../features/statistics/routes';

const documentsTab = {
  getList: () => require('./DocumentsPane').DocumentsPane,
  getOverview: () => require('../features/documents/screens/DocumentsOverviewScreen').DocumentsOverviewScreen,
};

/**
 * `getList` loads a tab's list pane, and `getOverview` what its detail pane shows until something is
 * selected. A tab without a list shows its overview at full width. Modules load on first use.
 */
export const TABS = [
  { name: 'Dictionary', icon: 'book', ...dictionaryTab },
  { name: 'Data', icon: 'stats-chart', ...statisticsTab },
  { name: 'Documents', icon: 'document-text', ...documentsTab },
  { name: 'Map', icon: 'map', ...mapTab },
  { name: 'Projects', icon: 'briefcase', ...projectsTab },
  { name: 'Directory', icon: 'business', ...directoryTab },
  { name: 'Favourites', icon: 'star', isAtRailFoot: true, isRailOnly: true, ...favouritesTab },
  { name: 'Settings', icon: 'settings', isAtRailFoot: true, ...settingsTab },
];

/** Every tab can open every detail screen, so that Back returns to where the user came from. */
export const DETAIL_SCREENS = {
  ...dictionaryScreens,
  ...statisticsScreens,
  ...sourceScreens,
  ...documentScreens,
  ...importScreens,
  ...projectScreens,
  ...comparisonScreens,
  ...exportScreens,
  ...directoryScreens,
  ...settingsScreens,
  ...backupScreens,
};
