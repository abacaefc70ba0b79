import { MAX_GRAIN_OVERLAP } from '@polyrow/project';

export const CLOUD_SECONDS = 1.5;
const SPRAY_INTERVAL_RANGE = 0.9;

export interface CloudSettings {
  position: number;
  sizeMs: number;
  densityHz: number;
  spray: number;
  spread: number;
}

export interface CloudGrain {
  centreSeconds: number;
  position: number;
  pan: number;
}

export function computeGrainRateHz({ sizeMs, densityHz }: CloudSettings): number {
  return Math.min(densityHz, (1000 * MAX_GRAIN_OVERLAP) / sizeMs);
}

/** From -1 to 1. Unlike a random draw it is the same in every render, so the picture holds still. */
function computeScatter(index: number, irrationalStep: number): number {
  return 2 * ((0.5 + index * index * irrationalStep) % 1) - 1;
}

/** The first grains of a note, scheduled by the rules of the native GrainVoice. */
export function listCloudGrains(settings: CloudSettings): CloudGrain[] {
  const { position, spray, spread } = settings;
  const intervalSeconds = 1 / computeGrainRateHz(settings);
  const grains: CloudGrain[] = [];
  for (let centreSeconds = 0; centreSeconds <= CLOUD_SECONDS;) {
    const index = grains.length;
    const sprayedPosition = position + (spray * computeScatter(index, Math.SQRT2)) / 2;
    grains.push({
      centreSeconds,
      position: 1 - Math.abs(1 - Math.abs(sprayedPosition)),
      pan: spread * computeScatter(index, Math.E),
    });
    centreSeconds +=
      intervalSeconds * (1 + SPRAY_INTERVAL_RANGE * spray * computeScatter(index, Math.PI));
  }
  return grains;
}
