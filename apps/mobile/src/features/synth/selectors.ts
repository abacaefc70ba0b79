import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import type { RootState } from '@/store/types';
import type { SynthInstrument } from '@polyrow/project';
import { getTrackColor } from '@polyrow/theme';

export const selectCurrentTrackId = (state: RootState) => selectCurrentTrack(state).id;
export const selectCurrentTrackColor = (state: RootState) =>
  getTrackColor(selectCurrentTrack(state).colorIndex);

export function selectCurrentSynth(state: RootState): SynthInstrument | null {
  const instrument = selectCurrentInstrument(state);
  return instrument?.type === 'synth' ? instrument : null;
}
