import type { FileStorage } from '@polyrow/contracts';

import {
  appendJournalEntries,
  deleteRecoveryFiles,
  writeRecoveryRecord,
  type JournalEntry,
} from './recovery-files';
import { createTaskQueue } from './task-queue';

/** Writes one project's journal and recovery record. It has its own queue, so no save delays it. */
export class JournalWriter {
  private readonly enqueueTask = createTaskQueue();
  private unwrittenEntries: JournalEntry[] = [];
  private latestVersionMs = -Infinity;
  private isRecordDirty = false;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly projectId: string,
  ) {}

  /** After a rejection the entry stays in memory and is written with the next one or before a save. */
  appendEntry(entry: JournalEntry): Promise<void> {
    this.unwrittenEntries.push(entry);
    this.latestVersionMs = entry.versionMs;
    return this.enqueueTask(() => this.writeEntries());
  }

  /** Also retries unwritten entries, since the disk may have room for them but not for a save. */
  recordSaveStart(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.writeDirtyRecord();
      await this.writeEntries();
    });
  }

  /** Keeps the journal when an edit arrived during the save. */
  recordSaveEnd(savedVersionMs: number): Promise<void> {
    return this.enqueueTask(async () => {
      this.dropEntriesThrough(savedVersionMs);
      if (this.latestVersionMs > savedVersionMs) return;
      this.isRecordDirty = false;
      await deleteRecoveryFiles(this.fileStorage, this.projectId);
      await writeRecoveryRecord(this.fileStorage, this.projectId, { isDirty: false });
    });
  }

  private async writeEntries(): Promise<void> {
    if (this.unwrittenEntries.length === 0) return;
    if (!this.isRecordDirty) await this.writeDirtyRecord();
    const lastVersionMs = this.latestVersionMs;
    await appendJournalEntries(this.fileStorage, this.projectId, this.unwrittenEntries);
    this.dropEntriesThrough(lastVersionMs);
  }

  private async writeDirtyRecord(): Promise<void> {
    await writeRecoveryRecord(this.fileStorage, this.projectId, { isDirty: true });
    this.isRecordDirty = true;
  }

  private dropEntriesThrough(versionMs: number): void {
    this.unwrittenEntries = this.unwrittenEntries.filter((entry) => entry.versionMs > versionMs);
  }
}
