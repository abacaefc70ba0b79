import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './run-expo';

const PLATFORMS = ['ios', 'android'];

export interface PhoneBundle {
  platform: string;
  /** Paths that start at the repository's root, with a leading slash. */
  sourcePaths: string[];
}

function listSourcePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

export function exportPhoneBundles(outputDirectory: string): PhoneBundle[] {
  runExpoTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    '--source-maps',
    // Hermes ships no compiler for Linux on ARM.
    ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
  ]);
  return PLATFORMS.map((platform) => ({
    platform,
    sourcePaths: listSourcePaths(path.join(outputDirectory, '_expo/static/js', platform)),
  }));
}
