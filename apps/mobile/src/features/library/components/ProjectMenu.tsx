import { useState } from 'react';

import { shareStoredProject } from '@/features/archive/share-commands';
import { useAppDispatch } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import {
  ActionListSheet,
  AppText,
  NoticeBanner,
  TextPromptSheet,
  type SheetAction,
} from '@polyrow/ui';

import { formatByteCount, formatEditTime, formatSummary } from '../format-labels';
import { useProjectByteCount } from '../hooks/useProjectByteCount';
import type { LibraryEntry } from '../library-entry';
import {
  deleteProject,
  duplicateProject,
  renameStoredProject,
  restoreProjectBackup,
  validateProjectName,
} from '../project-commands';

const DAMAGED_PROJECT_HINT =
  'Its file is damaged. Share its files to keep the samples, or import a copy that you shared earlier.';

interface ProjectMenuProps {
  /** Null while the menu is closed. */
  entry: LibraryEntry | null;
  onClose: () => void;
}

export function ProjectMenu({ entry, onClose }: ProjectMenuProps) {
  const dispatch = useAppDispatch();
  const [renamedEntry, setRenamedEntry] = useState<LibraryEntry | null>(null);
  return (
    <>
      {entry && <ProjectActions entry={entry} onClose={onClose} onRename={setRenamedEntry} />}
      {renamedEntry && (
        <TextPromptSheet
          isOpen
          title="Rename project"
          label="Project name"
          initialValue={renamedEntry.name}
          submitLabel="Rename"
          inputProps={{ maxLength: LIMITS.nameLength, autoCapitalize: 'words' }}
          validate={validateProjectName}
          onSubmit={(name) => dispatch(renameStoredProject(renamedEntry.id, name))}
          onClose={() => setRenamedEntry(null)}
        />
      )}
    </>
  );
}

interface ProjectActionsProps {
  entry: LibraryEntry;
  onClose: () => void;
  onRename: (entry: LibraryEntry) => void;
}

function ProjectActions({ entry, onClose, onRename }: ProjectActionsProps) {
  const dispatch = useAppDispatch();
  const byteCount = useProjectByteCount(entry.id);
  const savedVersionNote = entry.unsavedEditAtMs === null ? undefined : 'Without the unsaved edits';
  const shareProject = () => dispatch(shareStoredProject(entry));

  const actions: SheetAction[] =
    entry.status === 'ready'
      ? [
          { label: 'Rename', icon: 'pencil', onPress: () => onRename(entry) },
          {
            label: 'Duplicate',
            detail: savedVersionNote,
            icon: 'duplicate-outline',
            onPress: () => dispatch(duplicateProject(entry)),
          },
          {
            label: 'Share project',
            detail: savedVersionNote,
            icon: 'share-outline',
            onPress: shareProject,
          },
        ]
      : [
          {
            label: 'Share its files',
            detail: 'Samples included, exactly as they are',
            icon: 'share-outline',
            onPress: shareProject,
          },
        ];
  if (entry.status === 'damaged' && entry.backupSavedAtMs !== null) {
    actions.unshift({
      label: 'Restore the earlier version',
      detail: `Saved ${formatEditTime(entry.backupSavedAtMs)}. It becomes a new project.`,
      icon: 'time-outline',
      onPress: () => dispatch(restoreProjectBackup(entry)),
    });
  }
  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    confirmation: {
      title: 'Delete this project?',
      message: 'Its patterns and samples will be removed from this device. This can’t be undone.',
      confirmLabel: 'Delete',
    },
    onPress: () => dispatch(deleteProject(entry.id)),
  };
  const facts = [
    ...(entry.status === 'ready' ? [formatSummary(entry.summary)] : []),
    ...(byteCount === null ? [] : [formatByteCount(byteCount)]),
  ];

  return (
    <ActionListSheet
      isOpen
      title={entry.name}
      detail={facts.join(' · ')}
      actions={[...actions, deleteAction]}
      onClose={onClose}
    >
      {entry.status !== 'ready' && (
        <NoticeBanner
          title="This project can’t be opened"
          detail={entry.status === 'damaged' ? DAMAGED_PROJECT_HINT : entry.problem}
        />
      )}
      {entry.status === 'damaged' && (
        <AppText selectable variant="caption" tone="subtle">
          {entry.problem}
        </AppText>
      )}
    </ActionListSheet>
  );
}
