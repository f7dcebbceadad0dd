import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders.js';
import { RootStack } from './navigation/RootStack.js';
import { StartUpGate } from './navigation/StartUpGate.js';

export function App({ runtime }) {
  useEffect(() => {
    runtime.start();
  }, [runtime]);

  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="dark-content" />
      <StartUpGate onRetry={runtime.start}>
        <RootStack />
      </StartUpGate>
    </AppProviders>
  );
}
