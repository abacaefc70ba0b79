import type { CompiledCcLane, CompiledMidiOutput } from '@polyrow/contracts';
import { LIMITS, type CcLane, type Track } from '@polyrow/project';

const CONTROLLERS = Array.from({ length: LIMITS.maxMidiValue + 1 }, (_, controller) => controller);

function compileCcLane({ cc, points }: CcLane): CompiledCcLane {
  return {
    controller: cc,
    values: new Float32Array(points.flatMap(({ row, value }) => [row, value])),
  };
}

/** A track of any kind sends MIDI once it has a port and a channel. */
export function compileMidiOutput(track: Track): CompiledMidiOutput | null {
  if (track.midiPortId === null || track.midiChannel === null) return null;
  return {
    endpointId: track.midiPortId,
    channel: track.midiChannel,
    bank: track.midiBank,
    program: track.midiProgram,
    ccLanes: track.ccLanes.map(compileCcLane),
  };
}

/** Leaves out empty lanes, and keys that are not a controller number. */
export function compilePatternCcLanes(
  pointsByController: Record<string, CcLane['points']>,
): CompiledCcLane[] {
  return CONTROLLERS.flatMap((cc) => {
    const points = pointsByController[cc];
    return points?.length ? compileCcLane({ cc, points }) : [];
  });
}
