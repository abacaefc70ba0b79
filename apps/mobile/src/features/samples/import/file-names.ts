import { LIMITS } from '@polyrow/project';

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** The name without its extension. */
export function getSampleName(fileName: string): string {
  const stem = fileName.replace(/(?<=.)\.[^.]*$/, '').trim();
  return stem.slice(0, LIMITS.nameLength) || 'Sample';
}

/** "Tom 2" comes before "Tom 10", and "Kick" before "Kick 808". */
export function sortByNaturalName<File extends { name: string }>(files: readonly File[]): File[] {
  return [...files].sort(
    (first, second) =>
      naturalCollator.compare(getSampleName(first.name), getSampleName(second.name)) ||
      naturalCollator.compare(first.name, second.name),
  );
}
