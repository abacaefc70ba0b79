import { StyleSheet } from 'react-native';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { createEqResponse, type ChannelRef } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { GraphCard, ResponseGraph } from '@polyrow/ui';

import { useChannel } from '../hooks/useChannel';
import { useSpectrum } from '../hooks/useSpectrum';

const GRAPH_HEIGHT = 180;
const GRAPH_RANGE_DB = 18;

/** The channel's live spectrum, under the curve of its equalizers. */
export function ChannelToneCard({ channel }: { channel: ChannelRef }) {
  const { color, slots } = useChannel(channel);
  useChannelProbe(channel);
  const responses = slots
    .filter(({ type, bypass }) => type === 'eq' && !bypass)
    .map(({ params }) => createEqResponse(params));
  return (
    <GraphCard
      title="Spectrum"
      detail={responses.length > 0 ? 'With the EQ curve' : 'No EQ'}
      style={styles.card}
    >
      <ResponseGraph
        variant="equalizer"
        getGainDb={(hz) => responses.reduce((sumDb, getGainDb) => sumDb + getGainDb(hz), 0)}
        minDb={-GRAPH_RANGE_DB}
        maxDb={GRAPH_RANGE_DB}
        spectrumDb={useSpectrum()}
        color={color}
        height={GRAPH_HEIGHT}
      />
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 2 * GRAPH_HEIGHT,
    marginTop: 'auto',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
});
