import { parseArgs } from 'node:util';

import type { ExportOptions } from '@/features/export/export-plan';

import { toStoragePath } from './run-command';

const USAGE = `Usage: npm run -s render -- <project directory or .trackproj> --output <file.wav>
  [--stems-directory <directory>] [--include-returns] [--include-tail]
  [--sample-rate 44100|48000] [--bit-depth 16|24] [--thread-count <count>]`;

const MAX_THREAD_COUNT = 64;

/** Paths are storage paths. */
export interface RenderArguments extends Omit<ExportOptions, 'content'> {
  inputPath: string;
  mixPath: string | null;
  stemsDirectory: string | null;
  threadCount: number | null;
}

function parseChoice<Value extends number>(name: string, text: string, choices: Value[]): Value {
  const value = choices.find((choice) => String(choice) === text);
  if (value === undefined)
    throw new Error(`--${name} must be ${choices.join(' or ')}, not "${text}".`);
  return value;
}

function parseThreadCount(text: string): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_THREAD_COUNT) return count;
  throw new Error(
    `--thread-count must be a whole number from 1 to ${MAX_THREAD_COUNT}, not "${text}".`,
  );
}

export function parseRenderArguments(): RenderArguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      'stems-directory': { type: 'string' },
      'include-returns': { type: 'boolean', default: false },
      'include-tail': { type: 'boolean', default: false },
      'sample-rate': { type: 'string', default: '48000' },
      'bit-depth': { type: 'string', default: '24' },
      'thread-count': { type: 'string' },
    },
  });
  const { output, 'stems-directory': stemsDirectory, 'thread-count': threadCount } = values;
  const [input, ...extraInputs] = positionals;
  if (!input || extraInputs.length > 0 || (!output && !stemsDirectory)) throw new Error(USAGE);
  return {
    inputPath: toStoragePath(input),
    mixPath: output ? toStoragePath(output) : null,
    stemsDirectory: stemsDirectory ? toStoragePath(stemsDirectory) : null,
    range: { kind: 'song' },
    sampleRate: parseChoice('sample-rate', values['sample-rate'], [44100, 48000]),
    bitDepth: parseChoice('bit-depth', values['bit-depth'], [16, 24]),
    includeTail: values['include-tail'],
    includeReturns: values['include-returns'],
    threadCount: threadCount === undefined ? null : parseThreadCount(threadCount),
  };
}
