import type { PermissionStatus, Services } from '@/services/Services';

import { showPreviewNotice } from '../page/showPreviewNotice';
import type { PreviewOptions } from '../previewOptions';
import { hasMicrophone, openMicrophone, stopStream } from './audio/microphone';

type PermissionServices = Pick<
  Services,
  'getMicrophonePermission' | 'requestMicrophonePermission' | 'openSystemSettings'
>;

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

export async function createPermissionServices(
  options: PreviewOptions,
): Promise<PermissionServices> {
  const isMicrophoneUsed = options.input === 'microphone' && (await hasMicrophone());
  return isMicrophoneUsed && !options.permission
    ? createBrowserPermission()
    : createSimulatedPermission(options.permission ?? 'granted');
}

function createBrowserPermission(): PermissionServices {
  return {
    getMicrophonePermission: async () =>
      STATUS_BY_STATE[(await navigator.permissions.query({ name: 'microphone' })).state],
    requestMicrophonePermission: async () => {
      try {
        stopStream(await openMicrophone());
        return 'granted';
      } catch {
        return 'denied';
      }
    },
    openSystemSettings: async () =>
      showPreviewNotice('Allow the microphone in the site settings of your browser.'),
  };
}

function createSimulatedPermission(initialStatus: PermissionStatus): PermissionServices {
  let status = initialStatus;
  return {
    getMicrophonePermission: async () => status,
    requestMicrophonePermission: async () => {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
    openSystemSettings: async () => {
      status = 'granted';
      showPreviewNotice('The preview allowed the microphone, as you would in Settings.');
      // The app checks the permission again when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
