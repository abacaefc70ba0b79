import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MacroLearnRow } from '@/features/midi/components/MacroLearnRow';
import { RenameSheet } from '@/features/project/components/RenameSheet';
import { editProject } from '@/features/project/edit-project';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { ValueSlider } from '@/features/tracker/components/panel/ValueSlider';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  assignMacro,
  clearMacro,
  denormalizeParameterValue,
  findParameterTarget,
  formatParameterValue,
  getMacro,
  normalizeParameterValue,
  updateMacro,
  type ParameterDefinition,
} from '@polyrow/project';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, Card, FieldButton, LabelButton, ModalSheet } from '@polyrow/ui';

import { describeTargetOwner } from '../describe-target';
import { getValueStep } from '../lane-points';
import { MacroPicker } from './MacroPicker';
import { TargetPickerSheet } from './TargetPickerSheet';

const RANGE_ENDS = [
  { field: 'min', label: 'From' },
  { field: 'max', label: 'To' },
] as const;

interface MacroSheetProps {
  /** Null closes the sheet. */
  macroIndex: number | null;
  onMacroIndexChange: (macroIndex: number | null) => void;
}

export function MacroSheet({ macroIndex, onMacroIndexChange }: MacroSheetProps) {
  if (macroIndex === null) return null;
  return (
    <ModalSheet
      isOpen
      onClose={() => onMacroIndexChange(null)}
      title="Macros"
      detail={`Set by MAC${macroIndex + 1}`}
    >
      <MacroPicker macroIndex={macroIndex} onChange={onMacroIndexChange} />
      <MacroForm macroIndex={macroIndex} />
      <MacroLearnRow macroIndex={macroIndex} />
    </ModalSheet>
  );
}

function MacroForm({ macroIndex }: { macroIndex: number }) {
  const { applyEdit } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const track = useAppSelector(selectCurrentTrack);
  const [openSheet, setOpenSheet] = useState<'target' | 'name' | null>(null);
  const macro = getMacro(track, macroIndex);
  const target = findParameterTarget(project, track, macro.targetParam);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <View style={styles.row}>
        <FieldButton
          label={target ? describeTargetOwner(target) : 'Target'}
          valueText={target?.definition.label ?? 'Choose…'}
          onPress={() => setOpenSheet('target')}
          style={styles.fill}
        />
        <FieldButton
          label="Name"
          valueText={macro.name}
          icon="pencil-outline"
          onPress={() => setOpenSheet('name')}
          style={styles.fill}
        />
      </View>
      {target ? (
        <MacroRange macroIndex={macroIndex} definition={target.definition} />
      ) : (
        <AppText variant="paragraph" tone="muted" style={styles.hint}>
          A macro is one knob for any instrument, effect or mixer control, over a range that you
          set.
        </AppText>
      )}
      <TargetPickerSheet
        isOpen={openSheet === 'target'}
        onClose={closeSheet}
        title="Macro target"
        isOffered={({ owner }) => owner.kind !== 'macro'}
        onSelect={(path) =>
          applyEdit('Macro target', (draft) => assignMacro(draft, track.id, macroIndex, path))
        }
      />
      <RenameSheet
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
        title="Rename macro"
        name={macro.name}
        onRename={(name) =>
          applyEdit('Rename macro', (draft) => updateMacro(draft, track.id, macroIndex, { name }))
        }
      />
    </>
  );
}

interface MacroRangeProps {
  macroIndex: number;
  definition: ParameterDefinition;
}

function MacroRange({ macroIndex, definition }: MacroRangeProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);
  const macro = getMacro(track, macroIndex);
  const stepCount = Math.round(1 / getValueStep(definition));
  const toStep = (value: number) =>
    Math.round(normalizeParameterValue(definition, value) * stepCount);
  const changeRange = (range: { min?: number; max?: number }, gestureId?: string) =>
    dispatch(
      editProject('Macro range', (project) => updateMacro(project, track.id, macroIndex, range), {
        gestureId,
      }),
    );

  return (
    <>
      <Card style={styles.range}>
        {RANGE_ENDS.map(({ field, label }) => {
          const valueText = formatParameterValue(definition, macro[field]);
          return (
            <View key={field} style={styles.rangeEnd}>
              <View aria-hidden style={styles.readout}>
                <AppText variant="labelMedium" tone="muted" isDense>
                  {label}
                </AppText>
                <AppText variant="note" isDense>
                  {valueText}
                </AppText>
              </View>
              <ValueSlider
                label={label}
                value={toStep(macro[field])}
                valueText={valueText}
                range={[0, stepCount]}
                defaultValue={toStep(definition[field])}
                color={getTrackColor(track.colorIndex)}
                hasButtons
                onChange={(step, gestureId) =>
                  changeRange(
                    { [field]: denormalizeParameterValue(definition, step / stepCount) },
                    gestureId,
                  )
                }
              />
            </View>
          );
        })}
      </Card>
      <View style={styles.row}>
        <LabelButton
          label="Invert"
          icon="swap-horizontal"
          variant="secondary"
          onPress={() => changeRange({ min: macro.max, max: macro.min })}
          style={styles.fill}
        />
        <LabelButton
          label="Clear macro"
          variant="danger"
          onPress={() =>
            applyEdit('Clear macro', (project) => clearMacro(project, track.id, macroIndex))
          }
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
  rangeEnd: { flexGrow: 1, flexBasis: 230 },
  readout: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  hint: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg, textAlign: 'center' },
});
