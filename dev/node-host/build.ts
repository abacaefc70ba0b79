import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { BUILD_DIRECTORY, ENGINE_DIRECTORY, NODE_HOST_DIRECTORY, PRESET } from './paths';

const SPECS_DIRECTORY = path.join(ENGINE_DIRECTORY, 'src/specs');
const SPEC_HASH_PATH = path.join(ENGINE_DIRECTORY, 'nitrogen/spec-hash');

const { values: options } = parseArgs({
  options: {
    /** Prints the tools' output only when one fails. */
    quiet: { type: 'boolean' },
    target: { type: 'string', multiple: true, default: ['polyrow'] },
  },
});

const PREREQUISITES = [
  { command: 'cmake', description: 'CMake 3.22 or later' },
  { command: process.env.CXX ?? 'c++', description: 'a C++20 compiler (GCC 12+ or Clang 15+)' },
];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkPrerequisites(): void {
  const missing = PREREQUISITES.filter(({ command }) => spawnSync(command, ['--version']).error);
  if (missing.length === 0) return;
  const descriptions = missing.map(({ description }) => description).join(' and ');
  exitWithMessage(`Building the audio engine needs ${descriptions} on PATH.`);
}

function runCommand(command: string, commandArguments: string[]): void {
  const { status, output } = spawnSync(command, commandArguments, {
    cwd: ENGINE_DIRECTORY,
    stdio: options.quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
  });
  if (status === 0) return;
  exitWithMessage(`${output?.join('') ?? ''}"${command} ${commandArguments.join(' ')}" failed.`);
}

/** package.json is an input because it pins nitrogen's version. */
function computeSpecHash(): string {
  const inputPaths = [
    path.join(ENGINE_DIRECTORY, 'nitro.json'),
    path.join(ENGINE_DIRECTORY, 'package.json'),
    ...readdirSync(SPECS_DIRECTORY).map((name) => path.join(SPECS_DIRECTORY, name)),
  ];
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest('hex');
}

function generateBinding(): void {
  const specHash = computeSpecHash();
  if (existsSync(SPEC_HASH_PATH) && readFileSync(SPEC_HASH_PATH, 'utf8') === specHash) return;
  runCommand('npm', ['run', '--silent', 'generate']);
  writeFileSync(SPEC_HASH_PATH, specHash);
}

function compileTargets(): void {
  // CMake writes this file last, and afterwards reconfigures by itself when an input changes.
  if (!existsSync(path.join(BUILD_DIRECTORY, 'compile_commands.json'))) {
    runCommand('cmake', ['-S', NODE_HOST_DIRECTORY, '--preset', PRESET]);
  }
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  runCommand('cmake', [
    ...['--build', BUILD_DIRECTORY, '--parallel', jobCount],
    ...['--target', ...options.target],
  ]);
}

checkPrerequisites();
generateBinding();
compileTargets();
