import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PianoRollPanel } from '@/features/piano-roll/components/PianoRollPanel';
import { selectHasNoteSelection } from '@/features/piano-roll/selectors';
import { Scene, SceneContainer } from '@/navigation/Scene';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, gridSizes, sizes, spacing } from '@polyrow/theme';
import { IconButton, useLayoutClass } from '@polyrow/ui';

import { TrackerGrid } from '../components/grid/TrackerGrid';
import { DockedPanel } from '../components/panel/DockedPanel';
import { FloatingSelectionBar } from '../components/panel/FloatingSelectionBar';
import { KeypadPanel } from '../components/panel/KeypadPanel';
import { ModeSwitch } from '../components/panel/ModeSwitch';
import { TrackerSheets } from '../components/sheets/TrackerSheets';
import { useFollowedPattern } from '../hooks/useFollowedPattern';
import { useTrackKeyRange } from '../hooks/useTrackKeyRange';
import { useTrackerShortcuts } from '../hooks/useTrackerShortcuts';
import { selectIsRollOpen } from '../selectors';
import { sheetOpened } from '../tracker-slice';

const SIDE_KEYPAD_WIDTH = 360;

/** A component of its own, so that selecting a track does not render the whole screen. */
function KeyRangeEffect() {
  useTrackKeyRange();
  return null;
}

interface GridWithKeypadProps {
  isShort: boolean;
  onOpenTrackSettings: () => void;
}

function GridWithKeypad({ isShort, onOpenTrackSettings }: GridWithKeypadProps) {
  const dispatch = useAppDispatch();
  return (
    <View style={[styles.fill, isShort && styles.sideBySide]}>
      <View style={styles.fill}>
        <TrackerGrid isWide={false} onOpenTrackSettings={onOpenTrackSettings} />
        <IconButton
          icon="color-wand-outline"
          label="Edit tools"
          variant="filled"
          iconSize={sizes.iconSmall}
          backgroundColor={colors.surfaceSelected}
          onPress={() => dispatch(sheetOpened('tools'))}
          style={styles.toolsButton}
        />
      </View>
      <KeypadPanel isTall={isShort} style={isShort ? styles.sideKeypad : styles.bottomKeypad} />
    </View>
  );
}

export default function TrackerScreen() {
  const navigation = useNavigation();
  const layoutClass = useLayoutClass();
  const isRollOpen = useAppSelector(selectIsRollOpen);
  const hasNoteSelection = useAppSelector(selectHasNoteSelection);
  const isWide = layoutClass === 'wide';
  const isShort = layoutClass === 'short';
  const openTrackSettings = () => navigation.navigate('TrackSettings');
  useFollowedPattern();
  useTrackerShortcuts({
    isVisible: useIsScreenVisible(),
    isGridActive: !isRollOpen || (isWide && !hasNoteSelection),
    onOpenTrackSettings: openTrackSettings,
  });

  function renderEditor() {
    if (isWide) {
      return (
        <>
          <View style={styles.fill}>
            <TrackerGrid isWide onOpenTrackSettings={openTrackSettings} />
            <FloatingSelectionBar />
          </View>
          <DockedPanel />
        </>
      );
    }
    return (
      <SceneContainer>
        <Scene selectIsShown={(state) => !selectIsRollOpen(state)}>
          <GridWithKeypad isShort={isShort} onOpenTrackSettings={openTrackSettings} />
        </Scene>
        <Scene selectIsShown={selectIsRollOpen}>
          <PianoRollPanel modeSwitch={<ModeSwitch />} isDocked={false} />
        </Scene>
      </SceneContainer>
    );
  }

  return (
    <View style={styles.fill}>
      {renderEditor()}
      <TrackerSheets />
      <KeyRangeEffect />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  // The grid keeps a neighbour at its right edge, so the button covers no field of the cursor.
  toolsButton: { position: 'absolute', right: 3, bottom: spacing.xxs },
  bottomKeypad: { height: gridSizes.keypadHeight, borderTopWidth: 1 },
  sideKeypad: { width: SIDE_KEYPAD_WIDTH, borderLeftWidth: 1 },
});
