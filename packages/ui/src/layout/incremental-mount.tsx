import { useEffect, useState, type ReactNode } from 'react';

export interface IncrementalMountProps {
  /** Keyed elements, in the order in which they mount. */
  children: readonly ReactNode[];
  /** The number of children in each commit after the first. */
  batchSize: number;
  /** The number of children in the first commit. */
  initialCount?: number;
}

/** Mounts a long row of children in batches, between which touches and frames are handled. */
export function IncrementalMount({ children, batchSize, initialCount }: IncrementalMountProps) {
  const [mountedCount, setMountedCount] = useState(initialCount ?? batchSize);
  const isComplete = mountedCount >= children.length;
  useEffect(() => {
    // Not a transition: during playback, time slices would spread one batch over many frames.
    // eslint-disable-next-line react-hooks/set-state-in-effect -- each commit starts the next batch.
    if (!isComplete) setMountedCount(mountedCount + batchSize);
  }, [isComplete, mountedCount, batchSize]);
  return children.slice(0, mountedCount);
}
