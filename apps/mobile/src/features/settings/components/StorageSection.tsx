import { useEffect, useState } from 'react';

import { formatByteCount } from '@/features/library/format-labels';
import { selectLibraryEntries } from '@/features/library/selectors';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { ListItem } from '@polyrow/ui';

import { SettingsSection } from './SettingsSection';

export function StorageSection() {
  const { fileStorage } = useServices();
  const projectCount = useAppSelector((state) => selectLibraryEntries(state).length);
  const [freeSpaceText, setFreeSpaceText] = useState('');

  useEffect(() => {
    fileStorage.getAvailableBytes().then(
      (byteCount) => setFreeSpaceText(formatByteCount(byteCount)),
      () => setFreeSpaceText('Unknown'),
    );
  }, [fileStorage]);

  return (
    <SettingsSection
      title="Storage"
      footnote="Projects save as you go and stay on this device. To back one up or move it, share it as a .trackproj file."
    >
      <ListItem icon="albums-outline" title="Projects" valueText={String(projectCount)} />
      <ListItem icon="server-outline" title="Free space" valueText={freeSpaceText} />
    </SettingsSection>
  );
}
