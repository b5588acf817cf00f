import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useHideSnackbar } from '../contexts/SnackbarContext';
import { useLayout } from '../hooks/useLayout';
import { useTrackUsage } from '../hooks/useTrackUsage';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export function RootNavigator() {
  const { isWide } = useLayout();
  const trackUsage = useTrackUsage();
  const hideSnackbar = useHideSnackbar();

  function renderTabBar({ state, navigation, insets }) {
    function selectTab(name) {
      // On this event the active tab's stack returns to its first screen.
      const { key } = state.routes.find((route) => route.name === name);
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
      // A snackbar's action belongs to the tab that showed it.
      hideSnackbar();
      trackUsage({ name: 'tab_opened', tab: name });
    }

    const Bar = isWide ? SideRail : TabBar;
    return (
      <Bar
        tabs={TABS}
        activeName={state.routes[state.index].name}
        topInset={insets.top}
        bottomInset={insets.bottom}
        onSelect={selectTab}
      />
    );
  }

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
