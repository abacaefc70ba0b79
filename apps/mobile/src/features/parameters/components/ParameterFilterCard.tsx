import {
  clampValue,
  computeFilterGainDb,
  getInstrumentParameterPath,
  type VoiceFilter,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { GraphCard, ResponseGraph, type GraphCardProps, type ResponsePoint } from '@polyrow/ui';

import { useGraphGesture } from '../hooks/useGraphGesture';
import { useParameterControl } from '../hooks/useParameterControl';

/** The handle's height without resonance, and its rise with full resonance. */
const HANDLE_BASE_DB = -3;
const HANDLE_SPAN_DB = 24;

interface ParameterFilterCardProps extends Pick<GraphCardProps, 'detail' | 'style'> {
  trackId: string;
  model: VoiceFilter['model'];
  morph?: number;
  /** The instrument also has the parameter "cutoff". */
  resonanceId: string;
  color: string;
  height?: number;
}

export function ParameterFilterCard({
  trackId,
  model,
  morph = 0,
  resonanceId,
  color,
  height,
  ...cardProps
}: ParameterFilterCardProps) {
  const cutoff = useParameterControl(trackId, getInstrumentParameterPath('cutoff'));
  const resonance = useParameterControl(trackId, getInstrumentParameterPath(resonanceId));
  const { gestureProps, getGestureId } = useGraphGesture([cutoff, resonance]);
  if (cutoff === null || resonance === null) return null;

  const filter = { model, morph, cutoff: cutoff.value, res: resonance.value };
  const handle = {
    label: 'Filter',
    valueText: `${cutoff.controlProps.valueText}, resonance ${resonance.controlProps.valueText}`,
    frequencyHz: filter.cutoff,
    gainDb: HANDLE_BASE_DB + filter.res * HANDLE_SPAN_DB,
  };
  const readouts = [cutoff, resonance].map(({ controlProps: { label, valueText } }) => ({
    label,
    valueText,
  }));

  function moveHandle(_index: number, { frequencyHz, gainDb }: ResponsePoint) {
    cutoff?.setValue(frequencyHz, getGestureId());
    resonance?.setValue(
      clampValue((gainDb - HANDLE_BASE_DB) / HANDLE_SPAN_DB, 0, 1),
      getGestureId(),
    );
  }

  return (
    <GraphCard {...cardProps} title="Filter" readouts={model === 'off' ? undefined : readouts}>
      <ResponseGraph
        {...gestureProps}
        variant="filter"
        height={height}
        color={model === 'off' ? colors.foregroundSubtle : color}
        getGainDb={(hz) => computeFilterGainDb(filter, hz)}
        handles={model === 'off' ? [] : [handle]}
        onHandleChange={moveHandle}
      />
    </GraphCard>
  );
}
