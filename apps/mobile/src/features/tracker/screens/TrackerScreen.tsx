import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { colors, gridSizes, sizes, spacing } from '@polyrow/theme';
import { IconButton, useLayoutClass } from '@polyrow/ui';

import { TrackerGrid } from '../components/grid/TrackerGrid';
import { DockedPanel } from '../components/panel/DockedPanel';
import { KeypadPanel } from '../components/panel/KeypadPanel';
import { TrackerSheets } from '../components/sheets/TrackerSheets';
import { useFollowedPattern } from '../hooks/useFollowedPattern';
import { useTrackerShortcuts } from '../hooks/useTrackerShortcuts';
import { sheetOpened } from '../tracker-slice';

const SIDE_KEYPAD_WIDTH = 360;

export default function TrackerScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const layoutClass = useLayoutClass();
  const isWide = layoutClass === 'wide';
  const isShort = layoutClass === 'short';
  const openTrackSettings = () => navigation.navigate('TrackSettings');
  useFollowedPattern();
  useTrackerShortcuts({
    isFocused: useIsFocused(),
    isGridShown: true,
    onOpenTrackSettings: openTrackSettings,
  });

  return (
    <View style={[styles.screen, isShort && styles.sideBySide]}>
      <View style={styles.grid}>
        <TrackerGrid isWide={isWide} onOpenTrackSettings={openTrackSettings} />
        {!isWide && (
          <IconButton
            icon="color-wand-outline"
            label="Edit tools"
            variant="filled"
            iconSize={sizes.iconSmall}
            backgroundColor={colors.surfaceSelected}
            onPress={() => dispatch(sheetOpened('tools'))}
            style={styles.toolsButton}
          />
        )}
      </View>
      {isWide ? (
        <DockedPanel />
      ) : (
        <KeypadPanel style={isShort ? styles.sideKeypad : styles.bottomKeypad} />
      )}
      <TrackerSheets />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  grid: { flex: 1 },
  // The grid keeps a narrow column at its right edge, so the button covers no field of the cursor.
  toolsButton: { position: 'absolute', right: 3, bottom: spacing.xxs },
  bottomKeypad: { height: gridSizes.keypadHeight, borderTopWidth: 1 },
  sideKeypad: { width: SIDE_KEYPAD_WIDTH, borderLeftWidth: 1 },
});
