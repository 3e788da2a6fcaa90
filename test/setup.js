import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Hermes has no Intl.PluralRules.
delete Intl.PluralRules;

// The Jest preset omits these two globals. Here an idle period begins after one second.
global.requestIdleCallback = callback => setTimeout(callback, 1000);
global.cancelIdleCallback = timer => clearTimeout(timer);

let consoleMessages = [];

beforeEach(() => {
  jest.useRealTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
