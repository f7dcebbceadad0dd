import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../src/AppProviders.js';
import { RootStack } from '../src/navigation/RootStack.js';
import { launchApp } from './launchApp.js';

const TAB_NAMES = ['Map', 'Tours', 'Store', 'Settings'];

const Stack = createNativeStackNavigator();

function stateShowing(route) {
  return TAB_NAMES.includes(route.name)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}

/** The whole app, opened on `route`. Takes an `app` that is already launched, or launches one. */
export async function renderApp({ app: givenApp, route = { name: 'Map' }, ...options } = {}) {
  const app = givenApp ?? (await launchApp(options));
  await renderAsync(
    <AppProviders runtime={app.runtime} initialState={stateShowing(route)}>
      <RootStack />
    </AppProviders>,
  );
  // The tab navigator ends its first transition on a 32 ms timer.
  await act(() => new Promise(resolve => setTimeout(resolve, 50)));
  return app;
}

/** One piece, alone on a screen, with everything that the app provides around it. */
export async function renderPiece(piece, { app: givenApp, ...options } = {}) {
  const app = givenApp ?? (await launchApp(options));
  await renderAsync(
    <AppProviders runtime={app.runtime}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Piece">{() => piece}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
  return app;
}
