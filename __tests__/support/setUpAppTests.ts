import { configure } from '@testing-library/react-native';
import { failOnConsoleOutput } from './failOnConsoleOutput';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// In fake time. It must exceed the app's longest timer that a test waits for.
configure({ asyncUtilTimeout: 15_000 });

failOnConsoleOutput();
