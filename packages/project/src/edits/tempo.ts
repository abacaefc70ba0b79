import { LIMITS, type Project } from '../model';
import { clampValue } from '../parameters';

export function setBpm(project: Project, bpm: number): void {
  project.bpm = clampValue(bpm, LIMITS.minBpm, LIMITS.maxBpm);
}

export function setSwingPct(project: Project, swingPct: number): void {
  project.swingPct = clampValue(Math.round(swingPct), 0, LIMITS.maxSwingPct);
}
