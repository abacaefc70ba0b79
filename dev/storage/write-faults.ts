import { ServiceError } from '@polyrow/contracts';

/** A write is one step that changes the disk: writing data, deleting, renaming or making a directory. */
export interface WriteFaultControls {
  /** On a full disk, writing data leaves half of it and rejects with "storageFull". */
  setDiskFull(isFull: boolean): void;
  isDiskFull(): boolean;
  /**
   * Simulates a crash at the nth write from now, counted from 1. That write leaves half of its data,
   * and it and every later write reject. Null ends the simulation.
   */
  failAtWrite(writeNumber: number | null): void;
  /** The number of writes attempted so far. */
  getWriteCount(): number;
}

export function createWriteFaults() {
  let isDiskFull = false;
  let writeCount = 0;
  let crashWriteCount = Infinity;

  const controls: WriteFaultControls = {
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    isDiskFull: () => isDiskFull,
    failAtWrite(writeNumber) {
      crashWriteCount = writeCount + (writeNumber ?? Infinity);
    },
    getWriteCount: () => writeCount,
  };

  function runStep(step: () => void): void {
    writeCount += 1;
    if (writeCount >= crashWriteCount) throw new Error(`Simulated crash at write ${writeCount}`);
    step();
  }

  function writeData(content: Uint8Array, write: (bytes: Uint8Array) => void): void {
    const firstHalf = content.subarray(0, Math.floor(content.length / 2));
    if (writeCount + 1 === crashWriteCount) write(firstHalf);
    runStep(() => write(isDiskFull ? firstHalf : content));
    if (isDiskFull) throw new ServiceError('storageFull');
  }

  return { controls, runStep, writeData };
}
