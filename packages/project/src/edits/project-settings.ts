import { LIMITS, type Project } from '../model';
import { clampValue } from '../parameters';

export function setBpm(project: Project, bpm: number): void {
  project.bpm = clampValue(bpm, LIMITS.minBpm, LIMITS.maxBpm);
}

export function setSwingPct(project: Project, swingPct: number): void {
  project.swingPct = clampValue(Math.round(swingPct), 0, LIMITS.maxSwingPct);
}

export function renameProject(project: Project, name: string): void {
  project.name = name;
}

/** With a seed, chance and random picks fall the same way on every play and export. */
export function setLockedRandomSeed(project: Project, seed: number | null): void {
  project.lockedRandomSeed = seed;
}
