import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { measureProjectBytes } from '../storage/project-directories';

/** Null until the size is known, and when it cannot be read. */
export function useProjectByteCount(projectId: string): number | null {
  const { fileStorage } = useServices();
  const [byteCount, setByteCount] = useState<number | null>(null);

  useEffect(() => {
    measureProjectBytes(fileStorage, projectId).then(setByteCount, () => setByteCount(null));
  }, [fileStorage, projectId]);

  return byteCount;
}
