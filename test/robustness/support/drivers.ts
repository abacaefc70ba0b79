import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { getBuildDirectory, REPOSITORY_DIRECTORY } from '../../../dev/node-host/paths';

/** A name in dev/node-host/CMakePresets.json. */
export type Preset = 'release' | 'address' | 'thread' | 'arm64';

/** How long each open-ended check runs. */
export const DURATION_SECONDS = Number(process.env.ROBUSTNESS_SECONDS ?? 10);
export const SEED = Number(process.env.ROBUSTNESS_SEED ?? 1);

const SANITIZER_ENVIRONMENT = {
  // Leak detection needs ptrace, which containers often deny.
  ASAN_OPTIONS: 'detect_leaks=0',
  UBSAN_OPTIONS: 'print_stacktrace=1',
  TSAN_OPTIONS: 'halt_on_error=1',
};

const MAX_OUTPUT_BYTES = 1 << 28;
const ERROR_OUTPUT_LENGTH = 12000;

/** Returns the standard output. Throws with the end of the output when the command fails. */
export function runCommand(
  command: string,
  commandArguments: readonly (string | number)[],
  { cwd = REPOSITORY_DIRECTORY, env }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  const { status, signal, error, stdout, stderr } = spawnSync(
    command,
    commandArguments.map(String),
    {
      cwd,
      env: { ...process.env, ...SANITIZER_ENVIRONMENT, ...env },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  if (error) throw error;
  if (status === 0) return stdout;
  const output = (stdout + stderr).slice(-ERROR_OUTPUT_LENGTH);
  throw new Error(`${command} ended with status=${status}, signal=${signal}:\n${output}`);
}

const builtPaths = new Set<string>();

/** Builds a CMake target if it is out of date. Returns its path if it is a program of ../cpp. */
export function buildTarget(preset: Preset, target: string): string {
  const targetPath = path.join(getBuildDirectory(preset), target);
  if (builtPaths.has(targetPath)) return targetPath;
  runCommand('npm', ['run', '--silent', 'build:native', '--', '--quiet', '--target', target], {
    env: { POLYROW_PRESET: preset },
  });
  builtPaths.add(targetPath);
  return targetPath;
}

/** Builds and runs a program of ../cpp, and returns the numbers on each line of its output. */
export function runDriver(
  preset: Preset,
  name: string,
  driverArguments: readonly (string | number)[],
): number[][] {
  const driverPath = buildTarget(preset, name);
  const output =
    preset === 'arm64'
      ? runCommand('qemu-aarch64', [driverPath, ...driverArguments])
      : runCommand(driverPath, driverArguments);
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(' ').map(Number));
}
