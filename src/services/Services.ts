import type { HostInstance } from 'react-native';

import type { AudioDevice } from '@/audio/device/AudioDevice';
import type { Appearance } from '@/song/settings';
import type { FileStore } from '@/storage/FileStore';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
export type HapticKind = 'medium' | 'light' | 'selection';

export const PEDAL_KEYS = [
  'PageDown',
  'ArrowDown',
  'Enter',
  'PageUp',
  'ArrowUp',
  'Space',
  'ArrowRight',
  'ArrowLeft',
] as const;

export type PedalKey = (typeof PEDAL_KEYS)[number];

export interface PedalKeyEvent {
  key: PedalKey;
  /** Time from key-down until this event was delivered. */
  ageMs: number;
}

/** Everything that the app needs from the system. Each entry point supplies one implementation. */
export interface Services {
  appVersion: string;
  audioDevice: AudioDevice;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  /** Returns a UUID. */
  createId(): string;
  getMicrophonePermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  isSharingAvailable(): Promise<boolean>;
  /** Opens the share sheet for one file in the cache directory. */
  shareFile(cachePath: string, mimeType: string): Promise<void>;
  /** Resolves to the cache path of a copy, which the caller deletes; null if the user cancels. */
  pickFile(kind: 'audio' | 'backup'): Promise<string | null>;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the appearance to system views such as the keyboard and the share sheet. */
  setSystemAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
  /** Moves the focus of VoiceOver or TalkBack to `view`, or to the first element in it. */
  moveScreenReaderFocus(view: HostInstance): void;
  /** Returns the function that removes the listener. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /**
   * Reports key-down events, except auto-repeat and keys typed into a text field. The keys are
   * consumed only while there is a listener. Returns the function that removes the listener.
   */
  subscribeToPedalKeys(listener: (event: PedalKeyEvent) => void): () => void;
}
