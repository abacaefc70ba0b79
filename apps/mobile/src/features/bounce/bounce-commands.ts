import { randomUUID } from 'expo-crypto';

import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { getSamplePath } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import type { AppThunk } from '@/store/types';
import {
  ServiceError,
  TEMPORARY_DIRECTORY,
  type BounceRequest,
  type OperationOptions,
  type RenderResult,
} from '@polyrow/contracts';
import {
  addBounceTrack,
  getById,
  LIMITS,
  replaceTrackWithBounce,
  type Sample,
} from '@polyrow/project';

export type BounceDestination = 'add' | 'replace';
export type RenderedBounce = BounceRequest & RenderResult;

const NAME_SUFFIX = ' bounce';

/** Renders into a temporary file, which the sheet previews before anything changes. */
export function renderBounce(
  source: Omit<BounceRequest, 'path'>,
  options: OperationOptions,
): AppThunk<Promise<RenderedBounce>> {
  return async (_dispatch, _getState, { audioEngine }) => {
    const request = { ...source, path: `${TEMPORARY_DIRECTORY}/bounce-${randomUUID()}.wav` };
    const result = await audioEngine.bounceTrack(request, options);
    if (result.outcome === 'storageFull') throw new ServiceError('storageFull');
    return { ...request, ...result };
  };
}

/** Resolves to whether the project changed. */
export function applyBounce(
  rendered: RenderedBounce,
  destination: BounceDestination,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { fileStorage }) => {
    const project = selectProject(getState());
    const sourceName = getById(project.tracks, rendered.trackId).name;
    const id = randomUUID();
    const sample: Sample = {
      id,
      name: sourceName.slice(0, LIMITS.nameLength - NAME_SUFFIX.length) + NAME_SUFFIX,
      fileName: `${id}.wav`,
      frames: rendered.frameCount,
      rate: rendered.sampleRate,
      channels: 2,
      origin: 'bounce',
      inCrate: false,
    };
    try {
      await fileStorage.copyFile(rendered.path, getSamplePath(project.id, sample.fileName));
    } catch (error) {
      dispatch(reportFailure('Could not bounce', error));
      return false;
    }

    const bounce = {
      sourceTrackId: rendered.trackId,
      patternId: rendered.patternId,
      sample,
      instrumentId: randomUUID(),
    };
    const trackId = destination === 'add' ? randomUUID() : rendered.trackId;
    const isApplied = dispatch(
      editProject('Bounce', (draft) =>
        destination === 'add'
          ? addBounceTrack(draft, bounce, trackId)
          : replaceTrackWithBounce(draft, bounce),
      ),
    );
    if (!isApplied) return false;
    dispatch(trackSelected(trackId));
    dispatch(noticeRaised({ tone: 'success', title: `Bounced ${sourceName}` }));
    return true;
  };
}
