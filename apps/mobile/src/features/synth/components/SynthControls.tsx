import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterEnvelopeCard } from '@/features/parameters/components/ParameterEnvelopeCard';
import { ParameterFilterCard } from '@/features/parameters/components/ParameterFilterCard';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { ParameterSelect } from '@/features/parameters/components/ParameterSelect';
import { useAppSelector } from '@/store/hooks';
import { getInstrumentParameterPath, type VoiceFilter } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import { useSynthControl } from '../hooks/useSynthControl';
import { selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';

// The building blocks of an engine's pages. Each edits the selected track's synth.

const MAX_COLUMN_COUNT = 4;

/** A parameter id, or an id with a shorter label than the catalog's. */
type ControlReference = string | readonly [id: string, label: string];

interface ControlListProps {
  controls: readonly ControlReference[];
}

function resolveControl(control: ControlReference): { path: string; label?: string } {
  const [id, label] = typeof control === 'string' ? [control] : control;
  return { path: getInstrumentParameterPath(id), label };
}

export function useGraphHeight(): number {
  return useLayoutClass() === 'wide' ? 136 : 78;
}

/** Places its children side by side. */
export function ControlRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Gives its children an equal share of a ControlRow. */
export function ControlColumn({ children }: PropsWithChildren) {
  return <View style={styles.fill}>{children}</View>;
}

export function SynthKnobs({ controls }: ControlListProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const rowCount = Math.ceil(controls.length / MAX_COLUMN_COUNT);
  return (
    <KnobGrid columnCount={Math.ceil(controls.length / rowCount)}>
      {controls.map(resolveControl).map((control) => (
        <ParameterKnob key={control.path} {...control} trackId={trackId} color={color} />
      ))}
    </KnobGrid>
  );
}

/** Goes in a ControlRow. */
export function SynthSelect({ control }: { control: ControlReference }) {
  const trackId = useAppSelector(selectCurrentTrackId);
  return <ParameterSelect {...resolveControl(control)} trackId={trackId} style={styles.fill} />;
}

export function SynthChoices({ controls }: ControlListProps) {
  return (
    <ControlRow>
      {controls.map((control) => (
        <SynthSelect key={resolveControl(control).path} control={control} />
      ))}
    </ControlRow>
  );
}

interface SynthEnvelopeProps {
  idPrefix: string;
  name: string;
}

/** Goes in a ControlRow. */
export function SynthEnvelopeGraph(props: SynthEnvelopeProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  return (
    <ParameterEnvelopeCard
      {...props}
      trackId={trackId}
      color={color}
      height={useGraphHeight()}
      style={styles.fill}
    />
  );
}

/** The graph with a knob for each stage. */
export function SynthEnvelope(props: SynthEnvelopeProps) {
  return (
    <>
      <ControlRow>
        <SynthEnvelopeGraph {...props} />
      </ControlRow>
      <SynthKnobs
        controls={['Attack', 'Decay', 'Sustain', 'Release'].map(
          (stage) => [props.idPrefix + stage, stage] as const,
        )}
      />
    </>
  );
}

interface SynthFilterGraphProps {
  /** The filter model of each option of the parameter "filterType". */
  models: readonly VoiceFilter['model'][];
}

/** Goes in a ControlRow. The synth has the parameters "cutoff" and "resonance". */
export function SynthFilterGraph({ models }: SynthFilterGraphProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const filterType = useSynthControl('filterType');
  return (
    <ParameterFilterCard
      trackId={trackId}
      model={models[filterType?.value ?? 0] ?? 'off'}
      detail={filterType?.controlProps.valueText}
      resonanceId="resonance"
      color={color}
      height={useGraphHeight()}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
