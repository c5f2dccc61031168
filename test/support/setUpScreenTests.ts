import { format } from 'node:util';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Each Android icon sets state when its font has loaded, which would happen outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: () => new Promise(() => {}),
}));

// The test renderer has no native views, and the bottom sheet warns about a view without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The router's test library replaces Reanimated with a mock that the bottom sheet cannot run on.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

const consoleMessages = [];

beforeEach(() => {
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
