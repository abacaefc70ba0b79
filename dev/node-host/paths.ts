import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const ENGINE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/audio-engine');
export const NODE_HOST_DIRECTORY = __dirname;

/** A value for -fsanitize, such as "address,undefined". Each value has its own build directory. */
export const SANITIZER = process.env.POLYROW_SANITIZER ?? '';

export const BUILD_DIRECTORY = path.join(
  NODE_HOST_DIRECTORY,
  'build',
  SANITIZER.replaceAll(',', '-') || 'release',
);
export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'polyrow.node');
