import { CrateButton } from '@/features/crate/components/CrateButton';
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
      detail="Load one sound to play it across the keys or slice it, or several to make a kit."
      action={{
        label: 'Load files',
        icon: 'document-outline',
        onPress: () => void dispatch(loadFilesIntoTrack(trackId)),
      }}
    >
      <LabelButton
        label="Load a folder"
        icon="folder-open-outline"
        variant="secondary"
        onPress={() => void dispatch(loadDirectoryIntoTrack(trackId))}
      />
      <CrateButton trackId={trackId} />
    </EmptyView>
  );
}
