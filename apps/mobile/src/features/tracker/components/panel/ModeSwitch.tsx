import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SegmentedControl } from '@polyrow/ui';

import { selectCursorField, selectIsRollOpen } from '../../selectors';
import { cursorMoved, rollVisibilityChanged, type CursorField } from '../../tracker-slice';

const MODES = [
  { value: 'keys', label: 'Keys' },
  { value: 'commands', label: 'FX' },
  { value: 'roll', label: 'Roll' },
] as const;

type Mode = (typeof MODES)[number]['value'];

const MODES_BY_FIELD: Record<CursorField, Mode | null> = {
  note: 'keys',
  instrument: null,
  volume: null,
  command: 'commands',
};

/** The phone's keypad follows the cursor's field, so choosing a mode moves the cursor. */
export function ModeSwitch() {
  const dispatch = useAppDispatch();
  const isRollOpen = useAppSelector(selectIsRollOpen);
  const field = useAppSelector(selectCursorField);

  function changeMode(mode: Mode) {
    dispatch(rollVisibilityChanged(mode === 'roll'));
    if (mode !== 'roll') dispatch(cursorMoved({ field: mode === 'keys' ? 'note' : 'command' }));
  }

  return (
    <SegmentedControl
      label="Keypad"
      options={MODES}
      value={isRollOpen ? 'roll' : MODES_BY_FIELD[field]}
      onChange={changeMode}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, maxWidth: 182 } });
