// Runs the Expo CLI with dev/ as its project root. This is a script because npm has no syntax
// for environment variables that works on Windows too.
import { spawn } from 'node:child_process';

const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      // The preview needs no Expo account, version check, DevTools download or browser launch.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...process.env,
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expoProcess.kill(signal));
}
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
