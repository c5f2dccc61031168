import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createBrowserServices } from './browser/createBrowserServices';
import { getFrameName, showDeviceFrame } from './page/deviceFrame';
import { forwardTimelineWheel } from './page/forwardTimelineWheel';
import { ignoreRetargetedClicks } from './page/ignoreRetargetedClicks';
import { simulateDisplay } from './page/simulateDisplay';
import { supportSheetTextInputs } from './page/supportSheetTextInputs';
import { parsePreviewOptions, type PreviewOptions } from './previewOptions';

async function startApp(options: PreviewOptions): Promise<void> {
  supportSheetTextInputs();
  simulateDisplay(options);
  forwardTimelineWheel();
  ignoreRetargetedClicks();
  const services = await createBrowserServices(options);
  // bench/suites/screens.ts times the opening of the Song List from this mark.
  performance.mark('app-start');
  registerRootComponent(createApp(services));
}

const options = parsePreviewOptions(location.search);
const frameName = getFrameName(options);
if (frameName === 'off') void startApp(options);
else showDeviceFrame(frameName);
