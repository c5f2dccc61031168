import type { Services } from '@/services/Services';

import appConfig from '../../app.json';
import { createLibraryFiles } from '../demo/createLibraryFiles';
import { MemoryFileStore } from '../fake/MemoryFileStore';
import type { PreviewOptions } from '../previewOptions';
import { BrowserAudioDevice } from './audio/BrowserAudioDevice';
import { createPermissionServices } from './createPermissionServices';
import { chooseFile, downloadFile } from './fileTransfer';
import { IndexedDbFileStore } from './IndexedDbFileStore';
import { injectFaults } from './injectFaults';
import { subscribeToPedalKeys } from './subscribeToPedalKeys';

export async function createBrowserServices(options: PreviewOptions): Promise<Services> {
  // A generated library stays in memory, so that it never mixes with the songs in IndexedDB.
  const documentFiles =
    options.library || options.damage.length > 0
      ? createLibraryFiles(options.library ?? 'demo', options.damage)
      : await IndexedDbFileStore.load();
  const cacheFiles = new MemoryFileStore();

  const services = {
    ...(await createPermissionServices(options)),
    appVersion: appConfig.expo.version,
    audioDevice: new BrowserAudioDevice(cacheFiles, options),
    documentFiles,
    cacheFiles,
    createId: () => crypto.randomUUID(),
    isSharingAvailable: async () => true,
    shareFile: async (cachePath, mimeType) => downloadFile(cacheFiles, cachePath, mimeType),
    pickFile: (kind) => chooseFile(cacheFiles, kind),
    setSystemAppearance: (appearance) => {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    subscribeToForeground: (listener) => {
      const handleChange = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    subscribeToPedalKeys,
    // The preview has no haptics, screen lock, splash screen or screen reader focus.
    playHaptic: () => {},
    setKeepAwake: () => {},
    hideSplashScreen: () => {},
    moveScreenReaderFocus: () => {},
  } satisfies Services;

  injectFaults(services, options);
  return services;
}
