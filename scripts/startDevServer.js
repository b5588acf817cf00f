import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './lib/paths';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

// Metro cannot bundle these, so the browser preview loads them as static files.
const VENDOR_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
];

// Without these the Expo CLI contacts its servers and downloads React Native DevTools.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

for (const vendorFile of VENDOR_FILES) {
  const targetPath = path.join(DEV_DIRECTORY, 'public/vendor', path.basename(vendorFile));
  fs.cpSync(path.join(PROJECT_DIRECTORY, 'node_modules', vendorFile), targetPath);
}

const port = process.env.PORT ?? '8081';
console.log(`Browser preview: http://localhost:${port}`);
const expoArguments = ['start', DEV_DIRECTORY, '--dev-client', '--port', port, ...process.argv.slice(2)];
spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { ...OFFLINE_ENVIRONMENT, ...process.env },
}).on('exit', (exitCode) => process.exit(exitCode ?? 0));
