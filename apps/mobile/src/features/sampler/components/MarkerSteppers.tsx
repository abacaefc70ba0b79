import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import type { Sample } from '@polyrow/project';
import { NumberStepper } from '@polyrow/ui';

import { formatFrameTime } from '../format-labels';
import type { WaveformMarker } from '../waveform/waveform-overlay';
import { ControlRow } from './ControlRow';

const STEP_SECONDS = 0.001;
const MIN_STEPPER_WIDTH = 150;

interface MarkerSteppersProps {
  markers: readonly WaveformMarker[];
  sample: Sample;
}

/** Moves the waveform's handles without a drag: finer than a finger, and within a keyboard's reach. */
export function MarkerSteppers({ markers, sample }: MarkerSteppersProps) {
  const { applyEdit, gestureProps } = useProjectEditor();
  return (
    <ControlRow minCellWidth={MIN_STEPPER_WIDTH}>
      {markers
        .filter(({ hasHandle }) => hasHandle)
        .map(({ label, frame, minFrame, maxFrame, applyMove }) => (
          <NumberStepper
            key={label}
            {...gestureProps}
            label={label}
            accessibilityLabel={`${label} time`}
            value={frame}
            valueText={`${formatFrameTime(frame, sample)} s`}
            min={minFrame}
            max={maxFrame}
            step={Math.ceil(STEP_SECONDS * sample.rate)}
            onChange={(newFrame) => applyEdit(label, (project) => applyMove(project, newFrame))}
          />
        ))}
    </ControlRow>
  );
}
