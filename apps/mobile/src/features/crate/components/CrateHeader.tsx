import { useState } from 'react';

import { formatByteCount } from '@/features/library/format-labels';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { IconButton, OptionSheet, PageHeader } from '@polyrow/ui';

import { soundOrderChanged } from '../crate-slice';
import { SOUND_ORDERS } from '../list-sounds';
import { selectAllSounds, selectCrateSounds } from '../selectors';

interface CrateHeaderProps {
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function CrateHeader({ isSearching, onToggleSearch }: CrateHeaderProps) {
  const dispatch = useAppDispatch();
  const sounds = useAppSelector(selectCrateSounds);
  const listedCount = useAppSelector((state) => selectAllSounds(state).length);
  const order = useAppSelector((state) => state.crate.order);
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  const byteCount = sounds.reduce((total, sound) => total + sound.byteCount, 0);
  const summary = `${formatCount(sounds.length, 'sound')} · ${formatByteCount(byteCount)}`;
  return (
    <>
      <PageHeader
        icon="file-tray-full-outline"
        title="Crate"
        subtitle={
          sounds.length === 0 ? `${formatCount(listedCount, 'sound')} to start with` : summary
        }
        actions={
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'End search' : 'Search'}
              variant="filled"
              onPress={onToggleSearch}
            />
            <IconButton
              icon="swap-vertical-outline"
              label="Sort sounds"
              variant="filled"
              onPress={() => setIsOrderSheetOpen(true)}
            />
          </>
        }
      />
      <OptionSheet
        isOpen={isOrderSheetOpen}
        onClose={() => setIsOrderSheetOpen(false)}
        title="Sort by"
        options={SOUND_ORDERS}
        value={order}
        onChange={(value) => dispatch(soundOrderChanged(value))}
      />
    </>
  );
}
