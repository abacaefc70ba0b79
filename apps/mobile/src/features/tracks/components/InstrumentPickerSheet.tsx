import { useState, type ReactNode } from 'react';

import { selectInstruments } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatListNumber, LIMITS } from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { AppText, IconButton, ListCard, ListItem, ModalSheet, type SheetProps } from '@polyrow/ui';

import { describeInstrument } from '../describe-instrument';
import { InstrumentActionsSheet } from './InstrumentActionsSheet';

interface InstrumentPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  selectedInstrumentId: string | null;
  /** For a step: offers the track's instrument, as null, and leaves plug-ins out. */
  isForStep?: boolean;
  /** Runs after onClose. */
  onSelect: (instrumentId: string | null) => void;
  /** Shown above the list. */
  children?: ReactNode;
}

export function InstrumentPickerSheet({
  isOpen,
  onClose,
  selectedInstrumentId,
  isForStep = false,
  onSelect,
  children,
}: InstrumentPickerSheetProps) {
  const instruments = useAppSelector((state) => (isOpen ? selectInstruments(state) : null));
  const [menu, setMenu] = useState<{ isOpen: boolean; instrumentId: string | null }>({
    isOpen: false,
    instrumentId: null,
  });
  if (instruments === null) return null;

  function selectInstrument(instrumentId: string | null) {
    onClose();
    onSelect(instrumentId);
  }

  return (
    <>
      <ModalSheet
        isOpen
        onClose={onClose}
        title="Instruments"
        detail={`${instruments.length} of ${LIMITS.instrumentCount}`}
      >
        {children}
        <ListCard>
          {isForStep && (
            <ListItem
              title="The track's instrument"
              icon="return-down-forward-outline"
              isChecked={selectedInstrumentId === null}
              onPress={() => selectInstrument(null)}
            />
          )}
          {instruments.map((instrument, index) =>
            isForStep && instrument.type === 'plugin' ? null : (
              <ListItem
                key={instrument.id}
                title={instrument.name}
                subtitle={describeInstrument(instrument)}
                leading={
                  <AppText variant="transport" color={colors.fieldInstrument} isDense>
                    {formatListNumber(index)}
                  </AppText>
                }
                isChecked={instrument.id === selectedInstrumentId}
                onPress={() => selectInstrument(instrument.id)}
                trailing={
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Edit ${instrument.name}`}
                    onPress={() => setMenu({ isOpen: true, instrumentId: instrument.id })}
                  />
                }
              />
            ),
          )}
        </ListCard>
      </ModalSheet>
      <InstrumentActionsSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </>
  );
}
