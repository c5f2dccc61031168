import { renderAsync } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fake/createFakeServices';
import { createApp } from './createApp';
import { useAppStore } from './store/hooks';

const mockRouterRoot = jest.fn();

jest.mock('./routes', () => ({}));
jest.mock('expo-router', () => ({ ExpoRoot: () => mockRouterRoot() }));

test('a root that is mounted again keeps its store', async () => {
  const stores = new Set();
  mockRouterRoot.mockImplementation(() => void stores.add(useAppStore()));
  const App = createApp(createFakeServices());

  await (await renderAsync(<App />)).unmountAsync();
  await renderAsync(<App />);

  expect(stores.size).toBe(1);
});
