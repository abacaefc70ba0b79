import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { IconButton, LabelButton, ScreenLayout, SearchField, useLayoutClass } from '@polyrow/ui';

import { useSoundPreview } from '../hooks/useSoundPreview';
import type { SoundSource } from '../hooks/useSoundSources';
import { listSounds, type SoundFilter } from '../list-sounds';
import { selectAllSounds, selectSoundUses } from '../selectors';
import type { Sound } from '../sound';
import { AddSoundBar } from './AddSoundBar';
import { CrateHeader } from './CrateHeader';
import { FilterChips } from './FilterChips';
import { FactoryKitLoader } from './FactoryKitLoader';
import { NoMatchesView } from './NoMatchesView';
import { SoundGrid } from './SoundGrid';
import { SoundMenu, type SoundSheetName } from './SoundMenu';
import { getPreviewProgress, SoundPlayer } from './SoundPlayer';

const INLINE_FIELD_WIDTH = 350;

interface SoundBrowserProps {
  sources: readonly SoundSource[];
  filter: SoundFilter;
  onFilterChange: (filter: SoundFilter) => void;
}

/** A component of its own, so that a tab switch does not render the sounds. */
function HiddenEffect({ onHidden }: { onHidden: () => void }) {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) onHidden();
  }, [isVisible, onHidden]);
  return null;
}

export function SoundBrowser({ sources, filter, onFilterChange }: SoundBrowserProps) {
  const sounds = useAppSelector(selectAllSounds);
  const uses = useAppSelector(selectSoundUses, dequal);
  const order = useAppSelector((state) => state.crate.order);
  const layoutClass = useLayoutClass();
  const isShort = layoutClass === 'short';
  const isInline = layoutClass !== 'compact';
  const preview = useSoundPreview();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<SoundSheetName | null>(null);
  const { playSound, pauseSound } = preview;
  const selectedSound = sounds.find(({ id }) => id === selectedId);
  const query = { searchText: searchText ?? '', filter, order };

  const hasSelection = selectedSound !== undefined;
  useEffect(() => {
    if (!hasSelection) pauseSound();
  }, [hasSelection, pauseSound]);

  function selectSound(sound: Sound) {
    setSelectedId(sound.id);
    playSound(sound);
  }

  function openMenu(sound: Sound) {
    selectSound(sound);
    pauseSound();
    setOpenSheet('menu');
  }

  const titleBar = (
    <CrateHeader
      isSearching={searchText !== null}
      onToggleSearch={() => setSearchText(searchText === null ? '' : null)}
    />
  );
  const controls = (
    <View style={styles.controls}>
      {isShort && titleBar}
      <View style={isInline ? styles.inlineBars : styles.stackedBars}>
        <View style={isInline ? styles.inlineField : styles.field}>
          {searchText === null ? (
            <AddSoundBar sources={sources} />
          ) : (
            <SearchField
              label="Search sounds"
              value={searchText}
              onChangeText={setSearchText}
              autoFocus
            />
          )}
        </View>
        <FilterChips value={filter} onChange={onFilterChange} inset={spacing.md} />
      </View>
      {filter === 'factory' && query.searchText === '' && <FactoryKitLoader />}
    </View>
  );

  return (
    <ScreenLayout isNested header={!isShort && titleBar}>
      <SoundGrid
        sounds={listSounds(sounds, uses, query)}
        uses={uses}
        selectedId={selectedSound?.id}
        progress={selectedSound ? getPreviewProgress(selectedSound, preview) : 1}
        header={controls}
        emptyView={<NoMatchesView searchText={query.searchText} filter={filter} />}
        onPress={selectSound}
        onLongPress={openMenu}
      />
      {selectedSound && (
        <>
          <SoundPlayer
            sound={selectedSound}
            preview={preview}
            actions={
              <>
                <IconButton
                  icon="ellipsis-horizontal"
                  label="Sound menu"
                  onPress={() => setOpenSheet('menu')}
                />
                <LabelButton label="Use in track" onPress={() => setOpenSheet('track')} />
              </>
            }
          />
          <SoundMenu sound={selectedSound} openSheet={openSheet} onOpenSheetChange={setOpenSheet} />
        </>
      )}
      <HiddenEffect onHidden={pauseSound} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingBottom: spacing.xs },
  stackedBars: { gap: spacing.xs },
  inlineBars: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  inlineField: { width: INLINE_FIELD_WIDTH, marginRight: spacing.xs },
  field: { paddingHorizontal: spacing.md },
});
