import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { PianoRollPanel } from '@/features/piano-roll/components/PianoRollPanel';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clampValue, formatCount, formatListNumber } from '@polyrow/project';
import { colors, getTrackColor, sizes, spacing } from '@polyrow/theme';
import { AppText, IconButton, NumberBadge, SegmentedControl } from '@polyrow/ui';

import {
  selectCurrentTrackIndex,
  selectCurrentTrackLength,
  selectIsPanelCollapsed,
  selectPanelMode,
} from '../../selectors';
import { macrosOpened, panelToggled, rollVisibilityChanged } from '../../tracker-slice';
import { EditToolsButton } from './EditToolsButton';
import { EntryControls } from './EntryControls';
import { NoteKeypad } from './NoteKeypad';
import { StepInspector } from './StepInspector';

const MODES = [
  { value: 'keys', label: 'Keys' },
  { value: 'roll', label: 'Piano roll' },
  { value: 'macros', label: 'Macros' },
] as const;
const HEADER_HEIGHT = 48;
const HEIGHT_SHARE = 0.32;
const MIN_HEIGHT = 264;
const MAX_HEIGHT = 344;
const NARROW_INSPECTOR_WIDTH = 320;
const REGULAR_MIN_WINDOW_WIDTH = 1100;

function DockModeSwitch() {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectPanelMode);
  const isCollapsed = useAppSelector(selectIsPanelCollapsed);
  return (
    <View style={styles.modeSwitch}>
      <SegmentedControl
        label="Panel"
        options={MODES}
        value={mode}
        onChange={(value) =>
          dispatch(value === 'macros' ? macrosOpened() : rollVisibilityChanged(value === 'roll'))
        }
      />
      <IconButton
        icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
        label={isCollapsed ? 'Show panel' : 'Hide panel'}
        color={colors.foregroundMuted}
        onPress={() => dispatch(panelToggled())}
      />
    </View>
  );
}

function DockHeader() {
  const track = useAppSelector(selectCurrentTrack);
  const trackIndex = useAppSelector(selectCurrentTrackIndex);
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name);
  const length = formatCount(useAppSelector(selectCurrentTrackLength), 'row');
  return (
    <View style={styles.header}>
      <NumberBadge text={formatListNumber(trackIndex)} color={getTrackColor(track.colorIndex)} />
      <AppText variant="bodyStrong" isDense style={styles.name}>
        {track.name}
      </AppText>
      <AppText variant="caption" tone="muted" isDense style={styles.detail}>
        {instrumentName ? `${instrumentName} · ${length}` : length}
      </AppText>
      <DockModeSwitch />
    </View>
  );
}

function DockedKeys() {
  return (
    <View style={styles.keys}>
      <View style={styles.toolbar}>
        <View style={styles.entryControls}>
          <EntryControls />
        </View>
        <EditToolsButton />
      </View>
      <NoteKeypad />
    </View>
  );
}

function DockedMacros() {
  return (
    <ScrollView contentContainerStyle={styles.macros}>
      <MacroKnobs />
    </ScrollView>
  );
}

/** The tablet's keys, piano roll or macros under the grid, with the step inspector beside them. */
export function DockedPanel() {
  const { width, height } = useWindowDimensions();
  const mode = useAppSelector(selectPanelMode);
  const isCollapsed = useAppSelector(selectIsPanelCollapsed);
  if (isCollapsed) {
    return (
      <View style={styles.dock}>
        <View style={styles.editor}>
          <DockHeader />
        </View>
      </View>
    );
  }
  const isRegular = width >= REGULAR_MIN_WINDOW_WIDTH;
  return (
    <View
      style={[styles.dock, { height: clampValue(height * HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT) }]}
    >
      <View style={styles.editor}>
        {mode === 'roll' ? (
          <PianoRollPanel modeSwitch={<DockModeSwitch />} isDocked />
        ) : (
          <DockHeader />
        )}
        {mode === 'keys' && <DockedKeys />}
        {mode === 'macros' && <DockedMacros />}
      </View>
      <StepInspector style={{ width: isRegular ? sizes.inspector : NARROW_INSPECTOR_WIDTH }} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outlineStrong,
  },
  editor: { flex: 1 },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1 },
  detail: { flex: 1 },
  modeSwitch: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  keys: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  macros: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  entryControls: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
