import { nanoid } from '@reduxjs/toolkit';

import { reportFailure } from '@/features/notices/notice-actions';
import type { AppThunk } from '@/store/types';
import { isServiceError, type OperationOptions } from '@polyrow/contracts';

import { operationChanged, operationEnded, operationStarted } from './library-slice';

const PROGRESS_STEP = 0.01;

export interface OperationLabels {
  title: string;
  subject: string;
  failureTitle: string;
}

/** Runs task behind the progress sheet. Resolves to null after a cancellation or a shown failure. */
export function runOperation<Result>(
  { title, subject, failureTitle }: OperationLabels,
  task: (options: OperationOptions) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState) => {
    const id = nanoid();
    const controller = new AbortController();

    function handleProgress(progress: number) {
      const operation = getState().library.operations.find((candidate) => candidate.id === id);
      if (operation === undefined || operation.isCancelled) controller.abort();
      else if (progress - operation.progress >= PROGRESS_STEP) {
        dispatch(operationChanged({ id, progress }));
      }
    }

    dispatch(operationStarted({ id, title, subject }));
    try {
      return await task({ onProgress: handleProgress, signal: controller.signal });
    } catch (error) {
      if (!isServiceError(error, 'cancelled')) dispatch(reportFailure(failureTitle, error));
      return null;
    } finally {
      dispatch(operationEnded(id));
    }
  };
}
