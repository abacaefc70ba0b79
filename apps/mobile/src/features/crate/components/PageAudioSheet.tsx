import { getUrlFileName, getUrlHost } from '@/services/audio-links';
import { colors } from '@polyrow/theme';
import { ListCard, ListItem, ModalSheet, type SheetProps } from '@polyrow/ui';

interface PageAudioSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  urls: readonly string[];
  collectedUrls: readonly string[];
  onCollect: (url: string) => void;
}

export function PageAudioSheet({
  urls,
  collectedUrls,
  onCollect,
  ...sheetProps
}: PageAudioSheetProps) {
  return (
    <ModalSheet {...sheetProps} title="Audio on this page">
      <ListCard>
        {urls.map((url) => {
          const isCollected = collectedUrls.includes(url);
          return (
            <ListItem
              key={url}
              title={getUrlFileName(url)}
              subtitle={isCollected ? 'In the Crate' : getUrlHost(url)}
              icon={isCollected ? 'checkmark-circle' : 'download-outline'}
              iconColor={isCollected ? colors.success : colors.primaryText}
              onPress={isCollected ? undefined : () => onCollect(url)}
            />
          );
        })}
      </ListCard>
    </ModalSheet>
  );
}
