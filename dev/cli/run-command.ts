import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getErrorMessage } from '@polyrow/contracts';

import { createNodeServices } from '../node-services';

const ROOT_DIRECTORY = path.parse(process.cwd()).root;

export interface CommandContext {
  /** Rooted at the file system's root; convert paths with toStoragePath. */
  services: ReturnType<typeof createNodeServices>;
  /** A storage path that is deleted when the command ends. */
  temporaryDirectory: string;
}

export function toStoragePath(filePath: string): string {
  return path.relative(ROOT_DIRECTORY, path.resolve(filePath)).split(path.sep).join('/');
}

/** Runs a command on the app's services. A failure prints its message and sets the exit code. */
export async function runCommand(
  command: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const services = createNodeServices(ROOT_DIRECTORY);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'polyrow-'));
  // A pending native promise does not keep Node alive.
  const keepAliveTimer = setInterval(() => undefined, 1000);
  try {
    await command({ services, temporaryDirectory: toStoragePath(temporaryDirectory) });
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  } finally {
    clearInterval(keepAliveTimer);
    services.audioEngine.dispose();
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
