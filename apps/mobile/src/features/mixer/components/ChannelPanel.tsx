import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { selectTracks } from '@/features/project/selectors';
import { selectCurrentInstrument } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { getMixerParameterPath, LIMITS, type ChannelRef } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, IconButton, ModalSheet, NumberBadge, SectionLabel } from '@polyrow/ui';

import { RETURN_LETTERS, type BusRef } from '../channels';
import { useChannel } from '../hooks/useChannel';
import { EffectList } from './chain/EffectList';
import { EffectTiles } from './chain/EffectTiles';
import { DspLoad } from './DspLoad';
import { KNOB_PARAMETER_IDS } from './strips/ChannelStrip';

function selectBusDescription(state: RootState, bus: BusRef): string {
  if (bus.kind === 'master') return 'Every track and both returns pass through these effects.';
  const letter = RETURN_LETTERS[bus.returnIndex];
  const senders = selectTracks(state).filter((track) => track[`send${letter}`] > 0);
  if (senders.length === 0) return `Turn up Send ${letter} on a track to hear it here.`;
  return `Receives ${senders.map(({ name }) => name).join(', ')}`;
}

function BusDescription({ bus }: { bus: BusRef }) {
  return (
    <AppText variant="detail" tone="muted" isDense numberOfLines={2} style={styles.growing}>
      {useAppSelector((state) => selectBusDescription(state, bus))}
    </AppText>
  );
}

interface ChannelPanelProps {
  channel: ChannelRef;
  /** `list` needs the height of a side panel. With `tiles`, the list is in a sheet. */
  chainLayout: 'tiles' | 'list';
  hasChainTitle: boolean;
}

/** The selected channel's pan, sends and effects. */
export function ChannelPanel({ channel, chainLayout, hasChainTitle }: ChannelPanelProps) {
  const navigation = useNavigation();
  const { name, badgeText, color, slots } = useChannel(channel);
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name);
  const [isListOpen, setIsListOpen] = useState(false);
  const effectCountText = `${slots.length} of ${LIMITS.effectCount}`;

  function openEffect(slotId: string) {
    setIsListOpen(false);
    navigation.navigate('EffectEditor', { channel, slotId });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <NumberBadge text={badgeText} color={color} />
        <AppText role="heading" variant="bodyStrong" isDense style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted" isDense style={styles.growing}>
          {channel.kind === 'track' && instrumentName !== name && instrumentName}
        </AppText>
        <DspLoad />
        {chainLayout === 'tiles' && (
          <IconButton
            icon="list"
            label="Edit effect chain"
            color={colors.foregroundMuted}
            onPress={() => setIsListOpen(true)}
            style={styles.listButton}
          />
        )}
      </View>
      <View style={styles.row}>
        {channel.kind === 'track' ? (
          KNOB_PARAMETER_IDS.map((parameterId) => (
            <ParameterKnob
              key={parameterId}
              trackId={channel.trackId}
              path={getMixerParameterPath(parameterId)}
              color={color}
              layout="inline"
              style={styles.growing}
            />
          ))
        ) : (
          <BusDescription bus={channel} />
        )}
      </View>
      {hasChainTitle ? (
        <SectionLabel title="Effects" detail={effectCountText} />
      ) : (
        <View style={styles.spacer} />
      )}
      {chainLayout === 'tiles' ? (
        <EffectTiles channel={channel} onOpen={openEffect} />
      ) : (
        <EffectList channel={channel} onOpen={openEffect} />
      )}
      <ModalSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={`${name} effects`}
        detail={effectCountText}
      >
        <EffectList channel={channel} onOpen={openEffect} />
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  spacer: { height: spacing.xs },
  name: { flexShrink: 1 },
  growing: { flex: 1 },
  listButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
