import { spawnSync } from 'node:child_process';

// Without these the Expo CLI contacts its servers and downloads React Native DevTools.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpoCli(expoArguments, { cwd } = {}) {
  const { status, signal } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd,
      stdio: 'inherit',
      env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    },
  );
  if (!signal && status !== 0)
    throw new Error(`"expo ${expoArguments.join(' ')}" exited with status ${status}`);
}
