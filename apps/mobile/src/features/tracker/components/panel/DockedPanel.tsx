import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { PianoRollPanel } from '@/features/piano-roll/components/PianoRollPanel';
import { Scene, SceneContainer } from '@/navigation/Scene';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clampValue } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { IconButton, SegmentedControl } from '@polyrow/ui';

import { selectIsPanelCollapsed, selectPanelMode } from '../../selectors';
import { macrosOpened, panelToggled, rollVisibilityChanged } from '../../tracker-slice';
import { EditToolsButton } from './EditToolsButton';
import { EditorHeader } from './EditorHeader';
import { EntryControls } from './EntryControls';
import { NoteKeypad } from './NoteKeypad';
import { StepInspector } from './StepInspector';

const MODES = [
  { value: 'keys', label: 'Keys' },
  { value: 'roll', label: 'Piano roll' },
  { value: 'macros', label: 'Macros' },
] as const;
const HEIGHT_SHARE = 0.34;
const MIN_HEIGHT = 304;
const MAX_HEIGHT = 440;
const MACRO_KNOB_SIZE = 72;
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

function DockedMacros({ isSingleRow }: { isSingleRow: boolean }) {
  return (
    <ScrollView contentContainerStyle={styles.macros}>
      <MacroKnobs
        columnCount={isSingleRow ? 8 : 4}
        knobSize={MACRO_KNOB_SIZE}
        style={styles.knobs}
      />
    </ScrollView>
  );
}

/** The tablet's keys, piano roll or macros under the grid, with the step inspector beside them. */
export function DockedPanel() {
  const { width, height } = useWindowDimensions();
  const isCollapsed = useAppSelector(selectIsPanelCollapsed);
  if (isCollapsed) {
    return (
      <View style={styles.dock}>
        <View style={styles.editor}>
          <EditorHeader actions={<DockModeSwitch />} />
        </View>
      </View>
    );
  }
  const isRegular = width >= REGULAR_MIN_WINDOW_WIDTH;
  return (
    <View
      style={[styles.dock, { height: clampValue(height * HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT) }]}
    >
      <SceneContainer>
        <Scene selectIsShown={(state) => selectPanelMode(state) === 'keys'}>
          <EditorHeader actions={<DockModeSwitch />} />
          <DockedKeys />
        </Scene>
        <Scene selectIsShown={(state) => selectPanelMode(state) === 'roll'}>
          <PianoRollPanel modeSwitch={<DockModeSwitch />} isDocked />
        </Scene>
        <Scene selectIsShown={(state) => selectPanelMode(state) === 'macros'}>
          <EditorHeader actions={<DockModeSwitch />} />
          <DockedMacros isSingleRow={isRegular} />
        </Scene>
      </SceneContainer>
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

  modeSwitch: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  keys: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  macros: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  knobs: { flexGrow: 1, backgroundColor: colors.surfaceMedium },
  entryControls: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
