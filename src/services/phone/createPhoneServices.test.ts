import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Appearance, AppState, Platform } from 'react-native';

import { createPhoneAudioDevice } from '../../../modules/audio-device/src';
import { Paths, setRootPath } from '../../../test/support/expoFileSystemMock';
import { createPhoneServices } from './createPhoneServices';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/expoFileSystemMock'));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
  AndroidHaptics: {
    Long_Press: 'long-press',
    Virtual_Key: 'virtual-key',
    Clock_Tick: 'clock-tick',
  },
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({}));
jest.mock('react-native', () => ({
  Appearance: { setColorScheme: jest.fn() },
  Platform: {},
  AppState: { addEventListener: jest.fn() },
}));
jest.mock('../../../modules/audio-device/src', () => ({ createPhoneAudioDevice: jest.fn() }));

let rootPath;
let services;

beforeEach(() => {
  jest.resetAllMocks();
  rootPath = mkdtempSync(path.join(tmpdir(), 'riffspool-'));
  setRootPath(rootPath);
  services = createPhoneServices();
});

afterEach(() => rmSync(rootPath, { recursive: true }));

test('the version comes from the app config', () => {
  expect(services.appVersion).toBe('1.2.3');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedStatus) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);
  expect(await services.getMicrophonePermission()).toBe(expectedStatus);
});

test('a refused request is denied, also if the system would ask again', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await services.requestMicrophonePermission()).toBe('denied');
});

test('a shared file is addressed by its escaped URI in the cache', async () => {
  await services.shareFile('exports/1/Take [2] #1.wav', 'audio/wav');
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/1/Take%20%5B2%5D%20%231.wav`, {
    mimeType: 'audio/wav',
  });
});

test('the audio device resolves paths in the cache', () => {
  const [{ getCacheUri }] = createPhoneAudioDevice.mock.lastCall;
  expect(getCacheUri('imports/a b')).toBe(`${Paths.cache.uri}imports/a%20b`);
});

test('a picked file is readable at its cache path and keeps its extension', async () => {
  services.cacheFiles.writeText('DocumentPicker/1234.mp3', 'audio');
  const uri = `${Paths.cache.uri}DocumentPicker/1234.mp3`;
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: '../Riff.mp3' }] });

  const cachePath = await services.pickFile('audio');

  expect(cachePath).toBe('picked/1234.mp3');
  expect(services.cacheFiles.readText(cachePath)).toBe('audio');
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await services.pickFile('backup')).toBeNull();
});

test('on Android, each haptic kind has its own system feedback', () => {
  Platform.OS = 'android';
  for (const kind of ['medium', 'light', 'selection']) services.playHaptic(kind);
  expect(performAndroidHapticsAsync.mock.calls).toEqual([
    ['long-press'],
    ['virtual-key'],
    ['clock-tick'],
  ]);
});

test('on iOS, each haptic kind has its own feedback', () => {
  Platform.OS = 'ios';
  for (const kind of ['medium', 'light', 'selection']) services.playHaptic(kind);
  expect(impactAsync.mock.calls).toEqual([['medium'], ['light']]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('keep-awake releases the tag that it activated', () => {
  services.setKeepAwake(true);
  services.setKeepAwake(false);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test('keep-awake handles the rejection of an app without an activity', async () => {
  const then = jest.fn((_resolve, reject) => reject(new Error('The activity is missing')));
  deactivateKeepAwake.mockReturnValue({ then });
  services.setKeepAwake(false);
  await new Promise(setImmediate);
  expect(then).toHaveBeenCalledWith(expect.any(Function), expect.any(Function));
});

test('the system appearance removes the override', () => {
  services.setSystemAppearance('dark');
  services.setSystemAppearance('system');
  expect(Appearance.setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('only the background state leaves the foreground', () => {
  const listener = jest.fn();
  services.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitState(state);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
