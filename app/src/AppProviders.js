import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Overlays } from './components/Overlays.js';
import { ServicesContext } from './data/ServicesContext.js';
import { ScreenBoundary } from './navigation/ScreenBoundary.js';
import { colors } from './theme/index.js';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.screen },
};

export function AppProviders({ runtime, initialState, children }) {
  return (
    <GestureHandlerRootView style={styles.app}>
      <ServicesContext value={runtime.services}>
        <StoreProvider store={runtime.store}>
          <I18nextProvider i18n={runtime.services.i18n}>
            <SafeAreaProvider>
              <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
                <ScreenBoundary>
                  <Overlays>{children}</Overlays>
                </ScreenBoundary>
              </NavigationContainer>
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.screen },
});
