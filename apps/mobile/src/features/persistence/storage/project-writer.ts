import { getProjectDirectory } from '@/features/project/project-paths';
import type { FileStorage } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import { JournalWriter } from './journal-writer';
import { replaceProjectFile } from './project-file';
import { copyWithVersion, getVersionMs } from './project-version';
import { validateChangedProject } from './serialize-project';
import { createTaskQueue } from './task-queue';

/** Journals and saves one open project. */
export class ProjectWriter {
  private readonly enqueueTask = createTaskQueue();
  private readonly journal: JournalWriter;
  /** As the store holds it. latestProject is its copy with a new version. */
  private journaledProject: Project;
  private latestProject: Project;
  private lastSavedProject: Project;

  constructor(
    private readonly fileStorage: FileStorage,
    openedProject: Project,
  ) {
    this.journal = new JournalWriter(fileStorage, openedProject.id);
    this.journaledProject = openedProject;
    this.latestProject = openedProject;
    this.lastSavedProject = openedProject;
  }

  get savedProject(): Project {
    return this.lastSavedProject;
  }

  get hasUnsavedChanges(): boolean {
    return this.latestProject !== this.lastSavedProject;
  }

  /** The change is part of the next save even when the journal write rejects. */
  recordChange(project: Project): Promise<void> {
    const baseProject = this.journaledProject;
    const baseVersionMs = getVersionMs(this.latestProject);
    // Versions must increase, also within one millisecond and when the clock is set back.
    const versionMs = Math.max(Date.now(), baseVersionMs + 1);
    this.journaledProject = project;
    this.latestProject = copyWithVersion(project, versionMs);
    return this.journal.appendChange({ baseVersionMs, versionMs, baseProject, project });
  }

  /** Saves every change recorded before the call. */
  saveChanges(): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.hasUnsavedChanges) return;
      const project = this.latestProject;
      await validateChangedProject(project, this.lastSavedProject);
      await this.journal.recordSaveStart();
      const directory = getProjectDirectory(project.id);
      await replaceProjectFile(this.fileStorage, directory, project);
      await this.journal.recordSaveEnd(getVersionMs(project));
      this.lastSavedProject = project;
    });
  }
}
