import { Knob, type KnobProps } from '@polyrow/ui';

import { useParameterControl } from '../hooks/useParameterControl';

interface ParameterKnobProps extends Partial<
  Pick<KnobProps, 'label' | 'valueText' | 'color' | 'layout' | 'size' | 'style'>
> {
  /** For an effect on a return or the master: the track that would hold its lane. */
  trackId: string;
  path: string;
}

export function ParameterKnob({
  trackId,
  path,
  label,
  valueText,
  ...appearance
}: ParameterKnobProps) {
  const control = useParameterControl(trackId, path);
  if (control === null) return null;
  const { controlProps, definition, isAutomated } = control;
  return (
    <Knob
      {...controlProps}
      {...appearance}
      label={label ?? controlProps.label}
      valueText={valueText ?? controlProps.valueText}
      isBipolar={definition.min === -definition.max}
      isAutomated={isAutomated}
    />
  );
}
