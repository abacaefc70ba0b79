import { useState } from 'react';

import { selectProject } from '@/features/project/selectors';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { getTrackColor } from '@polyrow/theme';
import { ActionListSheet, PageHeader, type PageHeaderProps, type SheetAction } from '@polyrow/ui';

import { getInstrumentNumber } from '../describe-instrument';
import { TrackInstrumentSheet } from './TrackInstrumentSheet';
import { TrackListSheet } from './TrackListSheet';

interface InstrumentHeaderProps extends Pick<PageHeaderProps, 'subtitle' | 'actions'> {
  /** The editor's own entries, such as its presets, at the top of the title's menu. */
  menuActions?: readonly SheetAction[];
}

/** The page header of the selected track's instrument. */
export function InstrumentHeader({ menuActions = [], ...headerProps }: InstrumentHeaderProps) {
  const track = useAppSelector(selectCurrentTrack);
  const name = useAppSelector((state) => selectCurrentInstrument(state)?.name ?? track.name);
  const number = useAppSelector((state) =>
    track.instrumentId === null
      ? '–'
      : getInstrumentNumber(selectProject(state), track.instrumentId),
  );
  const [openSheet, setOpenSheet] = useState<'menu' | 'instruments' | 'tracks' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions: SheetAction[] = [
    ...menuActions,
    {
      label: 'Instruments',
      detail: 'Choose, add or rename',
      icon: 'pulse-outline',
      onPress: () => setOpenSheet('instruments'),
    },
    {
      label: 'Another track',
      icon: 'swap-horizontal-outline',
      onPress: () => setOpenSheet('tracks'),
    },
  ];
  return (
    <>
      <PageHeader
        {...headerProps}
        title={name}
        titleAccessibilityLabel={`Instrument: ${name}`}
        badge={{ text: number, color: getTrackColor(track.colorIndex) }}
        onTitlePress={() => setOpenSheet('menu')}
      />
      <ActionListSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        detail={`On ${track.name}`}
        actions={actions}
      />
      <TrackInstrumentSheet isOpen={openSheet === 'instruments'} onClose={closeSheet} />
      <TrackListSheet isOpen={openSheet === 'tracks'} onClose={closeSheet} />
    </>
  );
}
