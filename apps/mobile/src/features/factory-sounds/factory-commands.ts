import { randomUUID } from 'expo-crypto';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { getSamplePath } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { editOrAddTrack } from '@/features/tracks/track-commands';
import type { AppThunk } from '@/store/types';
import type { FileStorage } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';

import type { FactoryKit, FactorySound } from './factory-catalog';
import { applyFactoryKit, applyFactorySound } from './factory-edits';

/** Resolves to whether the project changed. A failure is shown, never thrown. */
type LoadThunk = AppThunk<Promise<boolean>>;

interface FactoryLoad {
  name: string;
  sounds: readonly FactorySound[];
  applyEdit: (project: Project, trackId: string) => void;
}

/** Samples of one sound share a file, so a complete earlier copy is kept. */
async function copySoundFile(fileStorage: FileStorage, sound: FactorySound, projectId: string) {
  const path = getSamplePath(projectId, sound.fileName);
  const entry = await fileStorage.getEntry(path);
  if (entry?.byteCount !== sound.byteCount) await fileStorage.copyAsset(sound.assetModule, path);
}

function loadIntoTrack(
  trackId: string | null,
  { name, sounds, applyEdit }: FactoryLoad,
): LoadThunk {
  return async (dispatch, getState, { fileStorage }) => {
    const projectId = selectProject(getState()).id;
    try {
      for (const sound of sounds) await copySoundFile(fileStorage, sound, projectId);
    } catch (error) {
      dispatch(reportFailure(`Could not load ${name}`, error));
      return false;
    }
    if (getState().project.current?.id !== projectId) return false;

    if (dispatch(editOrAddTrack(`Load ${name}`, trackId, 'sampler', applyEdit)) === null)
      return false;
    dispatch(noticeRaised({ tone: 'success', title: `Loaded ${name}` }));
    return true;
  };
}

/** One undo step. A null trackId adds a track. */
export function loadFactorySound(trackId: string | null, sound: FactorySound): LoadThunk {
  return loadIntoTrack(trackId, {
    name: sound.name,
    sounds: [sound],
    applyEdit: (project, targetId) => applyFactorySound(project, targetId, sound, randomUUID),
  });
}

/** One undo step. A null trackId adds a track. */
export function loadFactoryKit(trackId: string | null, kit: FactoryKit): LoadThunk {
  return loadIntoTrack(trackId, {
    name: kit.name,
    sounds: kit.sounds,
    applyEdit: (project, targetId) => applyFactoryKit(project, targetId, kit, randomUUID),
  });
}
