import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { selectTracks } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import {
  LIMITS,
  toggleTrackMute,
  toggleTrackSolo,
  TRACK_LIMIT_HINT,
  type Project,
  type Track,
} from '@polyrow/project';

import { sheetOpened } from '../tracker-slice';

/** Does nothing for a deleted track, whose header the grid shows for a moment longer. */
function editTrack(
  label: string,
  trackId: string,
  applyEdit: (project: Project, trackId: string) => void,
): AppThunk<boolean> {
  const editExistingTrack = (project: Project) => {
    if (project.tracks.some(({ id }) => id === trackId)) applyEdit(project, trackId);
  };
  return editProject(label, editExistingTrack, { location: { trackId } });
}

export function toggleMute({ id, muted }: Pick<Track, 'id' | 'muted'>): AppThunk<boolean> {
  return editTrack(muted ? 'Unmute' : 'Mute', id, toggleTrackMute);
}

export function toggleSolo({ id, solo }: Pick<Track, 'id' | 'solo'>): AppThunk<boolean> {
  return editTrack(solo ? 'Unsolo' : 'Solo', id, toggleTrackSolo);
}

export function requestNewTrack(): AppThunk {
  return (dispatch, getState) => {
    if (selectTracks(getState()).length < LIMITS.trackCount) dispatch(sheetOpened('addTrack'));
    else dispatch(noticeRaised({ tone: 'warning', title: TRACK_LIMIT_HINT }));
  };
}
