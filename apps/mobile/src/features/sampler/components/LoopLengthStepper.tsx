import { LIMITS } from '@polyrow/project';
import { NumberStepper } from '@polyrow/ui';

import { formatBeats } from '../format-labels';

interface LoopLengthStepperProps {
  beats: number;
  onChange: (beats: number) => void;
}

export function LoopLengthStepper({ beats, onChange }: LoopLengthStepperProps) {
  return (
    <NumberStepper
      label="Loop length"
      value={beats}
      valueText={formatBeats(beats)}
      min={1}
      max={LIMITS.rowCount}
      onChange={onChange}
    />
  );
}
