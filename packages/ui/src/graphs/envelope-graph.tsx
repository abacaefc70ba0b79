import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { colors } from '@polyrow/theme';

import {
  commitChange,
  getAdjustableProps,
  type ChangeBoundaryProps,
  type Direction,
} from '../foundation/adjustable';
import { useMeasuredSize } from '../foundation/use-measured-size';
import {
  ENVELOPE_STAGES,
  getStageEnds,
  moveStageEnd,
  sampleEnvelope,
  type EnvelopeShape,
  type EnvelopeStage,
} from './envelope-geometry';
import { FilledCurve, GraphCanvas, GraphHandle, graphStyles } from './graph-parts';
import type { Point } from './point';
import { useHandleDrag } from './use-handle-drag';

export type { EnvelopeShape, EnvelopeStage };

const PADDING = 10;
const ACCESSIBILITY_STEP = 0.05;

export interface EnvelopeGraphProps extends ChangeBoundaryProps {
  /** Prefixes each handle's name for screen readers. */
  label: string;
  value: EnvelopeShape;
  valueTexts?: Record<EnvelopeStage, string>;
  /** Receives only the stages that the dragged handle sets. */
  onChange: (changes: Partial<EnvelopeShape>) => void;
  color?: string;
  height?: number;
}

export function EnvelopeGraph({
  label,
  value,
  valueTexts,
  onChange,
  color = colors.primary,
  height = 80,
  ...boundaries
}: EnvelopeGraphProps) {
  const [size, handleLayout] = useMeasuredSize();
  const plotWidth = size.width - 2 * PADDING;
  const plotHeight = size.height - 2 * PADDING;
  const toPosition = ({ x, y }: Point) => ({
    x: PADDING + x * plotWidth,
    y: PADDING + (1 - y) * plotHeight,
  });
  const stageEnds = getStageEnds(value);
  const positions = ENVELOPE_STAGES.map((stage) => toPosition(stageEnds[stage]));

  const drag = useHandleDrag({
    ...boundaries,
    testID: label,
    positions,
    onDrag: (index, { x, y }) => {
      const stage = ENVELOPE_STAGES[index];
      const point = { x: (x - PADDING) / plotWidth, y: 1 - (y - PADDING) / plotHeight };
      if (stage) onChange(moveStageEnd(value, stage, point));
    },
  });

  function adjustStage(stage: EnvelopeStage, direction: Direction) {
    const stageValue = clamp(value[stage] + direction * ACCESSIBILITY_STEP, 0, 1);
    commitChange(boundaries, () => onChange({ [stage]: stageValue }));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        testID={label}
        onLayout={handleLayout}
        style={[
          graphStyles.graph,
          { minHeight: height },
          size.width === 0 && graphStyles.unmeasured,
        ]}
      >
        <GraphCanvas size={size} gridXs={positions.slice(0, -1).map(({ x }) => x)}>
          <FilledCurve
            points={sampleEnvelope(value).map(toPosition)}
            color={color}
            baselineY={size.height - PADDING}
          />
        </GraphCanvas>
        {ENVELOPE_STAGES.map((stage) => (
          <GraphHandle
            key={stage}
            position={toPosition(stageEnds[stage])}
            color={color}
            {...getAdjustableProps(
              `${label} ${stage}`,
              valueTexts?.[stage] ?? `${Math.round(value[stage] * 100)}%`,
              (direction) => adjustStage(stage, direction),
            )}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
