import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  convertStageEnvelopeToParams,
  formatParameterValue,
  MAX_STAGE_COUNT,
  readStageEnvelope,
  type SynthState,
} from '@polyrow/project';
import { AppText, BreakpointGraph, GraphCard, Select, type Point } from '@polyrow/ui';

import { findSynthParameter, getSynthValue } from '../describe-parameter';
import { selectCurrentSynth, selectCurrentTrackColor } from '../selectors';
import {
  applyPointsToEnvelope,
  computeSpanMs,
  convertEnvelopeToPoints,
  convertXToMs,
  convertYToLevel,
  GRAPH_X_MAX,
} from '../stage-points';
import { changeSynthParameters } from '../synth-commands';
import {
  ControlRow,
  PageSection,
  SynthKnobs,
  SynthSelect,
  useGraphHeight,
  type ControlReference,
} from './SynthControls';

const AXIS_ALLOWANCE = 42;
const HIDDEN_MARKER_X = -1;

interface StageEnvelopeProps {
  /** The synth has the parameters of defineStageEnvelope with this prefix. */
  idPrefix: string;
  name: string;
}

interface StageEnvelopeGraphProps extends StageEnvelopeProps {
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

function formatValue(state: SynthState, parameterId: string, value: number): string {
  const definition = findSynthParameter(state, parameterId);
  return definition ? formatParameterValue(definition, value) : '';
}

export function StageEnvelopeGraph(props: StageEnvelopeGraphProps) {
  const state = useAppSelector((rootState) => selectCurrentSynth(rootState)?.state);
  return state ? <StageGraphCard {...props} state={state} /> : null;
}

function StageGraphCard({
  idPrefix,
  name,
  state,
  ...selectionProps
}: StageEnvelopeGraphProps & { state: SynthState }) {
  const dispatch = useAppDispatch();
  const color = useAppSelector(selectCurrentTrackColor);
  const { gestureProps, getGestureId } = useProjectEditor();
  const height = useGraphHeight() + AXIS_ALLOWANCE;
  // The time axis must not rescale under the finger.
  const [frozenSpanMs, setFrozenSpanMs] = useState<number | null>(null);

  const envelope = readStageEnvelope(idPrefix, (id) => getSynthValue(state, id));
  const axes = {
    spanMs: frozenSpanMs ?? computeSpanMs(envelope),
    minLevel: findSynthParameter(state, `${idPrefix}Level0`)?.min ?? 0,
  };
  const points = convertEnvelopeToPoints(envelope, axes);
  const sustainX = envelope.sustainStage > 0 ? points[envelope.sustainStage]?.x : undefined;
  const sustainMarker = useDerivedValue(() => sustainX ?? HIDDEN_MARKER_X, [sustainX]);

  function changePoints(nextPoints: Point[]) {
    const params = convertStageEnvelopeToParams(
      idPrefix,
      applyPointsToEnvelope(envelope, nextPoints, axes),
    );
    dispatch(changeSynthParameters(params, getGestureId()));
  }

  return (
    <GraphCard
      title={`${name} envelope`}
      detail={sustainX === undefined ? 'No sustain' : `Holds at stage ${envelope.sustainStage}`}
      style={styles.card}
    >
      <BreakpointGraph
        {...selectionProps}
        label={`${name} envelope`}
        points={points}
        xMax={GRAPH_X_MAX}
        minPointCount={2}
        maxPointCount={MAX_STAGE_COUNT + 1}
        color={color}
        height={height}
        playhead={sustainMarker}
        formatX={(x) => formatValue(state, `${idPrefix}Time1`, convertXToMs(x, axes))}
        formatY={(y) => formatValue(state, `${idPrefix}Level0`, convertYToLevel(y, axes))}
        onChange={changePoints}
        onChangeStart={() => {
          setFrozenSpanMs(axes.spanMs);
          gestureProps.onChangeStart();
        }}
        onChangeEnd={() => {
          setFrozenSpanMs(null);
          gestureProps.onChangeEnd();
        }}
        onLimit={() =>
          dispatch(
            noticeRaised({
              tone: 'warning',
              title: `An envelope has 1 to ${MAX_STAGE_COUNT} stages`,
            }),
          )
        }
      />
    </GraphCard>
  );
}

interface StageEnvelopeEditorProps extends StageEnvelopeProps {
  /** Further knobs. */
  extraControls?: readonly ControlReference[];
}

/** The graph, with knobs for the selected point. */
export function StageEnvelopeEditor({
  idPrefix,
  name,
  extraControls = [],
}: StageEnvelopeEditorProps) {
  const stageCount = useAppSelector((state) => {
    const synth = selectCurrentSynth(state);
    return synth ? getSynthValue(synth.state, `${idPrefix}StageCount`) : 0;
  });
  const [requestedIndex, setRequestedIndex] = useState(1);
  const index = Math.min(requestedIndex, stageCount);
  const pointOptions = Array.from({ length: stageCount + 1 }, (_, value) => ({
    value,
    label: value === 0 ? 'Start' : `Stage ${value}`,
  }));
  const knobs = [
    ...(index > 0 ? [[`${idPrefix}Time${index}`, 'Time'] as const] : []),
    [`${idPrefix}Level${index}`, 'Level'] as const,
    [`${idPrefix}StageCount`, 'Stages'] as const,
    ...extraControls,
  ];

  return (
    <PageSection
      leading={
        <StageEnvelopeGraph
          idPrefix={idPrefix}
          name={name}
          selectedIndex={index}
          onSelect={setRequestedIndex}
        />
      }
    >
      <ControlRow>
        <Select
          label="Point"
          options={pointOptions}
          value={index}
          onChange={setRequestedIndex}
          style={styles.fill}
        />
        <SynthSelect control={[`${idPrefix}SustainStage`, 'Sustain']} />
      </ControlRow>
      <SynthKnobs controls={knobs} columnCount={knobs.length} />
      <AppText variant="small" tone="subtle" style={styles.hint}>
        Tap the graph to add a stage. Hold a point to remove it.
      </AppText>
    </PageSection>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  fill: { flex: 1 },
  hint: { textAlign: 'center' },
});
