import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { getTrackColor } from '@polyrow/theme';
import { ScreenLayout } from '@polyrow/ui';

import { EmptySampler } from '../components/EmptySampler';
import { SamplerEditor } from '../components/SamplerEditor';
import { SamplerHeader } from '../components/SamplerHeader';

/** Edits the sampler of the selected track. */
export default function SamplerEditorScreen() {
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const color = useAppSelector((state) => getTrackColor(selectCurrentTrack(state).colorIndex));
  const instrument = useAppSelector(selectCurrentInstrument);
  if (instrument?.type !== 'sampler') return null;

  const [firstZone] = instrument.state.zones;
  if (firstZone === undefined) {
    return (
      <ScreenLayout
        isNested
        header={<SamplerHeader trackId={trackId} instrument={instrument} subtitle="No samples" />}
      >
        <EmptySampler trackId={trackId} color={color} />
      </ScreenLayout>
    );
  }
  return (
    <SamplerEditor
      key={instrument.id}
      trackId={trackId}
      instrument={instrument}
      firstZone={firstZone}
      color={color}
    />
  );
}
