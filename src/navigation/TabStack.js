import { createStackNavigator } from '@react-navigation/stack';
import { createElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { SelectedRouteContext } from '../contexts/PaneContext';
import { useLayout } from '../hooks/useLayout';
import { OVERVIEW_ROUTE_NAME, PaneProvider } from './PaneProvider';
import { SplitView } from './SplitView';
import { DETAIL_SCREENS } from './tabs';

const Stack = createStackNavigator();

const renderScreenLayout = ({ navigation, children }) => (
  <PaneProvider navigation={navigation}>{children}</PaneProvider>
);

/** One tab: its list pane, and a stack of detail screens that starts at its overview. */
export function TabStack({ tab }) {
  const { isWide } = useLayout();
  const list = useMemo(() => tab.getList && createElement(tab.getList()), [tab]);
  const showsOverview = isWide || !list;

  function renderLayout({ state, navigation, children }) {
    const listPane = list && (
      <SelectedRouteContext value={state.routes[1] ?? null}>
        <PaneProvider isList navigation={navigation}>
          {list}
        </PaneProvider>
      </SelectedRouteContext>
    );
    return (
      <SplitView list={listPane} hasOpenScreen={state.index > 0}>
        {children}
      </SplitView>
    );
  }

  return (
    <Stack.Navigator
      layout={renderLayout}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isWide ? 'none' : 'slide_from_right',
      }}
    >
      <Stack.Screen
        name={OVERVIEW_ROUTE_NAME}
        options={{ cardStyle: showsOverview ? styles.card : styles.transparentCard }}
      >
        {() => showsOverview && createElement(tab.getOverview())}
      </Stack.Screen>
      {Object.entries(DETAIL_SCREENS).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.surface },
  transparentCard: { flex: 1, backgroundColor: colors.transparent },
});
