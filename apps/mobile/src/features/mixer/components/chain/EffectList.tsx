import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import type { FxSlot } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  Card,
  Glyph,
  IconButton,
  PressableBase,
  ReorderableList,
  Switch,
} from '@polyrow/ui';

import { moveSlot, toggleSlotBypass } from '../../effect-commands';
import { EFFECT_GLYPHS, getEffectName } from '../../effect-labels';
import { useChannel } from '../../hooks/useChannel';
import { AddEffectButton, type ChainProps } from './AddEffectButton';
import { EffectActionsSheet } from './EffectActionsSheet';

interface EffectRowProps extends ChainProps {
  slot: FxSlot;
  color: string;
  handle: ReactNode;
}

function EffectRow({ channel, onOpen, slot, color, handle }: EffectRowProps) {
  const dispatch = useAppDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getEffectName(slot);
  return (
    <Card style={styles.row}>
      {handle}
      <PressableBase
        aria-label={slot.bypass ? `${name}, bypassed` : name}
        hasPressScale={false}
        onPress={() => onOpen(slot.id)}
        style={styles.title}
      >
        <Glyph name={EFFECT_GLYPHS[slot.type]} color={slot.bypass ? colors.disabled : color} />
        <AppText tone={slot.bypass ? 'subtle' : 'default'} numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
      </PressableBase>
      <Switch
        label={`${name} on`}
        value={!slot.bypass}
        onChange={() => dispatch(toggleSlotBypass(channel, slot))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        color={colors.foregroundMuted}
        onPress={() => setIsMenuOpen(true)}
      />
      <EffectActionsSheet
        channel={channel}
        slot={slot}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

/** The chain from top to bottom, with a grip, a switch and a menu for each effect. */
export function EffectList(props: ChainProps) {
  const dispatch = useAppDispatch();
  const { color, slots } = useChannel(props.channel);
  return (
    <View style={styles.list}>
      {slots.length === 0 ? (
        <AppText variant="detail" tone="muted" style={styles.emptyText}>
          No effects yet. Sound passes through them from top to bottom.
        </AppText>
      ) : (
        <ReorderableList
          items={slots}
          gap={spacing.xs}
          getKey={(slot) => slot.id}
          getLabel={(slot) => getEffectName(slot)}
          onMove={(fromIndex, toIndex) => dispatch(moveSlot(props.channel, fromIndex, toIndex))}
          renderItem={(slot, _index, { handle }) => (
            <EffectRow {...props} slot={slot} color={color} handle={handle} />
          )}
        />
      )}
      <AddEffectButton {...props} appearance="button" />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceMedium },
  title: {
    flex: 1,
    minHeight: sizes.listItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
  emptyText: { paddingVertical: spacing.md, textAlign: 'center' },
});
