import type { AppDispatch } from '@/store/types';
import { getErrorMessage, isServiceError, type FileStorage } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { projectReleased, saveFailed, saveStarted, saveSucceeded } from './persistence-slice';
import { ProjectWriter } from './storage/project-writer';
import { deleteUnusedSampleFiles } from './storage/sample-files';

export const AUTOSAVE_DELAY_MS = 3000;
export const AUTOSAVE_MAX_DELAY_MS = 15000;
export const SAVE_RETRY_DELAY_MS = 5000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Decides when one open project is saved, and reports the outcome to the store. */
export class AutosaveSession {
  private readonly writer: ProjectWriter;
  private idleTimer: Timer;
  private deadlineTimer: Timer;
  private isOpen = true;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly dispatch: AppDispatch,
    openedProject: Project,
  ) {
    this.writer = new ProjectWriter(fileStorage, openedProject);
  }

  recordChange(project: Project): void {
    this.writer.recordChange(project).catch((error) => this.reportFailure(error));
    this.scheduleSave(AUTOSAVE_DELAY_MS);
  }

  /** Resolves to whether the save succeeded. A failed save is retried while the project is open. */
  async saveNow(): Promise<boolean> {
    this.cancelTimers();
    if (!this.writer.hasUnsavedChanges) return true;
    if (this.isOpen) this.dispatch(saveStarted());
    try {
      await this.writer.saveChanges();
    } catch (error) {
      this.reportFailure(error);
      if (this.isOpen) this.scheduleSave(SAVE_RETRY_DELAY_MS);
      return false;
    }
    const { hasUnsavedChanges } = this.writer;
    if (this.isOpen) this.dispatch(saveSucceeded({ hasUnsavedChanges }));
    return true;
  }

  /** Like saveNow, and also saves the edits that arrive meanwhile. */
  async saveUntilClean(): Promise<boolean> {
    while (this.writer.hasUnsavedChanges) {
      if (!(await this.saveNow())) return false;
    }
    return true;
  }

  async close(): Promise<void> {
    this.isOpen = false;
    const isSaved = await this.saveNow();
    const { savedProject } = this.writer;
    this.dispatch(projectReleased(savedProject));
    if (isSaved) await deleteUnusedSampleFiles(this.fileStorage, savedProject);
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.saveNow(), delayMs);
    this.deadlineTimer ??= setTimeout(() => this.saveNow(), AUTOSAVE_MAX_DELAY_MS);
  }

  private cancelTimers(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }

  private reportFailure(error: unknown): void {
    if (!this.isOpen) return;
    const status = isServiceError(error, 'storageFull') ? 'storageFull' : 'failed';
    this.dispatch(saveFailed({ status, message: getErrorMessage(error) }));
  }
}
