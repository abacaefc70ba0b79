import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const ENGINE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/audio-engine');
export const NODE_HOST_DIRECTORY = __dirname;

/** A name in CMakePresets.json. */
export const PRESET = process.env.POLYROW_PRESET ?? 'release';

export function getBuildDirectory(preset: string): string {
  return path.join(NODE_HOST_DIRECTORY, 'build', preset);
}

export const BUILD_DIRECTORY = getBuildDirectory(PRESET);
export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'polyrow.node');
