import { useState } from 'react';

import { SoundPickerSheet } from '@/features/crate/components/SoundPickerSheet';
import { loadSoundIntoZone } from '@/features/crate/track-commands';
import { loadFileIntoZone } from '@/features/samples/import-commands';
import { useAppDispatch } from '@/store/hooks';
import type { ZoneAddress } from '@polyrow/project';
import { ActionListSheet, LabelButton, type SheetAction } from '@polyrow/ui';

interface ReplaceSampleButtonProps {
  address: ZoneAddress;
  sampleName: string;
}

export function ReplaceSampleButton({ address, sampleName }: ReplaceSampleButtonProps) {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'source' | 'crate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions: SheetAction[] = [
    {
      label: 'Choose from the Crate',
      icon: 'file-tray-full-outline',
      onPress: () => setOpenSheet('crate'),
    },
    {
      label: 'Load a file',
      icon: 'document-outline',
      onPress: () => void dispatch(loadFileIntoZone(address)),
    },
  ];
  return (
    <>
      <LabelButton label="Replace" variant="secondary" onPress={() => setOpenSheet('source')} />
      <ActionListSheet
        isOpen={openSheet === 'source'}
        onClose={closeSheet}
        title="Replace"
        detail={sampleName}
        actions={actions}
      />
      <SoundPickerSheet
        isOpen={openSheet === 'crate'}
        onClose={closeSheet}
        onChoose={([sound]) => void dispatch(loadSoundIntoZone(address, sound))}
      />
    </>
  );
}
