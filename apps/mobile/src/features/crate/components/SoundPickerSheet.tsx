import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FactoryKit } from '@/features/factory-sounds/factory-catalog';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { LabelButton, ModalSheet, SearchField, useLayoutClass, type SheetProps } from '@polyrow/ui';

import { useSoundPreview } from '../hooks/useSoundPreview';
import { listSounds, type SoundFilter } from '../list-sounds';
import { selectAllSounds, selectSoundUses } from '../selectors';
import type { Sound } from '../sound';
import { FilterChips } from './FilterChips';
import { KitStrip } from './KitStrip';
import { NoMatchesView } from './NoMatchesView';
import { SoundRow } from './SoundRow';

/** A virtualized list cannot lie inside the sheet's scroll view, so rows are added by the page. */
const PAGE_SIZE = 30;
const WINDOW_HEIGHT_SHARE = 0.44;

export interface SoundPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  isMultiple?: boolean;
  /** Runs after onClose, with the sounds in the order chosen. */
  onChoose: (sounds: [Sound, ...Sound[]]) => void;
  /** Also offers the factory's kits. Runs after onClose. */
  onChooseKit?: (kit: FactoryKit) => void;
}

/** Chooses among the sounds of the Crate. A tap plays a sound and selects it. */
export function SoundPickerSheet({ isOpen, ...props }: SoundPickerSheetProps) {
  return isOpen && <OpenSoundPickerSheet {...props} />;
}

type OpenSheetProps = Omit<SoundPickerSheetProps, 'isOpen'>;

function OpenSoundPickerSheet({ onChoose, ...props }: OpenSheetProps) {
  const { isMultiple, onClose } = props;
  const isShort = useLayoutClass() === 'short';
  const [chosenSounds, setChosenSounds] = useState<Sound[]>([]);

  function confirmChoice() {
    const [first, ...others] = chosenSounds;
    if (first === undefined) return;
    onClose();
    onChoose([first, ...others]);
  }

  const confirmButton = (
    <LabelButton
      label={
        chosenSounds.length === 0
          ? 'Tap a sound to hear it'
          : `Use ${formatCount(chosenSounds.length, 'sound')}`
      }
      size="large"
      isDisabled={chosenSounds.length === 0}
      onPress={confirmChoice}
    />
  );

  return (
    <ModalSheet
      isOpen
      onClose={onClose}
      title={isMultiple ? 'Choose sounds' : 'Choose a sound'}
      detail={isMultiple ? 'Several make a kit' : undefined}
      footer={!isShort && confirmButton}
    >
      <SoundPicker
        {...props}
        chosenSounds={chosenSounds}
        onChosenSoundsChange={setChosenSounds}
        searchTrailing={isShort && confirmButton}
      />
    </ModalSheet>
  );
}

interface SoundPickerProps extends Omit<OpenSheetProps, 'onChoose'> {
  chosenSounds: Sound[];
  onChosenSoundsChange: (sounds: Sound[]) => void;
  searchTrailing: ReactNode;
}

function SoundPicker(props: SoundPickerProps) {
  const { isMultiple = false, chosenSounds, searchTrailing } = props;
  const { onChosenSoundsChange, onChooseKit, onClose } = props;
  const sounds = useAppSelector(selectAllSounds);
  const uses = useAppSelector(selectSoundUses);
  const order = useAppSelector((state) => state.crate.order);
  const { height } = useWindowDimensions();
  const { playSound, pauseSound } = useSoundPreview();
  const [filter, setFilter] = useState<SoundFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const matches = listSounds(sounds, uses, { searchText, filter, order });
  const isChosen = (sound: Sound) => chosenSounds.some(({ id }) => id === sound.id);

  function toggleSound(sound: Sound) {
    if (isMultiple && isChosen(sound)) {
      onChosenSoundsChange(chosenSounds.filter(({ id }) => id !== sound.id));
      pauseSound();
    } else {
      onChosenSoundsChange(isMultiple ? [...chosenSounds, sound] : [sound]);
      playSound(sound);
    }
  }

  return (
    <>
      <View style={styles.topRow}>
        <SearchField
          label="Search sounds"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        {searchTrailing}
      </View>
      <FilterChips value={filter} onChange={setFilter} />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ height: height * WINDOW_HEIGHT_SHARE }}
        contentContainerStyle={styles.list}
      >
        {onChooseKit && searchText === '' && (filter === 'all' || filter === 'factory') && (
          <KitStrip
            onPress={(kit) => {
              onClose();
              onChooseKit(kit);
            }}
          />
        )}
        {matches.slice(0, rowCount).map((sound) => (
          <SoundRow
            key={sound.id}
            sound={sound}
            role={isMultiple ? 'checkbox' : 'radio'}
            isChecked={isChosen(sound)}
            onPress={toggleSound}
          />
        ))}
        {matches.length === 0 && <NoMatchesView searchText={searchText} filter={filter} />}
        {matches.length > rowCount && (
          <LabelButton
            label="Show more"
            variant="secondary"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.xxs },
});
