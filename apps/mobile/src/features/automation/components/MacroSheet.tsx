import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MacroLearnRow } from '@/features/midi/components/MacroLearnRow';
import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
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
import { AppText, Card, FieldButton, Knob, LabelButton, ModalSheet } from '@polyrow/ui';

import { describeTargetOwner } from '../describe-target';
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
  const { applyEdit, gestureProps } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);
  const macro = getMacro(track, macroIndex);
  const changeRange = (range: { min?: number; max?: number }) =>
    applyEdit('Macro range', (project) => updateMacro(project, track.id, macroIndex, range));

  return (
    <>
      <Card isPadded style={styles.row}>
        {RANGE_ENDS.map(({ field, label }) => (
          <Knob
            key={field}
            label={label}
            layout="inline"
            color={getTrackColor(track.colorIndex)}
            value={normalizeParameterValue(definition, macro[field])}
            valueText={formatParameterValue(definition, macro[field])}
            defaultValue={normalizeParameterValue(definition, definition[field])}
            onChange={(position) =>
              changeRange({ [field]: denormalizeParameterValue(definition, position) })
            }
            {...gestureProps}
            style={styles.fill}
          />
        ))}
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
  hint: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg, textAlign: 'center' },
});
