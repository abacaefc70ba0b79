import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  denormalizeParameterValue,
  formatParameterValue,
  normalizeParameterValue,
  type ParameterDefinition,
  type Project,
} from '@polyrow/project';
import { Knob, type KnobProps } from '@polyrow/ui';

const CONTINUOUS_STEP = 0.01;

interface SettingKnobProps extends Pick<
  KnobProps,
  'color' | 'layout' | 'size' | 'isDisabled' | 'style'
> {
  definition: ParameterDefinition;
  value: number;
  applyValue: (project: Project, value: number) => void;
}

/** A knob for a setting that cannot be automated. */
export function SettingKnob({ definition, value, applyValue, ...appearance }: SettingKnobProps) {
  const { applyEdit, gestureProps } = useProjectEditor();
  return (
    <Knob
      {...appearance}
      {...gestureProps}
      label={definition.label}
      value={normalizeParameterValue(definition, value)}
      valueText={formatParameterValue(definition, value)}
      defaultValue={normalizeParameterValue(definition, definition.defaultValue)}
      accessibilityStep={
        definition.curve === 'stepped' ? 1 / (definition.max - definition.min) : CONTINUOUS_STEP
      }
      isBipolar={definition.min === -definition.max}
      onChange={(position) =>
        applyEdit(definition.label, (project) =>
          applyValue(project, denormalizeParameterValue(definition, position)),
        )
      }
    />
  );
}
