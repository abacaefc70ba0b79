import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, trackColors } from '@polyrow/theme';
import { Icon, ModalSheet, PressableBase, type SheetProps } from '@polyrow/ui';

const COLOR_NAMES = [
  'Coral',
  'Orange',
  'Violet',
  'Yellow',
  'Blue',
  'Pink',
  'Lime',
  'Sky',
  'Rose',
  'Sand',
  'Indigo',
  'Olive',
  'Green',
  'Orchid',
  'Peach',
  'Silver',
];

interface TrackColorSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'detail'> {
  colorIndex: number;
  onChange: (colorIndex: number) => void;
}

export function TrackColorSheet({ colorIndex, onChange, ...sheetProps }: TrackColorSheetProps) {
  return (
    <ModalSheet {...sheetProps} title="Colour">
      <View role="radiogroup" style={styles.grid}>
        {trackColors.map((color, index) => (
          <View key={color} style={styles.cell}>
            <PressableBase
              role="radio"
              aria-label={COLOR_NAMES[index]}
              aria-checked={index === colorIndex}
              onPress={() => {
                sheetProps.onClose();
                onChange(index);
              }}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {index === colorIndex && <Icon name="checkmark" color={colors.onPrimary} />}
            </PressableBase>
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  swatch: {
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
