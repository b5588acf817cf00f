import { CommonActions, StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { PaneContext } from '../contexts/PaneContext';

export const OVERVIEW_ROUTE_NAME = 'Overview';

function createSelectAction(name, params) {
  return (state) => CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] });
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
    }),
    [navigation, isList],
  );
  return (
    <PaneContext value={paneNavigation}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </PaneContext>
  );
}
