import { useEffect, useRef, useState } from 'react';

import { reportFailure } from '@/features/notices/notice-actions';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { getErrorMessage, isServiceError, type OperationOptions } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';
import { triggerHaptic } from '@polyrow/ui';

import type { ExportOptions } from '../export-plan';
import { packStems, renderExport, type RenderedExport } from '../render-export';

/** Earlier, the rate is dominated by the start-up time. */
const MIN_ESTIMATE_PROGRESS = 0.02;

export type ExportJob =
  | { phase: 'idle' }
  | { phase: 'rendering' | 'packing'; progress: number; secondsLeft: number | null }
  /** sharedPath is null when the disk filled up; the files can still be shared one by one. */
  | { phase: 'finished'; result: RenderedExport; sharedPath: string | null }
  | { phase: 'failed'; message: string };

export function useExportJob() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [job, setJob] = useState<ExportJob>({ phase: 'idle' });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function beginPhase(phase: 'rendering' | 'packing', signal: AbortSignal): OperationOptions {
    const startMs = Date.now();
    setJob({ phase, progress: 0, secondsLeft: null });
    const onProgress = (progress: number) => {
      const elapsedSeconds = (Date.now() - startMs) / 1000;
      const secondsLeft =
        progress < MIN_ESTIMATE_PROGRESS ? null : (elapsedSeconds * (1 - progress)) / progress;
      setJob((current) => (current.phase === phase ? { phase, progress, secondsLeft } : current));
    };
    return { signal, onProgress };
  }

  async function shareFile(path: string) {
    const mimeType = path.endsWith('.zip') ? 'application/zip' : 'audio/wav';
    await services.fileSharing
      .shareFile(path, mimeType)
      .catch((error) => dispatch(reportFailure('Could not share the export', error)));
  }

  async function prepareSharedFile(
    result: RenderedExport,
    signal: AbortSignal,
  ): Promise<string | null> {
    const { outcome, files, archivePath } = result;
    if (outcome === 'storageFull') return null;
    if (archivePath === null) return files[0]?.path ?? null;
    return packStems(services, files, archivePath, beginPhase('packing', signal)).then(
      () => archivePath,
      (error) => (isServiceError(error, 'storageFull') ? null : Promise.reject(error)),
    );
  }

  async function runExport(project: Project, options: ExportOptions, signal: AbortSignal) {
    const result = await renderExport(services, project, options, beginPhase('rendering', signal));
    const sharedPath = await prepareSharedFile(result, signal);
    setJob({ phase: 'finished', result, sharedPath });
    triggerHaptic(sharedPath === null ? 'warning' : 'success');
    if (sharedPath !== null) await shareFile(sharedPath);
  }

  function startExport(project: Project, options: ExportOptions) {
    controller.current = new AbortController();
    runExport(project, options, controller.current.signal).catch((error) =>
      setJob(
        isServiceError(error, 'cancelled')
          ? { phase: 'idle' }
          : { phase: 'failed', message: getErrorMessage(error) },
      ),
    );
  }

  return {
    job,
    startExport,
    shareFile,
    cancelExport: () => controller.current?.abort(),
    resetExport: () => setJob({ phase: 'idle' }),
  };
}
