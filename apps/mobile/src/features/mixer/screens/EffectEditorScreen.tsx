import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { PluginEffectEditor } from '@/features/plugins/components/PluginEffectEditor';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import {
  EmptyView,
  PageHeader,
  ScreenLayout,
  Switch,
  useBoundedDeferredValue,
  useLayoutClass,
  type Direction,
} from '@polyrow/ui';

import { EffectActionsSheet } from '../components/chain/EffectActionsSheet';
import { EffectTiles } from '../components/chain/EffectTiles';
import { BuiltInEffectEditor } from '../components/editor/BuiltInEffectEditor';
import { toggleSlotBypass } from '../effect-commands';
import { getEffectName } from '../effect-labels';
import { useChannel } from '../hooks/useChannel';

type EffectEditorScreenProps = NativeStackScreenProps<WorkspaceRoutes, 'EffectEditor'>;

export default function EffectEditorScreen({ route, navigation }: EffectEditorScreenProps) {
  const { channel, slotId } = route.params;
  const dispatch = useAppDispatch();
  const { name, badgeText, color, slots } = useChannel(channel);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useChannelProbe(channel);
  const isVisible = useIsScreenVisible();
  const isChainInHeader = useLayoutClass() === 'short';
  useNoteKeys({ isEnabled: isVisible });

  // After its slot is removed, the page shows another of the chain; an undo brings it back.
  const slot = slots.find(({ id }) => id === slotId) ?? slots[0];
  // Deferred, so that mounting an editor does not delay the edit that adds or removes an effect.
  const editedSlotId = useBoundedDeferredValue(slot?.id ?? null, null);
  const editedSlot = slots.find(({ id }) => id === editedSlotId);
  const headerProps = { badge: { text: badgeText, color }, onClose: () => navigation.goBack() };

  function showAdjacentSlot(direction: Direction) {
    const adjacentSlot = slot && slots[slots.indexOf(slot) + direction];
    if (adjacentSlot) navigation.setParams({ slotId: adjacentSlot.id });
  }

  useShortcutHandlers(
    {
      pageUp: () => showAdjacentSlot(-1),
      pageDown: () => showAdjacentSlot(1),
      toggleMute: () => slot && dispatch(toggleSlotBypass(channel, slot)),
    },
    isVisible,
  );

  if (slot === undefined) {
    return (
      <ScreenLayout isNested header={<PageHeader {...headerProps} title={name} />}>
        <EmptyView
          icon="options-outline"
          title="No effects here"
          detail="Add one from the mixer."
          action={{ label: 'Back to the mixer', onPress: headerProps.onClose }}
        />
      </ScreenLayout>
    );
  }

  const effectName = getEffectName(slot);
  const chain = (
    <EffectTiles
      channel={channel}
      selectedSlotId={slot.id}
      onOpen={(openedId) => navigation.setParams({ slotId: openedId })}
    />
  );
  return (
    <ScreenLayout isNested>
      <PageHeader
        {...headerProps}
        title={effectName}
        subtitle={`${name} · ${slot.bypass ? 'bypassed' : `effect ${slots.indexOf(slot) + 1} of ${slots.length}`}`}
        titleAccessibilityLabel={`Options for ${effectName}`}
        onTitlePress={() => setIsMenuOpen(true)}
        actions={
          <>
            {isChainInHeader && <View style={styles.headerChain}>{chain}</View>}
            <Switch
              label={`${effectName} on`}
              value={!slot.bypass}
              onChange={() => dispatch(toggleSlotBypass(channel, slot))}
            />
          </>
        }
      />
      {editedSlot?.type === 'plugin' && (
        <PluginEffectEditor slotId={editedSlot.id} chain={!isChainInHeader && chain} />
      )}
      {editedSlot && editedSlot.type !== 'plugin' && (
        <BuiltInEffectEditor
          channel={channel}
          slot={editedSlot}
          type={editedSlot.type}
          color={color}
          chain={!isChainInHeader && chain}
        />
      )}
      <EffectActionsSheet
        channel={channel}
        slot={slot}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headerChain: { flex: 1.7, marginRight: spacing.md, marginVertical: spacing.xs },
});
