import type { DerivedValue } from 'react-native-reanimated';

import type { PlaybackStatus } from '@polyrow/contracts';
import {
  denormalizeParameterValue,
  findAutomationLane,
  formatParameterValue,
  getMacroParameterPath,
  getPlayedPoints,
  getTrackLengthRows,
  mapMacroToTarget,
  normalizeParameterValue,
  type AutomationPoint,
  type ParameterDefinition,
  type ParameterTarget,
  type Pattern,
  type Track,
} from '@polyrow/project';
import type { ValueSource } from '@polyrow/ui';

import { findControllingMacro } from './parameter-commands';

/** How automation moves a control in one pattern. */
export interface PlayedCurve {
  patternId: string;
  lengthRows: number;
  /** At least one. Each value is a control position from 0 to 1. */
  points: AutomationPoint[];
}

function findMacroPath(track: Track, path: string): string | undefined {
  const macro = findControllingMacro(track, path);
  return macro && getMacroParameterPath(track.macros.indexOf(macro));
}

/** The path of the lane that moves a parameter: its own, or else its macro's. */
export function findLanePath(track: Track, path: string): string | undefined {
  if (findAutomationLane(track, path)) return path;
  const macroPath = findMacroPath(track, path);
  return macroPath && findAutomationLane(track, macroPath)?.paramPath;
}

/** As in the engine, a parameter's own points outrank those of its macro. Null without either. */
export function findPlayedCurve(
  pattern: Pattern,
  track: Track,
  { path, definition }: Pick<ParameterTarget, 'path' | 'definition'>,
): PlayedCurve | null {
  function listPoints(lanePath: string | undefined): AutomationPoint[] {
    const lane = lanePath && findAutomationLane(track, lanePath);
    return lane ? getPlayedPoints(pattern, track.id, lane) : [];
  }

  const macro = findControllingMacro(track, path);
  const ownPoints = listPoints(path);
  const points =
    macro === undefined || ownPoints.length > 0
      ? ownPoints
      : listPoints(findMacroPath(track, path)).map(({ row, value }) => ({
          row,
          value: mapMacroToTarget(macro, definition, value),
        }));
  if (points.length === 0) return null;
  return {
    patternId: pattern.id,
    lengthRows: getTrackLengthRows(pattern, track),
    points: points.map(({ row, value }) => ({
      row,
      value: normalizeParameterValue(definition, value),
    })),
  };
}

function interpolatePoints(points: AutomationPoint[], row: number): number | null {
  'worklet';
  const nextIndex = points.findIndex((point) => point.row > row);
  const previous = points[(nextIndex === -1 ? points.length : nextIndex) - 1];
  const next = points[nextIndex];
  if (!previous || !next) return (previous ?? next)?.value ?? null;
  const fraction = (row - previous.row) / (next.row - previous.row);
  return previous.value + fraction * (next.value - previous.value);
}

/** The control position that is heard now; null while no lane plays. */
export function getPlayedPosition(curve: PlayedCurve, status: PlaybackStatus): number | null {
  'worklet';
  if (!status.isPlaying || status.isCountingIn) return null;
  // The next pattern's curve arrives a render later, and until then this one stays at its end.
  const row =
    status.patternId === curve.patternId
      ? status.sectionRowPosition % curve.lengthRows
      : curve.lengthRows;
  return interpolatePoints(curve.points, row);
}

export function createCurveSource(
  curve: PlayedCurve,
  definition: ParameterDefinition,
  status: DerivedValue<PlaybackStatus>,
): ValueSource {
  return {
    input: status,
    getValue: () => {
      'worklet';
      return getPlayedPosition(curve, status.get());
    },
    formatValue: (position) =>
      formatParameterValue(definition, denormalizeParameterValue(definition, position)),
  };
}
