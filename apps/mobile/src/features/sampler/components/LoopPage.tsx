import type { ReactNode } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  defineParameter,
  getZoneLoop,
  isLoopEnabled,
  LIMITS,
  SAMPLER_BEATS_PER_BAR,
  setBpm,
  setLoopCrossfade,
  setLoopMode,
  setSamplerSettings,
} from '@polyrow/project';
import {
  ListCard,
  ListItem,
  SectionLabel,
  SegmentedControl,
  Select,
  SwitchItem,
} from '@polyrow/ui';

import { formatBeats } from '../format-labels';
import { getLoopBeats, getTrimmedSeconds, type SamplerView } from '../sampler-view';
import { ControlRow } from './ControlRow';
import { SettingKnob } from './SettingKnob';

const LOOP_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'forward', label: 'Forward' },
  { value: 'pingPong', label: 'Ping-pong' },
] as const;
const CROSSFADE_PARAMETER = defineParameter('xfadeMs', 'Crossfade', [0, 1000], 0, 'ms', 'cubic');

const NO_STRETCH = 0;
const STRETCH_BARS = [0.25, 0.5, 1, 2, 3, 4, 6, 8, 12, 16, 32];
const STRETCH_MODE_OPTIONS = [
  { value: 'granular', label: 'Granular', detail: 'Keeps the pitch' },
  { value: 'cyclic', label: 'Cyclic', detail: 'Keeps the pitch, with a metallic edge' },
  { value: 'repitch', label: 'Repitch', detail: 'Changes speed and pitch, like tape' },
] as const;

interface LoopPageProps {
  view: SamplerView;
  markerSteppers: ReactNode;
}

export function LoopPage({ view, markerSteppers }: LoopPageProps) {
  const { instrumentId, state, zone, color } = view;
  const { applyEdit } = useProjectEditor();
  const projectBpm = useAppSelector((rootState) => selectProject(rootState).bpm);
  const loop = getZoneLoop(state, zone);
  const loopMode = isLoopEnabled(loop) ? (loop.pingPong ? 'pingPong' : 'forward') : 'off';

  const getSampleBpm = (beats: number) =>
    Math.round((6000 * beats) / getTrimmedSeconds(view)) / 100;
  const loopBeats = getLoopBeats(view, projectBpm);
  const sampleBpm = getSampleBpm(loopBeats);
  const stretchOptions = [
    { value: NO_STRETCH, label: 'Off' },
    ...STRETCH_BARS.map((bars) => ({
      value: bars,
      label: formatBeats(bars * SAMPLER_BEATS_PER_BAR),
      detail: `If it was played at ${Math.round(getSampleBpm(bars * SAMPLER_BEATS_PER_BAR))} BPM`,
    })),
  ];

  return (
    <>
      <SegmentedControl
        label="Loop"
        options={LOOP_OPTIONS}
        value={loopMode}
        onChange={(mode) => applyEdit('Loop', (project) => setLoopMode(project, view, mode))}
      />
      {loopMode !== 'off' && markerSteppers}
      <ListCard>
        {loopMode !== 'off' && (
          <ListItem
            title="Smooth the loop"
            subtitle="Fades its end into its start"
            trailing={
              <SettingKnob
                definition={CROSSFADE_PARAMETER}
                value={loop.xfadeMs}
                layout="inline"
                color={color}
                applyValue={(project, xfadeMs) => setLoopCrossfade(project, view, xfadeMs)}
              />
            }
          />
        )}
        <SwitchItem
          title="Reverse"
          subtitle="Plays each sample or slice backward"
          value={state.reverse}
          onChange={(reverse) =>
            applyEdit('Reverse', (project) =>
              setSamplerSettings(project, instrumentId, { reverse }),
            )
          }
        />
      </ListCard>
      <SectionLabel title="Stretch" detail="Follows the project’s tempo" />
      <ControlRow>
        <Select
          label="Fit to"
          options={stretchOptions}
          value={state.stretchBars ?? NO_STRETCH}
          placeholder={formatBeats(loopBeats)}
          onChange={(bars) =>
            applyEdit('Stretch', (project) =>
              setSamplerSettings(project, instrumentId, {
                stretchBars: bars === NO_STRETCH ? null : bars,
              }),
            )
          }
        />
        <Select
          label="Method"
          options={STRETCH_MODE_OPTIONS}
          value={state.stretchMode}
          isDisabled={state.stretchBars === null}
          onChange={(stretchMode) =>
            applyEdit('Stretch method', (project) =>
              setSamplerSettings(project, instrumentId, { stretchMode }),
            )
          }
        />
      </ControlRow>
      {state.zones.length === 1 && sampleBpm >= LIMITS.minBpm && sampleBpm <= LIMITS.maxBpm && (
        <ListCard>
          <ListItem
            icon="speedometer-outline"
            title="Use this sample’s tempo"
            subtitle={`${formatBeats(loopBeats)} at ${sampleBpm} BPM`}
            isDisabled={sampleBpm === projectBpm}
            onPress={() => applyEdit('Tempo', (project) => setBpm(project, sampleBpm))}
          />
        </ListCard>
      )}
    </>
  );
}
