import { StyleSheet } from 'react-native';

import { pickAndImportProject } from '@/features/archive/import-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LabelButton } from '@polyrow/ui';

import { openNewProject } from '../open-commands';
import { selectLibraryStatus, selectOpeningTarget } from '../selectors';

interface CreationButtonsProps {
  placement: 'header' | 'footer';
}

export function CreationButtons({ placement }: CreationButtonsProps) {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector((state) => selectLibraryStatus(state) === 'loading');
  const isCreating = useAppSelector((state) => selectOpeningTarget(state) === 'new');
  const isInFooter = placement === 'footer';
  const size = isInFooter ? 'large' : 'regular';

  return (
    <>
      <LabelButton
        label="Import"
        accessibilityLabel="Import project"
        icon="download-outline"
        variant="secondary"
        size={size}
        isDisabled={isLoading}
        onPress={() => dispatch(pickAndImportProject())}
        style={isInFooter && styles.importButton}
      />
      <LabelButton
        label="New project"
        icon="add"
        size={size}
        isDisabled={isLoading}
        isBusy={isCreating}
        onPress={() => dispatch(openNewProject())}
        style={isInFooter && styles.newButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  importButton: { flexGrow: 1 },
  newButton: { flexGrow: 5 },
});
