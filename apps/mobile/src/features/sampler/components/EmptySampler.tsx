import { CrateButton } from '@/features/crate/components/CrateButton';
import { FactoryKitButton } from '@/features/factory-sounds/components/FactoryKitButton';
import { loadDirectoryIntoTrack, loadFilesIntoTrack } from '@/features/samples/import-commands';
import { useAppDispatch } from '@/store/hooks';
import { EmptyView, LabelButton } from '@polyrow/ui';

interface EmptySamplerProps {
  trackId: string;
  color: string;
}

export function EmptySampler({ trackId, color }: EmptySamplerProps) {
  const dispatch = useAppDispatch();
  return (
    <EmptyView
      icon="pulse-outline"
      iconColor={color}
      title="No samples yet"
      detail="Start with a drum kit, or load a sound to play across the keys or slice."
    >
      <FactoryKitButton trackId={trackId} />
      <CrateButton trackId={trackId} />
      <LabelButton
        label="Load files"
        icon="document-outline"
        variant="secondary"
        onPress={() => void dispatch(loadFilesIntoTrack(trackId))}
      />
      <LabelButton
        label="Load a folder"
        icon="folder-open-outline"
        variant="secondary"
        onPress={() => void dispatch(loadDirectoryIntoTrack(trackId))}
      />
    </EmptyView>
  );
}
