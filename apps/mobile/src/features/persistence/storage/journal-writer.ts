import type { FileStorage } from '@polyrow/contracts';

import { appendJournalEntries, deleteRecoveryFiles, writeRecoveryRecord } from './recovery-files';
import { serializeChange, type VersionChange } from './serialize-change';
import { createTaskQueue } from './task-queue';

interface UnwrittenEntry {
  versionMs: number;
  text: Promise<string>;
}

/** Writes one project's journal and recovery record. It has its own queue, so no save delays it. */
export class JournalWriter {
  private readonly enqueueTask = createTaskQueue();
  private readonly enqueueSerialization = createTaskQueue();
  private unwrittenEntries: UnwrittenEntry[] = [];
  private latestVersionMs = -Infinity;
  private isRecordDirty = false;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly projectId: string,
  ) {}

  /** After a rejection the entry stays in memory and is written with the next one or before a save. */
  appendChange(change: VersionChange): Promise<void> {
    const { versionMs } = change;
    const text = this.enqueueSerialization(() => serializeChange(change));
    this.unwrittenEntries.push({ versionMs, text });
    this.latestVersionMs = versionMs;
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
    const entryTexts = await Promise.all(this.unwrittenEntries.map(({ text }) => text));
    await appendJournalEntries(this.fileStorage, this.projectId, entryTexts);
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
