import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterEnvelopeCard } from '@/features/parameters/components/ParameterEnvelopeCard';
import { ParameterFilterCard } from '@/features/parameters/components/ParameterFilterCard';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { ParameterSelect } from '@/features/parameters/components/ParameterSelect';
import { useAppSelector } from '@/store/hooks';
import { getInstrumentParameterPath, type VoiceFilter } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { splitIntoRows, useLayoutClass } from '@polyrow/ui';

import { useSynthControl } from '../hooks/useSynthControl';
import { useSynthLayout } from '../hooks/useSynthLayout';
import { selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';

// The building blocks of an engine's pages. Each edits the selected track's synth.

const MAX_COLUMN_COUNT = 4;
const GRAPH_HEIGHTS = { phone: 78, lowPhone: 64, landscapePhone: 78, panel: 110 };

/** A parameter id, or an id with a shorter label than the catalog's. */
export type ControlReference = string | readonly [id: string, label: string];

interface ControlListProps {
  controls: readonly ControlReference[];
}

function resolveControl(control: ControlReference): { path: string; label?: string } {
  const [id, label] = typeof control === 'string' ? [control] : control;
  return { path: getInstrumentParameterPath(id), label };
}

export function useGraphHeight(): number {
  return GRAPH_HEIGHTS[useSynthLayout()];
}

export function useIsSideBySide(): boolean {
  return useLayoutClass() !== 'compact';
}

interface PageSectionProps extends PropsWithChildren {
  /** Graphs and choices. They lie above the children, or beside them where width allows. */
  leading: ReactNode;
}

export function PageSection({ leading, children }: PageSectionProps) {
  const isSideBySide = useIsSideBySide();
  return (
    <View style={[styles.growing, isSideBySide ? styles.row : styles.stack]}>
      <View style={[styles.stack, isSideBySide ? styles.fill : styles.growing]}>{leading}</View>
      <View style={[styles.stack, isSideBySide && styles.knobColumn]}>{children}</View>
    </View>
  );
}

/** A ControlRow that grows to the height that its section leaves. */
export function GrowingRow({ children }: PropsWithChildren) {
  return <View style={[styles.row, styles.growing]}>{children}</View>;
}

/** Places its children side by side. */
export function ControlRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Gives its children an equal share of a ControlRow. */
export function ControlColumn({ children }: PropsWithChildren) {
  return <View style={styles.fill}>{children}</View>;
}

interface SynthKnobsProps extends ControlListProps {
  /** By default the knobs are shared evenly between rows of up to MAX_COLUMN_COUNT. */
  columnCount?: number;
  /** A choice that takes the rest of the last row. */
  choice?: ControlReference;
}

export function SynthKnobs({ controls, columnCount, choice }: SynthKnobsProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const rowCount = Math.ceil(controls.length / MAX_COLUMN_COUNT);
  return (
    <KnobGrid
      style={styles.growing}
      columnCount={columnCount ?? Math.ceil(controls.length / rowCount)}
      trailing={choice && <SynthSelect control={choice} />}
    >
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

function renderSelects(controls: readonly ControlReference[]) {
  return controls.map((control) => (
    <SynthSelect key={resolveControl(control).path} control={control} />
  ));
}

export function SynthChoices({ controls }: ControlListProps) {
  return <ControlRow>{renderSelects(controls)}</ControlRow>;
}

/** Leads a PageSection that has no graph: one choice to a row beside the knobs, two above them. */
export function SynthChoiceList({ controls }: ControlListProps) {
  const rows = splitIntoRows(controls, useIsSideBySide() ? 1 : 2);
  return (
    <View style={styles.choiceColumn}>
      {rows.map((rowControls, index) => (
        <GrowingRow key={index}>{renderSelects(rowControls)}</GrowingRow>
      ))}
    </View>
  );
}

interface SynthEnvelopeProps {
  idPrefix: string;
  name: string;
  hasReadouts?: boolean;
  /** The graph's least height, by default that of the layout. */
  height?: number;
}

/** Goes in a ControlRow. */
export function SynthEnvelopeGraph(props: SynthEnvelopeProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  return (
    <ParameterEnvelopeCard
      height={useGraphHeight()}
      {...props}
      trackId={trackId}
      color={color}
      style={styles.fill}
    />
  );
}

export function SynthEnvelopeKnobs({ idPrefix }: Pick<SynthEnvelopeProps, 'idPrefix'>) {
  const stages = ['Attack', 'Decay', 'Sustain', 'Release'];
  return <SynthKnobs controls={stages.map((stage) => idPrefix + stage)} />;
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
  stack: { gap: spacing.sm },
  fill: { flex: 1 },
  knobColumn: { flex: 1.15 },
  choiceColumn: { flexGrow: 1, gap: spacing.xs },
  growing: { flexGrow: 1 },
});
