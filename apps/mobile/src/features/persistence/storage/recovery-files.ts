import { z } from 'zod';

import { getProjectDirectory, PROJECT_FILE_NAME } from '@/features/project/project-paths';
import type { FileStorage } from '@polyrow/contracts';

import { parseStoredJson } from './parse-stored-json';

export const JOURNAL_FILE_NAME = 'journal.jsonl';
const RECOVERY_RECORD_FILE_NAME = 'recovery.json';

const recoveryRecordSchema = z.object({
  projectId: z.string(),
  /** The file to which the journal's entries apply. */
  snapshotPath: z.string(),
  savedAt: z.iso.datetime(),
  isDirty: z.boolean(),
});

/** A version is named by the time of its last edit, which a save stores as updatedAt. */
const journalEntrySchema = z.object({
  baseVersionMs: z.int(),
  versionMs: z.int(),
  patches: z.array(
    z.object({
      op: z.enum(['add', 'remove', 'replace']),
      path: z.array(z.union([z.string(), z.number()])),
      value: z.unknown().optional(),
    }),
  ),
});

export type RecoveryRecord = z.infer<typeof recoveryRecordSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;

function getJournalPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/${JOURNAL_FILE_NAME}`;
}

function getRecordPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/${RECOVERY_RECORD_FILE_NAME}`;
}

async function readOptionalText(fileStorage: FileStorage, path: string): Promise<string> {
  return (await fileStorage.getEntry(path)) === null ? '' : fileStorage.readText(path);
}

export function writeRecoveryRecord(
  fileStorage: FileStorage,
  projectId: string,
  { isDirty }: Pick<RecoveryRecord, 'isDirty'>,
): Promise<void> {
  const record: RecoveryRecord = {
    projectId,
    snapshotPath: `${getProjectDirectory(projectId)}/${PROJECT_FILE_NAME}`,
    savedAt: new Date().toISOString(),
    isDirty,
  };
  return fileStorage.writeText(getRecordPath(projectId), JSON.stringify(record));
}

export function appendJournalEntries(
  fileStorage: FileStorage,
  projectId: string,
  entryTexts: string[],
): Promise<void> {
  // The line break comes first, so that a torn entry cannot run into the next one.
  const text = entryTexts.map((entryText) => `\n${entryText}`).join('');
  return fileStorage.appendText(getJournalPath(projectId), text);
}

/** Only deletes, so it also works on a full disk. */
export async function deleteRecoveryFiles(
  fileStorage: FileStorage,
  projectId: string,
): Promise<void> {
  await fileStorage.deleteEntry(getJournalPath(projectId));
  await fileStorage.deleteEntry(getRecordPath(projectId));
}

/**
 * The unbroken chain of entries that continues savedVersionMs. That one rule skips entries that
 * are torn, repeated by a retry or already saved. A torn record counts as dirty.
 */
export async function readUnsavedEntries(
  fileStorage: FileStorage,
  projectId: string,
  savedVersionMs: number,
): Promise<JournalEntry[]> {
  const recordText = await readOptionalText(fileStorage, getRecordPath(projectId));
  if (parseStoredJson(recoveryRecordSchema, recordText)?.isDirty === false) return [];

  const journalText = await readOptionalText(fileStorage, getJournalPath(projectId));
  const entries: JournalEntry[] = [];
  let versionMs = savedVersionMs;
  for (const line of journalText.split('\n')) {
    const entry = parseStoredJson(journalEntrySchema, line);
    if (entry?.baseVersionMs !== versionMs) continue;
    entries.push(entry);
    versionMs = entry.versionMs;
  }
  return entries;
}
