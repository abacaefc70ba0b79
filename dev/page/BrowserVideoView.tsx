import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { VideoViewProps } from '@polyrow/contracts';

import { readFile } from '../storage/file-helpers';

export function BrowserVideoView({ path }: VideoViewProps) {
  const { fileStorage } = useServices();
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    const loading = readFile(fileStorage, path).then((bytes) =>
      URL.createObjectURL(new Blob([bytes])),
    );
    void loading.then(setUrl);
    return () => void loading.then(URL.revokeObjectURL);
  }, [fileStorage, path]);

  return (
    <video src={url} autoPlay controls playsInline style={{ width: '100%', height: '100%' }} />
  );
}
