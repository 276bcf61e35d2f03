// jest-expo installs Expo's globals, which the phone's entry point then corrects.
import '../../src/native/polyfills';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Queries wait for real files and real SQLite, on machines of any speed.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Real I/O settles at any time, so state updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // React Native's mock has no state.
  AppState.currentState = 'active';
});
