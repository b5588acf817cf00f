import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { paperSettings, paperTheme } from './components/paperTheme';
import { SnackbarHost } from './components/SnackbarHost';
import { colors } from './constants/theme';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupGate } from './startup/StartupGate';

// Transparent, so that a narrow layout's list shows through its empty detail pane.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.transparent },
};

/** `services` is everything that touches the device or the network; see src/services. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StartupGate services={services}>
            <StatusBar style="dark" />
            <SafeAreaView edges={['left', 'right']} style={styles.root}>
              <KeyboardAvoidingView behavior="padding" style={styles.content}>
                <ErrorBoundary>
                  <NavigationContainer theme={NAVIGATION_THEME}>
                    <SnackbarHost>
                      <RootNavigator />
                    </SnackbarHost>
                  </NavigationContainer>
                </ErrorBoundary>
              </KeyboardAvoidingView>
            </SafeAreaView>
          </StartupGate>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.rail },
  content: { flex: 1, backgroundColor: colors.listPane },
});
