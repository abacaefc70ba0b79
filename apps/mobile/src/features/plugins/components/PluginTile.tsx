import { StyleSheet, View } from 'react-native';

import type { PluginKind } from '@polyrow/contracts';
import { colors, radii } from '@polyrow/theme';
import { Glyph, type GlyphName } from '@polyrow/ui';

const GLYPHS_BY_KIND: Record<PluginKind, readonly GlyphName[]> = {
  instrument: ['saws', 'partials', 'phase', 'grains', 'lowPass', 'cube'],
  effect: ['echoes', 'reverb', 'saturation', 'sines', 'equalizer', 'stereo'],
};
const TILE_SIZE = 40;

/** The same plug-in always gets the same glyph, which helps to find it in a long list. */
function chooseGlyph(kind: PluginKind, componentId: string): GlyphName {
  const glyphs = GLYPHS_BY_KIND[kind];
  const checksum = [...componentId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return glyphs[checksum % glyphs.length] ?? 'cube';
}

interface PluginTileProps {
  kind: PluginKind;
  componentId: string;
  color?: string;
}

export function PluginTile({ kind, componentId, color }: PluginTileProps) {
  return (
    <View style={styles.tile}>
      <Glyph name={chooseGlyph(kind, componentId)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceHigh,
  },
});
