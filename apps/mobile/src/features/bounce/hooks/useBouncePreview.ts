import { useEffect, useState } from 'react';

import { selectProject } from '@/features/project/selectors';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getErrorMessage, type BounceRequest } from '@polyrow/contracts';

import { renderBounce, type RenderedBounce } from '../bounce-commands';

export type BouncePreview =
  | { status: 'rendering'; progress: number }
  | { status: 'ready'; rendered: RenderedBounce }
  | { status: 'failed'; message: string };

const STARTING_PREVIEW: BouncePreview = { status: 'rendering', progress: 0 };

/** Renders again whenever the source or the project changes, and deletes the outdated file. */
export function useBouncePreview({
  trackId,
  patternId,
  tail,
}: Omit<BounceRequest, 'path'>): BouncePreview {
  const dispatch = useAppDispatch();
  const { fileStorage } = useServices();
  const project = useAppSelector(selectProject);
  const [preview, setPreview] = useState<BouncePreview>(STARTING_PREVIEW);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const showPreview = (nextPreview: BouncePreview) => signal.aborted || setPreview(nextPreview);
    const onProgress = (progress: number) => showPreview({ status: 'rendering', progress });
    const rendering = dispatch(renderBounce({ trackId, patternId, tail }, { signal, onProgress }));
    rendering.then(
      (rendered) => showPreview({ status: 'ready', rendered }),
      (error) => showPreview({ status: 'failed', message: getErrorMessage(error) }),
    );
    return () => {
      controller.abort();
      setPreview(STARTING_PREVIEW);
      // A file that is left behind goes when the temporary directory is emptied at launch.
      rendering.then(({ path }) => fileStorage.deleteEntry(path)).catch(() => undefined);
    };
  }, [dispatch, fileStorage, patternId, project, tail, trackId]);

  return preview;
}
