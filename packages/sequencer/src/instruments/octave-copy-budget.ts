import { countDecodedBytes, LIMITS, type Sample } from '@polyrow/project';

/** The longest range that KeyMap.cpp copies. */
const MAX_COPIED_FRAMES = 2 ** 20;
/** OctaveCopies.cpp pads each range by less than this. */
const PADDING_FRAMES = 2 ** 15;
const COPY_BYTES_PER_DECODED_BYTE = 2;

/**
 * The samples whose octave copies fit into the memory that the decoded audio leaves, in project
 * order. The others are transposed from their own frames, which costs more processor time.
 */
export function selectCopyableSampleIds(samples: readonly Sample[]): Set<string> {
  const sampleIds = new Set<string>();
  let freeBytes = LIMITS.decodedAudioBytes - countDecodedBytes(samples);
  for (const { id, frames, channels } of samples) {
    const copiedRange = { frames: Math.min(frames, MAX_COPIED_FRAMES) + PADDING_FRAMES, channels };
    const copyBytes = COPY_BYTES_PER_DECODED_BYTE * countDecodedBytes([copiedRange]);
    if (copyBytes > freeBytes) continue;
    freeBytes -= copyBytes;
    sampleIds.add(id);
  }
  return sampleIds;
}
