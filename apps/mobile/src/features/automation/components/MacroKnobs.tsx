import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  findParameterTarget,
  formatParameterValue,
  getMacro,
  getMacroParameterPath,
  mapMacroToTarget,
} from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

import { MacroSheet } from './MacroSheet';

// An unassigned macro takes the space of a knob.
const KNOB_TEXT_HEIGHT = 33;
const RING_INSET = 6;

interface MacroKnobsProps {
  columnCount?: number;
  knobSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The selected track's eight macros. */
export function MacroKnobs({ columnCount, knobSize = 50, style }: MacroKnobsProps) {
  const macroCount = useAppSelector((state) => selectCurrentTrack(state).macros.length);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <>
      <KnobGrid columnCount={columnCount} style={style}>
        {Array.from({ length: macroCount }, (_, index) => (
          <MacroKnob
            key={index}
            macroIndex={index}
            size={knobSize}
            onAssign={() => setEditedIndex(index)}
          />
        ))}
      </KnobGrid>
      <MacroSheet macroIndex={editedIndex} onMacroIndexChange={setEditedIndex} />
    </>
  );
}

interface MacroKnobProps {
  macroIndex: number;
  size: number;
  onAssign: () => void;
}

function MacroKnob({ macroIndex, size, onAssign }: MacroKnobProps) {
  const track = useAppSelector(selectCurrentTrack);
  const macro = getMacro(track, macroIndex);
  const valueText = useAppSelector((state) => {
    const definition = findParameterTarget(
      selectProject(state),
      track,
      macro.targetParam,
    )?.definition;
    return (
      definition &&
      formatParameterValue(definition, mapMacroToTarget(macro, definition, macro.value))
    );
  });

  if (valueText !== undefined) {
    return (
      <ParameterKnob
        trackId={track.id}
        path={getMacroParameterPath(macroIndex)}
        valueText={valueText}
        size={size}
        color={getTrackColor(track.colorIndex)}
      />
    );
  }
  return (
    <PressableBase
      role="button"
      aria-label={`Assign ${macro.name}`}
      onPress={onAssign}
      style={[styles.unassigned, { minHeight: size + KNOB_TEXT_HEIGHT }]}
    >
      <View style={[styles.ring, { width: size - RING_INSET, height: size - RING_INSET }]}>
        <Icon name="add" color={colors.foregroundSubtle} />
      </View>
      <AppText variant="captionMedium" tone="subtle" isDense>
        {macro.name}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  unassigned: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
  },
});
