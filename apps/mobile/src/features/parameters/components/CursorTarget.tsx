import { use, useEffect, useEffectEvent, useId, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { colors, gridSizes, radii } from '@polyrow/theme';

import { ParameterCursorContext } from '../cursor-context';
import type { ParameterControl } from '../hooks/useParameterControl';
import { stepParameterValue } from '../step-parameter';

/** The number of steps in a press with Shift. */
const COARSE_STEP_COUNT = 10;

interface CursorTargetProps {
  control: ParameterControl;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lets the cursor of the surrounding ParameterScrollView stop on a control. */
export function CursorTarget({ control, children, style }: CursorTargetProps) {
  const id = useId();
  const cursor = use(ParameterCursorContext);
  const addTarget = useEffectEvent(() => cursor?.addTarget(id));
  useEffect(() => addTarget(), []);

  return (
    <View style={style}>
      {children}
      {cursor?.targetId === id && <Cursor control={control} onShow={cursor.scrollToView} />}
    </View>
  );
}

interface CursorProps {
  control: ParameterControl;
  onShow: (view: View) => void;
}

function Cursor({ control, onShow }: CursorProps) {
  const { definition, value, setValue, controlProps } = control;
  const viewRef = useRef<View>(null);
  // A held key repeats, so every change during one visit of the cursor is one undo step.
  const gestureId = useId();
  const changeValue = (stepCount: number) =>
    setValue(stepParameterValue(definition, value, stepCount), gestureId);

  useShortcutHandlers(
    {
      moveUp: () => changeValue(1),
      moveDown: () => changeValue(-1),
      selectUp: () => changeValue(COARSE_STEP_COUNT),
      selectDown: () => changeValue(-COARSE_STEP_COUNT),
      clear: () => setValue(definition.defaultValue, gestureId),
      openTrackSettings: controlProps.onLongPress,
    },
    useIsScreenVisible(),
  );

  return (
    <View
      ref={viewRef}
      onLayout={() => viewRef.current && onShow(viewRef.current)}
      style={styles.cursor}
    />
  );
}

const styles = StyleSheet.create({
  cursor: {
    ...StyleSheet.absoluteFill,
    marginVertical: -gridSizes.cursorBorderWidth,
    borderWidth: gridSizes.cursorBorderWidth,
    borderColor: colors.cursor,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
