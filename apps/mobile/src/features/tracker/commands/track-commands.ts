import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { selectTracks } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import {
  LIMITS,
  toggleTrackMute,
  toggleTrackSolo,
  TRACK_LIMIT_HINT,
  type Track,
} from '@polyrow/project';

import { sheetOpened } from '../tracker-slice';

export function toggleMute({ id, muted }: Pick<Track, 'id' | 'muted'>): AppThunk<boolean> {
  return editProject(muted ? 'Unmute' : 'Mute', (project) => toggleTrackMute(project, id), {
    location: { trackId: id },
  });
}

export function toggleSolo({ id, solo }: Pick<Track, 'id' | 'solo'>): AppThunk<boolean> {
  return editProject(solo ? 'Unsolo' : 'Solo', (project) => toggleTrackSolo(project, id), {
    location: { trackId: id },
  });
}

export function requestNewTrack(): AppThunk {
  return (dispatch, getState) => {
    if (selectTracks(getState()).length < LIMITS.trackCount) dispatch(sheetOpened('addTrack'));
    else dispatch(noticeRaised({ tone: 'warning', title: TRACK_LIMIT_HINT }));
  };
}
