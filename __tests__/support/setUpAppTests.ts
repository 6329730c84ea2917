import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// draggable-flatlist causes both of these on every launch.
const LIBRARY_WARNINGS =
  /outdated JSX transform|InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!LIBRARY_WARNINGS.test(String(message))) {
    printWarning(message, ...rest);
  }
};
