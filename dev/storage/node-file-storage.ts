import fs from 'node:fs';
import path from 'node:path';

import { ServiceError, type FileEntry, type FileStorage } from '@polyrow/contracts';

import { createWriteFaults, type WriteFaultControls } from './write-faults';

export interface NodeFileStorage extends FileStorage, WriteFaultControls {}

/** Like the device's, each operation finishes before its method returns, so calls never overlap. */
async function runOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new ServiceError('fileNotFound', { cause: error });
    if (code === 'ENOSPC') throw new ServiceError('storageFull', { cause: error });
    throw error;
  }
}

function describeEntry(absolutePath: string): FileEntry {
  const stats = fs.statSync(absolutePath);
  return {
    name: path.basename(absolutePath),
    isDirectory: stats.isDirectory(),
    byteCount: stats.isDirectory() ? 0 : stats.size,
    modifiedAtMs: stats.isDirectory() ? 0 : stats.mtimeMs,
  };
}

function readRange(absolutePath: string, offset: number, byteCount: number): Uint8Array {
  const descriptor = fs.openSync(absolutePath, 'r');
  try {
    const remainingByteCount = Math.max(0, fs.fstatSync(descriptor).size - offset);
    const bytes = new Uint8Array(Math.min(byteCount, remainingByteCount));
    fs.readSync(descriptor, bytes, 0, bytes.length, offset);
    return bytes;
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileStorage(rootDirectory: string): NodeFileStorage {
  const { controls, runStep, writeData } = createWriteFaults();
  fs.mkdirSync(rootDirectory, { recursive: true });

  function resolvePath(relativePath: string): string {
    const absolutePath = path.join(rootDirectory, relativePath);
    if (path.relative(rootDirectory, absolutePath).split(path.sep)[0] === '..') {
      throw new Error(`The path "${relativePath}" is outside the storage directory`);
    }
    return absolutePath;
  }

  function writeFile(relativePath: string, content: Uint8Array, flag: 'w' | 'a'): void {
    const absolutePath = resolvePath(relativePath);
    writeData(content, (bytes) => {
      fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
      fs.writeFileSync(absolutePath, bytes, { flag });
    });
  }

  function deleteIfPresent(absolutePath: string): void {
    if (fs.existsSync(absolutePath)) runStep(() => fs.rmSync(absolutePath, { recursive: true }));
  }

  return {
    ...controls,
    getEntry: (entryPath) =>
      runOperation(() => {
        const absolutePath = resolvePath(entryPath);
        return fs.existsSync(absolutePath) ? describeEntry(absolutePath) : null;
      }),
    listDirectory: (directoryPath) =>
      runOperation(() => {
        const absolutePath = resolvePath(directoryPath);
        const names = fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath) : [];
        return Array.from(names, (name) => describeEntry(path.join(absolutePath, name)));
      }),
    createDirectory: (directoryPath) =>
      runOperation(() =>
        runStep(() => fs.mkdirSync(resolvePath(directoryPath), { recursive: true })),
      ),
    readText: (filePath) => runOperation(() => fs.readFileSync(resolvePath(filePath), 'utf8')),
    writeText: (filePath, text) => runOperation(() => writeFile(filePath, Buffer.from(text), 'w')),
    appendText: (filePath, text) => runOperation(() => writeFile(filePath, Buffer.from(text), 'a')),
    readBytes: (filePath, offset, byteCount) =>
      runOperation(() => readRange(resolvePath(filePath), offset, byteCount)),
    appendBytes: (filePath, bytes) => runOperation(() => writeFile(filePath, bytes, 'a')),
    copyFile: (sourcePath, destinationPath) =>
      runOperation(() => writeFile(destinationPath, fs.readFileSync(resolvePath(sourcePath)), 'w')),
    moveEntry: (sourcePath, destinationPath) =>
      runOperation(() => {
        const source = resolvePath(sourcePath);
        const destination = resolvePath(destinationPath);
        fs.accessSync(source);
        // Two steps, as on the device: a crash between them leaves no destination.
        deleteIfPresent(destination);
        runStep(() => {
          fs.mkdirSync(path.dirname(destination), { recursive: true });
          fs.renameSync(source, destination);
        });
      }),
    deleteEntry: (entryPath) => runOperation(() => deleteIfPresent(resolvePath(entryPath))),
    copyAsset: () =>
      Promise.reject(new Error('Bundled assets are not available without a bundler')),
    getAvailableBytes: () =>
      runOperation(() => {
        const { bavail, bsize } = fs.statfsSync(rootDirectory);
        return controls.isDiskFull() ? 0 : bavail * bsize;
      }),
  };
}
