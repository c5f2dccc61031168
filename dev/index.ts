import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './browser/createBrowserServices';
import { getFrameName, showDeviceFrame } from './page/deviceFrame';
import { simulateDisplay } from './page/simulateDisplay';
import { parsePreviewOptions, type PreviewOptions } from './previewOptions';

async function startApp(options: PreviewOptions): Promise<void> {
  // BottomSheetTextInput calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  simulateDisplay(options);
  const services = await createBrowserServices(options);
  registerRootComponent(() => createElement(App, { services }));
}

const options = parsePreviewOptions(location.search);
const frameName = getFrameName(options);
if (frameName === 'off') void startApp(options);
else showDeviceFrame(frameName);
