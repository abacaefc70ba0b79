import { denormalizeParameterValue, getInstrumentParameterPath } from '@polyrow/project';
import {
  EnvelopeGraph,
  GraphCard,
  type EnvelopeShape,
  type EnvelopeStage,
  type GraphCardProps,
} from '@polyrow/ui';

import { useGraphGesture } from '../hooks/useGraphGesture';
import { useParameterControl } from '../hooks/useParameterControl';

const STAGES = ['attack', 'decay', 'sustain', 'release'] as const;

interface ParameterEnvelopeCardProps extends Pick<GraphCardProps, 'style'> {
  trackId: string;
  /** The instrument has the parameters <idPrefix>Attack, Decay, Sustain and Release. */
  idPrefix: string;
  /** Which envelope this is: "Amp", "Filter". */
  name: string;
  color: string;
  height?: number;
  /** False when knobs beside the card show the values. */
  hasReadouts?: boolean;
}

function mapStages<Value>(getValue: (stage: EnvelopeStage) => Value): Record<EnvelopeStage, Value> {
  return {
    attack: getValue('attack'),
    decay: getValue('decay'),
    sustain: getValue('sustain'),
    release: getValue('release'),
  };
}

export function ParameterEnvelopeCard({
  trackId,
  idPrefix,
  name,
  color,
  height,
  hasReadouts = true,
  style,
}: ParameterEnvelopeCardProps) {
  const controls = {
    attack: useParameterControl(trackId, getInstrumentParameterPath(`${idPrefix}Attack`)),
    decay: useParameterControl(trackId, getInstrumentParameterPath(`${idPrefix}Decay`)),
    sustain: useParameterControl(trackId, getInstrumentParameterPath(`${idPrefix}Sustain`)),
    release: useParameterControl(trackId, getInstrumentParameterPath(`${idPrefix}Release`)),
  };
  const { gestureProps, getGestureId } = useGraphGesture(Object.values(controls));

  function changeShape(changes: Partial<EnvelopeShape>) {
    for (const stage of STAGES) {
      const control = controls[stage];
      const position = changes[stage];
      if (control && position !== undefined)
        control.setValue(denormalizeParameterValue(control.definition, position), getGestureId());
    }
  }

  const valueTexts = mapStages((stage) => controls[stage]?.controlProps.valueText ?? '');
  // "240 ms" is shown as "240" over "D ms", so that four values fit half a phone's width.
  const readouts = STAGES.map((stage) => {
    const [valueText = '', unit] = valueTexts[stage].replace('%', ' %').split(' ');
    return { label: `${stage.charAt(0).toUpperCase()} ${unit}`, valueText };
  });

  return (
    <GraphCard
      title="Envelope"
      detail={name}
      readouts={hasReadouts ? readouts : undefined}
      style={style}
    >
      <EnvelopeGraph
        {...gestureProps}
        label={`${name} envelope`}
        color={color}
        height={height}
        value={mapStages((stage) => controls[stage]?.controlProps.value ?? 0)}
        valueTexts={valueTexts}
        onChange={changeShape}
      />
    </GraphCard>
  );
}
