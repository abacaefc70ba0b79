import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');

/** Runs a local Expo tool in the phone app's directory and returns its standard output. */
export function runExpoTool(tool: string, toolArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', tool, ...toolArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
