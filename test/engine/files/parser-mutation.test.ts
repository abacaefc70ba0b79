import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ENGINE_DIRECTORY } from '../../../dev/node-host/paths';
import { AUDIO_VARIANTS } from '../../support/audio-file-fixtures';
import { createTemporaryDirectory } from '../../support/test-services';

const MUTATION_COUNT = 200;
const TIMEOUT_MS = 180_000;
const CPP_DIRECTORY = path.join(ENGINE_DIRECTORY, 'cpp');

/** As one translation unit, which compiles several times faster than the files one by one. */
function compileFuzzer(directory: string): string {
  const executablePath = path.join(directory, 'fuzzer');
  const parserSources = readdirSync(path.join(CPP_DIRECTORY, 'files')).filter((name) =>
    name.endsWith('.cpp'),
  );
  execFileSync(process.env.CXX ?? 'c++', [
    ...['-std=c++20', '-fsanitize=address,undefined', '-fno-sanitize-recover=all'],
    ...['-D_GLIBCXX_ASSERTIONS', '-I', CPP_DIRECTORY, '-o', executablePath],
    ...parserSources.flatMap((name) => ['-include', `files/${name}`]),
    path.join(__dirname, 'ParserFuzzer.cpp'),
  ]);
  return executablePath;
}

test(
  'mutated WAV and AIFF files are read or refused without a sanitizer error',
  () => {
    const directory = createTemporaryDirectory();
    const seedPaths = AUDIO_VARIANTS.map(({ bytes }, index) => {
      const seedPath = path.join(directory, `seed${index}`);
      writeFileSync(seedPath, bytes);
      return seedPath;
    });

    const output = execFileSync(
      compileFuzzer(directory),
      [String(MUTATION_COUNT), directory, ...seedPaths],
      {
        // Leak detection needs ptrace, which containers often deny.
        env: { ...process.env, ASAN_OPTIONS: 'detect_leaks=0:max_allocation_size_mb=64' },
      },
    );

    const readableShare = Number(output) / (MUTATION_COUNT * seedPaths.length);
    expect(readableShare).toBeGreaterThan(0.1);
    expect(readableShare).toBeLessThan(0.9);
  },
  TIMEOUT_MS,
);
