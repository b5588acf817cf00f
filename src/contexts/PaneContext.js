import { createContext, useContext } from 'react';

/**
 * @typedef {object} PaneNavigation
 * @property {(name: string, params?: object) => void} openScreen From a list pane, replaces the detail
 *   pane's screens; from a detail screen, pushes.
 * @property {(name: string, params?: object) => void} replaceScreen
 * @property {() => void} goBack
 * @property {(tabName: string) => void} openTab Shows a tab's list.
 * @property {() => void} resetOtherTabs Closes the screens that are open in the other tabs.
 */
export const PaneContext = createContext(null);

/** The route opened from the list pane, or null. Separate, so that only a list re-renders with it. */
export const SelectedRouteContext = createContext(null);

/** @returns {PaneNavigation} */
export function usePaneNavigation() {
  return useContext(PaneContext);
}

/** Returns the params of the screen opened from the list pane if its name is `screenName`, else null. */
export function useSelectedParams(screenName) {
  const route = useContext(SelectedRouteContext);
  return route?.name === screenName ? (route.params ?? {}) : null;
}
