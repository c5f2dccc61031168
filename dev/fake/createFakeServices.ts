import type {
  HapticKind,
  PedalKey,
  PedalKeyEvent,
  PermissionStatus,
  Services,
} from '@/services/Services';
import type { Appearance } from '@/song/settings';

import { FakeAudioDevice, type FakeDeviceOptions } from './FakeAudioDevice';
import { MemoryFileStore } from './MemoryFileStore';

/** What the simulated system answers, and what the app asked of it. */
interface FakeSystem {
  permission: PermissionStatus;
  /** The user's answer when the permission is requested while it is undetermined. */
  permissionAnswer: PermissionStatus;
  isSharingAvailable: boolean;
  /** The file that the picker returns; null cancels it. */
  pickerFile: { bytes: Uint8Array } | null;
  sharedFiles: { cachePath: string; mimeType: string; bytes: Uint8Array }[];
  haptics: HapticKind[];
  systemSettingsOpenCount: number;
  isKeptAwake: boolean;
  isSplashScreenVisible: boolean;
  appearance: Appearance;
  foregroundListeners: Set<(isForeground: boolean) => void>;
  pedalKeyListeners: Set<(event: PedalKeyEvent) => void>;
  setForeground(isForeground: boolean): void;
  pressPedalKey(key: PedalKey): void;
  /** Makes every write to the cache directory fail, and with it every mixdown. */
  setRenderError(isFailing: boolean): void;
}

interface FakeServices extends Services {
  audioDevice: FakeAudioDevice;
  documentFiles: MemoryFileStore;
  cacheFiles: MemoryFileStore;
  system: FakeSystem;
}

interface FakeServicesOptions {
  /** Existing documents, to simulate a later launch. */
  documentFiles?: MemoryFileStore;
  device?: Partial<FakeDeviceOptions>;
}

// Shared by all instances, so that a simulated relaunch does not repeat an id.
let idCount = 0;

function createSequentialId(): string {
  return `00000000-0000-4000-8000-${(++idCount).toString(16).padStart(12, '0')}`;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const cacheFiles = new MemoryFileStore();
  const system: FakeSystem = {
    permission: 'granted',
    permissionAnswer: 'granted',
    isSharingAvailable: true,
    pickerFile: null,
    sharedFiles: [],
    haptics: [],
    systemSettingsOpenCount: 0,
    isKeptAwake: false,
    isSplashScreenVisible: true,
    appearance: 'system',
    foregroundListeners: new Set(),
    pedalKeyListeners: new Set(),
    setForeground: (isForeground) =>
      system.foregroundListeners.forEach((listener) => listener(isForeground)),
    pressPedalKey: (key) =>
      system.pedalKeyListeners.forEach((listener) => listener({ key, ageMs: 0 })),
    setRenderError(isFailing) {
      cacheFiles.onMutation = ({ operation, path }) => {
        if (isFailing && operation === 'write') throw new Error(`Writing path "${path}" failed`);
      };
    },
  };

  return {
    system,
    appVersion: '1.0.0',
    audioDevice: new FakeAudioDevice(cacheFiles, options.device),
    documentFiles: options.documentFiles ?? new MemoryFileStore(),
    cacheFiles,
    createId: createSequentialId,
    getMicrophonePermission: async () => system.permission,
    async requestMicrophonePermission() {
      if (system.permission === 'undetermined') system.permission = system.permissionAnswer;
      return system.permission;
    },
    async openSystemSettings() {
      system.systemSettingsOpenCount++;
    },
    isSharingAvailable: async () => system.isSharingAvailable,
    async shareFile(cachePath, mimeType) {
      system.sharedFiles.push({ cachePath, mimeType, bytes: cacheFiles.readBytes(cachePath) });
    },
    async pickFile() {
      if (!system.pickerFile) return null;
      const cachePath = `picked/${createSequentialId()}`;
      cacheFiles.writeBytes(cachePath, system.pickerFile.bytes);
      return cachePath;
    },
    playHaptic(kind) {
      system.haptics.push(kind);
    },
    setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    setSystemAppearance(appearance) {
      system.appearance = appearance;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    moveScreenReaderFocus: () => {},
    subscribeToForeground: (listener) => addListener(system.foregroundListeners, listener),
    subscribeToPedalKeys: (listener) => addListener(system.pedalKeyListeners, listener),
  };
}
