import { use } from 'react';

import { Knob, type KnobProps } from '@polyrow/ui';

import { ParameterCursorContext } from '../cursor-context';
import { useParameterControl } from '../hooks/useParameterControl';
import { CursorTarget } from './CursorTarget';

interface ParameterKnobProps extends Partial<
  Pick<
    KnobProps,
    'label' | 'accessibilityLabel' | 'valueText' | 'color' | 'layout' | 'size' | 'style'
  >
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
  style,
  ...appearance
}: ParameterKnobProps) {
  const control = useParameterControl(trackId, path);
  if (control === null) return null;
  const { controlProps, definition, isAutomated } = control;
  const hasCursor = use(ParameterCursorContext) !== null;
  const knob = (
    <Knob
      {...controlProps}
      {...appearance}
      label={label ?? controlProps.label}
      valueText={valueText ?? controlProps.valueText}
      isBipolar={definition.min === -definition.max}
      isAutomated={isAutomated}
      style={hasCursor ? undefined : style}
    />
  );
  return hasCursor ? (
    <CursorTarget control={control} style={style}>
      {knob}
    </CursorTarget>
  ) : (
    knob
  );
}
