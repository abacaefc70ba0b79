import type { NodeFileStorage } from '../../dev/storage/node-file-storage';

export const FAULT_KINDS = ['kill', 'full disk'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const DATA_WRITE_METHODS = ['writeText', 'appendText', 'appendBytes', 'copyFile'] as const;

function fillDiskAtWrite(fileStorage: NodeFileStorage, writeNumber: number): () => void {
  const fullWriteCount = fileStorage.getWriteCount() + writeNumber;
  const spies = DATA_WRITE_METHODS.map((method) => {
    const write: (path: string, content: never) => Promise<void> = fileStorage[method];
    return jest.spyOn(fileStorage, method).mockImplementation((path, content) => {
      fileStorage.setDiskFull(fileStorage.getWriteCount() + 1 >= fullWriteCount);
      return write(path, content as never);
    });
  });
  return () => {
    spies.forEach((spy) => spy.mockRestore());
    fileStorage.setDiskFull(false);
  };
}

function killAtWrite(fileStorage: NodeFileStorage, writeNumber: number): () => void {
  fileStorage.failAtWrite(writeNumber);
  return () => fileStorage.failAtWrite(null);
}

/** Runs operation with a fault from its nth write on. Resolves to whether it reached that write. */
export async function runWithFault(
  fileStorage: NodeFileStorage,
  kind: FaultKind,
  writeNumber: number,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  const initialWriteCount = fileStorage.getWriteCount();
  const removeFault = (kind === 'kill' ? killAtWrite : fillDiskAtWrite)(fileStorage, writeNumber);
  await operation().catch(() => undefined);
  removeFault();
  return fileStorage.getWriteCount() - initialWriteCount >= writeNumber;
}

/** Calls runCase with 1, 2, 3 and so on, until it reports that its operation has fewer writes. */
export async function sweepWrites(runCase: (writeNumber: number) => Promise<boolean>) {
  let writeNumber = 1;
  while (await runCase(writeNumber)) writeNumber++;
  expect(writeNumber).toBeGreaterThan(2);
}
