import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Platform } from 'react-native';

import { createPhoneAudioDevice, subscribeToPedalKeys } from '../../../modules/audio-device/src';
import type { HapticKind, PermissionStatus, Services } from '../Services';
import { PhoneFileStore } from './PhoneFileStore';

const KEEP_AWAKE_TAG = 'transport';

/** File providers report different types for a backup, so its picker accepts any file. */
const PICKER_MIME_TYPES = { audio: 'audio/*', backup: '*/*' };

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
};

/** On Android the iOS effects are a 50 ms buzz that ignores the touch feedback setting. */
const ANDROID_HAPTICS: typeof IOS_HAPTICS = {
  medium: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  light: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
};

export function createPhoneServices(): Services {
  const cacheFiles = new PhoneFileStore(Paths.cache);
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    audioDevice: createPhoneAudioDevice({ getCacheUri: (path) => cacheFiles.getUri(path) }),
    documentFiles: new PhoneFileStore(Paths.document),
    cacheFiles,
    createId: randomUUID,
    getMicrophonePermission,
    requestMicrophonePermission: async () =>
      (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied',
    openSystemSettings: openSettings,
    isSharingAvailable: isAvailableAsync,
    shareFile: (cachePath, mimeType) => shareAsync(cacheFiles.getUri(cachePath), { mimeType }),
    pickFile: (kind) => pickFile(cacheFiles, PICKER_MIME_TYPES[kind]),
    playHaptic: (kind) => void (Platform.OS === 'android' ? ANDROID_HAPTICS : IOS_HAPTICS)[kind](),
    setKeepAwake: (isEnabled) => void setKeepAwake(isEnabled),
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: hide,
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    subscribeToForeground(listener) {
      // iOS is "inactive" under a system alert, such as the permission request. That is foreground.
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
    subscribeToPedalKeys,
  };
}

/** Android asks again after a first refusal, and lists the permission as denied meanwhile. */
async function getMicrophonePermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function setKeepAwake(isEnabled: boolean): Promise<void> {
  try {
    await (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
  } catch {
    // Android rejects while the app has no activity, and so no window to keep awake.
  }
}

async function pickFile(cacheFiles: PhoneFileStore, mimeType: string): Promise<string | null> {
  const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
  if (result.canceled) return null;
  // The copy has a unique name with the original extension, which the iOS decoder relies on.
  const copy = new File(result.assets[0].uri);
  const cachePath = `picked/${copy.name}`;
  cacheFiles.moveInto(copy, cachePath);
  return cachePath;
}
