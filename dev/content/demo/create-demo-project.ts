import {
  applyPadName,
  createFactorySample,
  type FactoryManifest,
} from '@/features/factory-sounds/factory-manifest';
import {
  createPattern,
  createSection,
  createTrack,
  getById,
  LIMITS,
  type Instrument,
  type Pattern,
  type Project,
  type Track,
} from '@polyrow/project';

import { createContentProject } from '../create-content-project';
import { createInstruments, NOTE_TABLES } from './instruments';
import { getChannelSettings, MASTER, RETURNS, TRACK_IDS, type TrackId } from './mixer';
import { SONG, type Lane, type PatternScore } from './song';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value) => Result,
) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

function listLanePoints(lane: Lane) {
  return Object.entries(lane).map(([row, value]) => ({ row: Number(row), value }));
}

function createScorePattern({ name, parts, lanes = {} }: PatternScore): Pattern {
  return createPattern({
    id: name,
    name,
    rows: LIMITS.rowCount,
    cells: mapValues(parts, (part) => part.steps),
    lengthRowsByTrackId: mapValues(parts, (part) => part.lengthRows),
    automationPoints: mapValues(lanes, (lanesByPath) => mapValues(lanesByPath, listLanePoints)),
  });
}

/** A track's instrument has the track's id. */
function createDemoTrack(id: TrackId, instruments: Instrument[]): Track {
  const lanePaths = new Set(SONG.flatMap(({ lanes }) => Object.keys(lanes?.[id] ?? {})));
  return createTrack({
    id,
    colorIndex: TRACK_IDS.indexOf(id),
    instrumentId: id,
    kind: getById(instruments, id).type,
    lengthRows: LIMITS.rowCount,
    automation: [...lanePaths].map((paramPath) => ({ paramPath, points: [] })),
    ...getChannelSettings(id),
  });
}

export function createDemoProject(manifest: FactoryManifest): Project {
  const instruments = createInstruments(manifest);
  const zones = instruments.flatMap((item) => (item.type === 'sampler' ? item.state.zones : []));
  return createContentProject({
    name: 'Night Transit',
    bpm: 170,
    swingPct: 12,
    instruments,
    samples: zones.map(({ sampleId }) =>
      createFactorySample(applyPadName(getById(manifest.sounds, sampleId)), sampleId),
    ),
    noteTables: NOTE_TABLES,
    tracks: TRACK_IDS.map((id) => createDemoTrack(id, instruments)),
    patterns: SONG.map(createScorePattern),
    arrangement: SONG.map(({ name, repeats = 1 }) =>
      createSection({ id: name, name, patternId: name, repeats }),
    ),
    returns: RETURNS,
    master: MASTER,
  });
}
