import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  SAMPLER_MODE_DEFAULTS,
  SAMPLER_MODES,
  setSamplerMode,
  setSamplerSettings,
} from '@polyrow/project';
import { SectionLabel, SegmentedControl, Select } from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';
import { ControlRow } from './ControlRow';

const MODE_OPTIONS = SAMPLER_MODES.map((mode) => ({
  value: mode,
  label: SAMPLER_MODE_DEFAULTS[mode].label,
}));
const MIN_SELECT_WIDTH = 104;
const BIT_DEPTHS = [24, 16, 14, 12, 10, 8, 7, 6, 5, 4];
const RATES_HZ = [48000, 44100, 32000, 27700, 26000, 22050, 16000, 11025, 8000, 6000, 4000];
const INTERPOLATION_OPTIONS = [
  { value: 'cubic', label: 'Cubic', detail: 'Clean at every pitch' },
  { value: 'linear', label: 'Linear', detail: 'Softer, with a little aliasing' },
  { value: 'none', label: 'None', detail: 'Bright and gritty when transposed' },
] as const;

/** A project or a preset may hold a value between the usual ones. */
function listOptions(usualValues: number[], value: number, formatValue: (value: number) => string) {
  return [...new Set([...usualValues, value])]
    .sort((first, second) => second - first)
    .map((option) => ({ value: option, label: formatValue(option) }));
}

interface CharacterSectionProps {
  view: SamplerView;
}

export function CharacterSection({ view: { instrumentId, state } }: CharacterSectionProps) {
  const { applyEdit } = useProjectEditor();
  return (
    <>
      <SectionLabel title="Character" detail={SAMPLER_MODE_DEFAULTS[state.mode].description} />
      <SegmentedControl
        label="Character"
        options={MODE_OPTIONS}
        value={state.mode}
        onChange={(mode) =>
          applyEdit('Character', (project) => setSamplerMode(project, instrumentId, mode))
        }
      />
      <ControlRow minCellWidth={MIN_SELECT_WIDTH}>
        <Select
          label="Bit depth"
          options={listOptions(BIT_DEPTHS, state.bitDepth, (bits) => `${bits} bit`)}
          value={state.bitDepth}
          onChange={(bitDepth) =>
            applyEdit('Bit depth', (project) =>
              setSamplerSettings(project, instrumentId, { bitDepth }),
            )
          }
        />
        <Select
          label="Sample rate"
          options={listOptions(RATES_HZ, state.rateHz, (hz) => `${(hz / 1000).toFixed(1)} kHz`)}
          value={state.rateHz}
          onChange={(rateHz) =>
            applyEdit('Sample rate', (project) =>
              setSamplerSettings(project, instrumentId, { rateHz }),
            )
          }
        />
        <Select
          label="Interpolation"
          options={INTERPOLATION_OPTIONS}
          value={state.interp}
          onChange={(interp) =>
            applyEdit('Interpolation', (project) =>
              setSamplerSettings(project, instrumentId, { interp }),
            )
          }
        />
      </ControlRow>
    </>
  );
}
