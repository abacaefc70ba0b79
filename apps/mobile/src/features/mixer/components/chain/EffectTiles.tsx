import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import { ReorderableList, TileButton, useMeasuredSize } from '@polyrow/ui';

import { moveSlot } from '../../effect-commands';
import { EFFECT_GLYPHS, getEffectName } from '../../effect-labels';
import { useChannel } from '../../hooks/useChannel';
import { AddEffectButton, type ChainProps } from './AddEffectButton';

const GAP = spacing.xs;
const TILE_HEIGHT = 54;
const MAX_TILE_WIDTH = 96;
const FITTED_TILE_COUNT = 4;

interface EffectTilesProps extends ChainProps {
  selectedSlotId?: string;
}

/** The chain from left to right. A long press lifts a tile to reorder it. */
export function EffectTiles({ channel, onOpen, selectedSlotId }: EffectTilesProps) {
  const dispatch = useAppDispatch();
  const { color, slots } = useChannel(channel);
  const [{ width }, onLayout] = useMeasuredSize();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // In a longer chain, half a tile shows that the row scrolls.
  const shownCount = slots.length > FITTED_TILE_COUNT ? FITTED_TILE_COUNT + 0.5 : FITTED_TILE_COUNT;
  const tileWidth = Math.min(MAX_TILE_WIDTH, (width - sizes.touchTarget) / shownCount - GAP);
  const selectedIndex = slots.findIndex(({ id }) => id === selectedSlotId);

  useEffect(() => {
    if (selectedIndex < 0 || tileWidth <= 0) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, (selectedIndex - 1.5) * (tileWidth + GAP)),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedIndex, tileWidth]);

  return (
    <View style={styles.row} onLayout={onLayout}>
      {slots.length > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
        >
          <ReorderableList
            items={slots}
            orientation="horizontal"
            gap={GAP}
            getKey={(slot) => slot.id}
            getLabel={(slot) => getEffectName(slot)}
            onMove={(fromIndex, toIndex) => dispatch(moveSlot(channel, fromIndex, toIndex))}
            renderItem={(slot, _index, { accessibilityProps }) => (
              <TileButton
                {...accessibilityProps}
                label={getEffectName(slot, 'shortName') + (slot.bypass ? ' · off' : '')}
                aria-label={getEffectName(slot) + (slot.bypass ? ', bypassed' : '')}
                glyph={EFFECT_GLYPHS[slot.type]}
                color={color}
                glyphColor={color}
                variant={slot.bypass ? 'off' : 'normal'}
                isSelected={slot.id === selectedSlotId}
                onPress={() => onOpen(slot.id)}
                style={{ width: Math.max(sizes.touchTarget, tileWidth) }}
              />
            )}
          />
        </ScrollView>
      )}
      <AddEffectButton
        channel={channel}
        onOpen={onOpen}
        appearance={slots.length > 0 ? 'tile' : 'button'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TILE_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: GAP },
  scroller: { flexGrow: 0, flexShrink: 1 },
});
