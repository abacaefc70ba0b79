import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { getSamplePath } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { formatCount } from '@/features/samples/import/describe-import';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import type { SampleTools } from '@polyrow/contracts';
import {
  findInstrument,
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

interface ZoneAnalysis<Result> {
  label: string;
  analyzeFile: (sampleTools: SampleTools, path: string, trim: FrameRange) => Promise<Result>;
  applyEdit: (project: Project, result: Result) => void;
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
  { label, analyzeFile, applyEdit }: ZoneAnalysis<Result>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { sampleTools }) => {
    const project = selectProject(getState());
    const { zone, sample } = resolveZone(project, address);
    const path = getSamplePath(project.id, sample.fileName);
    try {
      const result = await analyzeFile(sampleTools, path, getZoneRange(zone, sample));
      if (findZoneSampleId(getState().project.current, address) !== sample.id) return false;
      return dispatch(editProject(label, (draft) => applyEdit(draft, result)));
    } catch (error) {
      dispatch(reportFailure(`Could not analyze ${sample.name}`, error));
      return false;
    }
  };
}

export function sliceByTransients(
  instrumentId: string,
  sensitivity: number,
): AppThunk<Promise<boolean>> {
  return analyzeZone(
    { instrumentId, zoneIndex: 0 },
    {
      label: 'Slice by transient',
      analyzeFile: (sampleTools, path, { startFrame, endFrame }) =>
        sampleTools.detectTransients(path, sensitivity, LIMITS.sliceCount, startFrame, endFrame),
      applyEdit: (project, frames) => sliceAtTransients(project, instrumentId, frames),
    },
  );
}

export function normalizeSample(address: ZoneAddress): AppThunk<Promise<boolean>> {
  return analyzeZone(address, {
    label: 'Normalize',
    analyzeFile: (sampleTools, path, { startFrame, endFrame }) =>
      sampleTools.readPeaks(path, startFrame, endFrame, 1),
    applyEdit: (project, [minimum = 0, maximum = 0]) =>
      normalizeZone(project, address, Math.max(-minimum, maximum)),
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
