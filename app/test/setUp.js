import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A first render loads React Native's components, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
