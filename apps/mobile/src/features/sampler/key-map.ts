import type { SamplerState } from '@polyrow/project';

/** The zone that note plays, or null for a silent key. */
export function findZoneIndexForNote(
  { keyMode, zones, slices }: SamplerState,
  note: number,
): number | null {
  const distances = zones.map((zone) => Math.abs(zone.note - note));
  if (keyMode === 'slices') {
    const sliceIndex = note - (zones[0]?.note ?? Infinity);
    return sliceIndex >= 0 && sliceIndex < Math.max(1, slices.length) ? 0 : null;
  }
  const index = distances.indexOf(keyMode === 'kit' ? 0 : Math.min(...distances));
  return index < 0 ? null : index;
}
