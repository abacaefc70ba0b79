import { runOperation } from '@/features/library/run-operation';
import { noticeRaised, reportFailure, type Notice } from '@/features/notices/notice-actions';
import { editAllPatterns } from '@/features/project/edit-all-patterns';
import { editProject } from '@/features/project/edit-project';
import { getSamplePath } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import type { OperationOptions, SampleTools } from '@polyrow/contracts';
import {
  findInstrument,
  formatCount,
  getSamplerState,
  getZoneRange,
  LIMITS,
  normalizeZone,
  resolveZone,
  sliceAtTransients,
  writeSlicesToPattern,
  type FrameRange,
  type Project,
  type ZoneAddress,
} from '@polyrow/project';

/** A shorter range is analyzed before a progress sheet could be read. */
const MIN_PROGRESS_SECONDS = 60;

interface ZoneAnalysis<Result> {
  /** Set when analyzeFile reports progress and can be cancelled. */
  progressTitle?: string;
  analyzeFile: (
    sampleTools: SampleTools,
    path: string,
    trim: FrameRange,
    options?: OperationOptions,
  ) => Promise<Result>;
  createEdit: (result: Result) => AppThunk<boolean | Promise<boolean>>;
  describeResult?: (result: Result) => Notice;
}

function findZoneSampleId(project: Project | null, address: ZoneAddress): string | undefined {
  const instrument = project && findInstrument(project, address.instrumentId);
  return instrument?.type === 'sampler'
    ? instrument.state.zones[address.zoneIndex]?.sampleId
    : undefined;
}

/** Drops the result when the zone has lost its sample meanwhile, for example to an undo. */
function analyzeZone<Result>(
  address: ZoneAddress,
  { progressTitle, analyzeFile, createEdit, describeResult }: ZoneAnalysis<Result>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { sampleTools }) => {
    const project = selectProject(getState());
    const { zone, sample } = resolveZone(project, address);
    const path = getSamplePath(project.id, sample.fileName);
    const trim = getZoneRange(zone, sample);
    const isLong = trim.endFrame - trim.startFrame >= MIN_PROGRESS_SECONDS * sample.rate;
    const failureTitle = `Could not analyze ${sample.name}`;
    const runAnalysis = (options?: OperationOptions) =>
      analyzeFile(sampleTools, path, trim, options);
    try {
      const result =
        progressTitle && isLong
          ? await dispatch(
              runOperation(
                { title: progressTitle, subject: sample.name, failureTitle },
                runAnalysis,
              ),
            )
          : await runAnalysis();
      if (result === null) return false;
      if (findZoneSampleId(getState().project.current, address) !== sample.id) return false;
      const isApplied = await dispatch(createEdit(result));
      if (isApplied && describeResult) dispatch(noticeRaised(describeResult(result)));
      return isApplied;
    } catch (error) {
      dispatch(reportFailure(failureTitle, error));
      return false;
    }
  };
}

function describeHitCount(hitCount: number): Notice {
  if (hitCount === 0) {
    return {
      tone: 'warning',
      title: 'No hits found',
      detail: 'Raise the sensitivity, or slice on the beat grid.',
    };
  }
  return {
    tone: 'success',
    title:
      hitCount < LIMITS.sliceCount
        ? `Found ${formatCount(hitCount, 'hit')}`
        : `Kept the ${hitCount} loudest hits`,
  };
}

export function sliceByTransients(
  instrumentId: string,
  sensitivity: number,
): AppThunk<Promise<boolean>> {
  return analyzeZone(
    { instrumentId, zoneIndex: 0 },
    {
      progressTitle: 'Finding hits',
      analyzeFile: (sampleTools, path, { startFrame, endFrame }, options) =>
        sampleTools.detectTransients(
          path,
          sensitivity,
          LIMITS.sliceCount,
          startFrame,
          endFrame,
          options,
        ),
      createEdit: (frames) =>
        editAllPatterns('Slice by transient', (project) =>
          sliceAtTransients(project, instrumentId, frames),
        ),
      describeResult: ({ length }) => describeHitCount(length),
    },
  );
}

export function normalizeSample(address: ZoneAddress): AppThunk<Promise<boolean>> {
  return analyzeZone(address, {
    analyzeFile: (sampleTools, path, { startFrame, endFrame }) =>
      sampleTools.readPeaks(path, startFrame, endFrame, 1),
    createEdit: ([minimum = 0, maximum = 0]) =>
      editProject('Normalize', (project) =>
        normalizeZone(project, address, Math.max(-minimum, maximum)),
      ),
  });
}

export function sendSlicesToPattern(
  trackId: string,
  instrumentId: string,
  loopBeats: number,
): AppThunk {
  return (dispatch, getState) => {
    const pattern = selectCurrentPattern(getState());
    const sliceCount = getSamplerState(selectProject(getState()), instrumentId).slices.length;
    let writtenCount = 0;
    const isApplied = dispatch(
      editProject('Slices to pattern', (project) => {
        writtenCount = writeSlicesToPattern(project, { patternId: pattern.id, trackId }, loopBeats);
      }),
    );
    if (!isApplied) return;
    const title = `Wrote ${formatCount(writtenCount, 'slice')} to ${pattern.name}`;
    const detail = `${sliceCount - writtenCount} did not fit. More rows per beat make room.`;
    dispatch(
      noticeRaised(
        writtenCount === sliceCount
          ? { tone: 'success', title }
          : { tone: 'warning', title, detail },
      ),
    );
  };
}
