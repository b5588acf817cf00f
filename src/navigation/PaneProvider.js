import { CommonActions, StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { PaneContext } from '../contexts/PaneContext';

export const OVERVIEW_ROUTE_NAME = 'Overview';

function createSelectAction(name, params) {
  return (state) => CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] });
}

// A tab route with no key and no state is mounted again, at its first screen.
function createOtherTabsResetAction(tabsState) {
  const activeRoute = tabsState.routes[tabsState.index];
  return CommonActions.reset({
    index: tabsState.index,
    routes: tabsState.routes.map((route) => (route === activeRoute ? route : { name: route.name })),
  });
}

/** Gives a list pane or a detail screen its PaneNavigation, and confines its rendering errors. */
export function PaneProvider({ navigation, isList = false, children }) {
  const paneNavigation = useMemo(
    () => ({
      openScreen(name, params) {
        Keyboard.dismiss();
        navigation.dispatch(isList ? createSelectAction(name, params) : StackActions.push(name, params));
      },
      replaceScreen: (name, params) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
      openTab: (tabName) => navigation.navigate(tabName, { screen: OVERVIEW_ROUTE_NAME, pop: true }),
      resetOtherTabs: () => navigation.getParent().dispatch(createOtherTabsResetAction),
    }),
    [navigation, isList],
  );
  return (
    <PaneContext value={paneNavigation}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </PaneContext>
  );
}
