// Usage: tsx dev/cli.ts start|export [Expo options]
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { WORKLET_FILE_NAME } from './browser/audio/workletProtocol';

const EXPO_ARGUMENTS: Record<string, string[]> = {
  start: ['start', '--web', '--localhost'],
  export: ['export', '--platform', 'web'],
};

const [command, ...extraArguments] = process.argv.slice(2);
if (!Object.hasOwn(EXPO_ARGUMENTS, command)) {
  throw new Error(`command must be "start" or "export", received "${command}"`);
}

// Metro cannot emit an AudioWorklet module. Expo serves and exports the public directory as is.
buildSync({
  entryPoints: [path.join(__dirname, 'browser/audio/worklet.ts')],
  outfile: path.join(__dirname, 'public', WORKLET_FILE_NAME),
  bundle: true,
  format: 'esm',
});

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...EXPO_ARGUMENTS[command], ...extraArguments],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
process.exitCode = status ?? 1;
