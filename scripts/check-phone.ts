// Checks what can be checked of the phone builds without a phone SDK: the JavaScript bundles, the
// generated native projects, and autolinking. All output goes to a temporary directory.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const NATIVE_MODULE_NAMES = [
  'AudioSessionModule',
  'AudioCodecModule',
  'AudioPasteboardModule',
  'PedalKeysModule',
];
const ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
];

/** What each generated file must contain. */
const EXPECTED_CONTENT: Record<string, RegExp[]> = {
  'ios/Riffspool/Riffspool.entitlements': [/<key>inter-app-audio<\/key>\s*<true\/>/],
  'ios/Riffspool/Info.plist': [
    /<key>NSMicrophoneUsageDescription<\/key>\s*<string>[^<]+/,
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>/,
    /<key>AudioComponents<\/key>[^]*<string>aurg<\/string>[^]*<string>aurx<\/string>/,
  ],
  'ios/Podfile': [
    /ENV\['DISABLE_AUDIOAPI_FFMPEG'\] = '1'/,
    /ENV\['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'/,
  ],
  'android/app/src/main/AndroidManifest.xml': [
    ...ANDROID_PERMISSIONS.map(
      (name) => new RegExp(`<uses-permission android:name="android.permission.${name}"/>`),
    ),
    /BackgroundAudioService"[^>]*foregroundServiceType="mediaPlayback\|microphone\|mediaProjection"/,
    /android:allowAudioPlaybackCapture="true"/,
  ],
  'android/gradle.properties': [
    /^disableAudioapiFFmpeg=true$/m,
    /^disableAudioapiStaticExternalLibs=true$/m,
  ],
};

function runTool(toolName: 'cli' | 'autolinking', toolArguments: string[], cwd: string): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${toolName}`), ...toolArguments],
    {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function checkBundle(platform: string, outputDirectory: string): void {
  // The Hermes compiler does not run on every host, and the source map is the same without it.
  const options = ['--platform', platform, '--source-maps', '--no-bytecode'];
  runTool('cli', ['export', ...options, '--output-dir', outputDirectory], PROJECT_DIRECTORY);

  const sources = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      const sourceMap = readFileSync(path.join(outputDirectory, fileName), 'utf8');
      return JSON.parse(sourceMap).sources;
    })
    .map((source) => source.replaceAll('\\', '/'));
  assert(
    sources.includes('/modules/audio-device/src/index.ts'),
    `The ${platform} bundle lacks the phone's audio device`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  console.log(`${platform} bundle: ${sources.length} modules, none of them development code`);
}

/** Prebuild edits package.json and replaces ios/ and android/, so it runs on a copy. */
function checkPrebuild(copyDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(packageDirectory, path.join(copyDirectory, 'node_modules'), 'junction');
  runTool('cli', ['prebuild', '--no-install'], copyDirectory);

  for (const [fileName, patterns] of Object.entries(EXPECTED_CONTENT)) {
    const text = readFileSync(path.join(copyDirectory, fileName), 'utf8');
    for (const pattern of patterns) assert(pattern.test(text), `${fileName} lacks ${pattern}`);
  }
  console.log('prebuild: entitlement, audio components, permissions and service are present');
}

function checkAutolinking(platform: string): void {
  const resolveLinks = (command: string): string =>
    runTool('autolinking', [command, '--platform', platform, '--json'], PROJECT_DIRECTORY);

  const expoModules: { packageName: string }[] = JSON.parse(resolveLinks('resolve')).modules;
  const audioDevice = expoModules.find(({ packageName }) => packageName === 'audio-device');
  for (const name of NATIVE_MODULE_NAMES) {
    assert(JSON.stringify(audioDevice ?? {}).includes(name), `${platform} does not link ${name}`);
  }
  const { dependencies } = JSON.parse(resolveLinks('react-native-config'));
  assert(
    dependencies['react-native-audio-api']?.platforms[platform],
    `${platform} does not link react-native-audio-api`,
  );
  console.log(`${platform} autolinking: audio-device and react-native-audio-api are linked`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'riffspool-check-'));
try {
  checkPrebuild(path.join(temporaryDirectory, 'project'));
  for (const platform of ['ios', 'android']) {
    checkAutolinking(platform);
    checkBundle(platform, path.join(temporaryDirectory, platform));
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
