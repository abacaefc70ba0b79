import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { performGesture, setLayout } from '../../../../../../test/support/gestures';
import { TableEntriesEditor } from '../components/TableEntriesEditor';
import { TRANSPOSE_SCALE } from '../table-scales';

jest.useFakeTimers();
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

/** The y of +12 semitones. */
const OCTAVE_UP_Y = 44;

/** Four steps, each 100 points wide. */
async function renderEditor() {
  const onChange = jest.fn();
  const entries = Array(4).fill({ value: 0, velocityScale: 1 });
  render(
    <TableEntriesEditor
      entries={entries}
      valueScale={TRANSPOSE_SCALE}
      color="#FFFFFF"
      onChange={onChange}
    />,
  );
  await setLayout(screen.getByTestId('table-graph'), 400, 180);
  return (field: string) => onChange.mock.lastCall[0].map((entry) => entry[field]);
}

test('a fast stroke also draws the steps that it skips', async () => {
  const getValues = await renderEditor();
  await performGesture(
    'table-draw',
    [50, 50, 50, 250, 250].map((x) => ({ x, y: OCTAVE_UP_Y })),
  );
  expect(getValues('value')).toEqual([12, 12, 12, 0]);
});

test('a screen reader adjusts one step', async () => {
  const getValues = await renderEditor();
  fireEvent(screen.getByLabelText('Step 3 transpose'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getValues('value')).toEqual([0, 0, 1, 0]);
});

test('the stepper changes the shown field of the selected step', async () => {
  const getValues = await renderEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Velocity' }));
  fireEvent.press(screen.getByLabelText('Increase Selected step'));
  fireEvent.press(screen.getByLabelText('Decrease Velocity'));
  expect(getValues('velocityScale')).toEqual([1, 0.95, 1, 1]);
});
