// Starts the preview host and Metro. Arguments are passed on to `expo start`.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { getErrorMessage } from '@polyrow/contracts';

import { startPreviewHost } from './preview-host/server';
import { DEFAULT_PAGE_PORT } from './rpc/protocol';

const pagePort = Number(process.env.POLYROW_PORT ?? DEFAULT_PAGE_PORT);
const dataDirectory = path.resolve(
  process.env.POLYROW_DATA_DIRECTORY ?? path.join(__dirname, '.preview-data'),
);

function startMetro(): void {
  const expoArguments = ['start', '--web', '--localhost', '--port', String(pagePort)];
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, ...process.argv.slice(2)],
    {
      cwd: __dirname,
      stdio: 'inherit',
      // The preview needs no Expo account, version check or React Native DevTools download.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode));
  process.on('SIGTERM', () => metro.kill());
  process.on('exit', () => metro.kill());
}

startPreviewHost(pagePort, dataDirectory).then(startMetro, (error: unknown) => {
  console.error(`The preview could not start: ${getErrorMessage(error)}`);
  console.error('Set POLYROW_PORT to use another port.');
  process.exit(1);
});
