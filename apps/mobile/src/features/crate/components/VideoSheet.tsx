import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { PickedFile } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';
import { AppText, Card, ModalSheet, SheetButtons } from '@polyrow/ui';

const WINDOW_HEIGHT_SHARE = 0.34;

interface VideoSheetProps {
  video: PickedFile;
  onConfirm: () => void;
  onCancel: () => void;
}

export function VideoSheet({ video, onConfirm, onCancel }: VideoSheetProps) {
  const { VideoView } = useServices();
  const { height } = useWindowDimensions();
  return (
    <ModalSheet isOpen title="From a video" detail={video.name} onClose={onCancel}>
      <Card variant="inset" style={[styles.frame, { height: height * WINDOW_HEIGHT_SHARE }]}>
        <VideoView path={video.path} />
      </Card>
      <AppText variant="detail" tone="muted">
        Keeps only the sound, up to {LIMITS.importSeconds / 60} minutes. Trim it in the sampler.
      </AppText>
      <SheetButtons
        confirmLabel="Take the sound"
        confirmIcon="pulse-outline"
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
