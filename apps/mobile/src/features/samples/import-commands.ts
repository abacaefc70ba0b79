import { randomUUID } from 'expo-crypto';

import { runOperation } from '@/features/library/run-operation';
import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { getSamplesDirectory } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { editOrAddTrack } from '@/features/tracks/track-commands';
import type { AppThunk } from '@/store/types';
import { type FilePicker, type PickedFile } from '@polyrow/contracts';
import {
  countKeptZones,
  findInstrument,
  findSampleLimitProblem,
  loadSamplesIntoTrack,
  relinkSample,
  replaceZoneSample,
  ZONE_COUNT_LIMIT,
  ZONE_LIMIT_HINT,
  type LoadOptions,
  type Project,
  type Sample,
  type SampleSource,
  type ZoneAddress,
} from '@polyrow/project';

import { describeImport } from './import/describe-import';
import { sortByNaturalName } from './import/file-names';
import { deleteImportedFiles, importAudioFiles } from './import/import-audio-files';

/** Resolves to whether the project changed. A failure is shown, never thrown. */
type ImportThunk = AppThunk<Promise<boolean>>;

interface ProjectImport {
  files: readonly PickedFile[];
  origin?: Sample['origin'];
  freeZoneCount: number;
  /** Returns whether the project took the sources. */
  applySources: (sources: [SampleSource, ...SampleSource[]]) => AppThunk<boolean>;
}

function importIntoProject(request: ProjectImport): ImportThunk {
  const { files, origin, freeZoneCount, applySources } = request;
  return async (dispatch, getState, services) => {
    const project = selectProject(getState());
    const labels = {
      title: 'Loading audio',
      subject: files.length === 1 ? (files[0]?.name ?? '') : `${files.length} files`,
      failureTitle: 'Could not load audio',
    };
    const result = await dispatch(
      runOperation(labels, (operation) =>
        importAudioFiles(services, files, {
          ...operation,
          destinationDirectory: getSamplesDirectory(project.id),
          createId: randomUUID,
          origin,
          findLimitProblem: (samples) =>
            samples.length > freeZoneCount
              ? ZONE_LIMIT_HINT
              : findSampleLimitProblem([...project.samples, ...samples]),
        }),
      ),
    );
    if (result === null) return false;

    const [first, ...others] = result.imported;
    const isApplied =
      first !== undefined &&
      getState().project.current?.id === project.id &&
      dispatch(applySources([first, ...others]));
    if (isApplied || first === undefined) dispatch(noticeRaised(describeImport(result)));
    else await deleteImportedFiles(services, result.imported);
    return isApplied;
  };
}

export interface TrackImportOptions extends LoadOptions {
  origin?: Sample['origin'];
}

/**
 * Copies files of any format into the project and onto the track, as one undo step. The files stay
 * where they are, so this also serves a finished WAV, such as a recording or a sound of the crate.
 * A null trackId adds a track.
 */
export function importFilesIntoTrack(
  trackId: string | null,
  files: readonly PickedFile[],
  options: TrackImportOptions = {},
): ImportThunk {
  const label = files.length === 1 ? 'Load sample' : 'Load samples';
  const loadSources: ProjectImport['applySources'] = (sources) => (dispatch) =>
    dispatch(
      editOrAddTrack(label, trackId, 'sampler', (project, id) =>
        loadSamplesIntoTrack(project, id, sources, randomUUID, options),
      ),
    ) !== null;

  return (dispatch, getState) => {
    const project = selectProject(getState());
    const track = project.tracks.find(({ id }) => id === trackId);
    const instrument = findInstrument(project, track?.instrumentId ?? null);
    const keptCount =
      instrument?.type === 'sampler' ? countKeptZones(instrument.state, options) : 0;
    const freeZoneCount = ZONE_COUNT_LIMIT - keptCount;
    return dispatch(
      importIntoProject({
        files,
        origin: options.origin,
        freeZoneCount,
        applySources: loadSources,
      }),
    );
  };
}

interface PickedSelection {
  files: PickedFile[];
  name?: string;
}

/** Runs createImport on what the user picks, then deletes the picker's copies. */
function importPickedFiles(
  pickSelection: (picker: FilePicker) => Promise<PickedSelection | null>,
  createImport: (selection: PickedSelection) => ImportThunk,
): ImportThunk {
  return async (dispatch, _getState, { filePicker, fileStorage }) => {
    try {
      const selection = await pickSelection(filePicker);
      if (selection === null) return false;
      const isApplied = await dispatch(createImport(selection));
      await Promise.all(selection.files.map(({ path }) => fileStorage.deleteEntry(path)));
      return isApplied;
    } catch (error) {
      dispatch(reportFailure('Could not open the files', error));
      return false;
    }
  };
}

async function pickAudioFiles(picker: FilePicker): Promise<PickedSelection | null> {
  const files = await picker.pickAudioFiles();
  return files.length > 0 ? { files } : null;
}

export function loadFilesIntoTrack(trackId: string | null, options: LoadOptions = {}): ImportThunk {
  return importPickedFiles(pickAudioFiles, ({ files }) =>
    importFilesIntoTrack(trackId, files, options),
  );
}

export function loadDirectoryIntoTrack(trackId: string | null): ImportThunk {
  return importPickedFiles(
    (picker) => picker.pickDirectory(),
    ({ files, name }) => importFilesIntoTrack(trackId, files, { kitName: name }),
  );
}

/** Of several picked files, the first in natural order is used. */
function loadOneFile(
  label: string,
  applyEdit: (project: Project, source: SampleSource) => void,
): ImportThunk {
  return importPickedFiles(pickAudioFiles, ({ files }) =>
    importIntoProject({
      files: sortByNaturalName(files).slice(0, 1),
      freeZoneCount: 1,
      applySources: ([source]) => editProject(label, (project) => applyEdit(project, source)),
    }),
  );
}

export function loadFileIntoZone(address: ZoneAddress): ImportThunk {
  return loadOneFile('Replace sample', (project, source) =>
    replaceZoneSample(project, address, source),
  );
}

export function relinkMissingSample(sampleId: string): ImportThunk {
  return loadOneFile('Relink sample', (project, { sample }) =>
    relinkSample(project, sampleId, sample),
  );
}
