import { renderHook } from '@testing-library/react-native';
import type { KeyEvent } from 'expo-key-event';
import { TextInput } from 'react-native';

import { deviceHardwareKeys, reportKeyEvent } from '../device-hardware-keys';
import { useHardwareKeyCapture } from '../useHardwareKeyCapture';

const mockControls = { startListening: jest.fn(), stopListening: jest.fn() };
jest.mock('expo-key-event', () => ({ useKeyEventListener: () => mockControls }));

function receiveEvent(details: Partial<KeyEvent>) {
  const listener = jest.fn();
  const unsubscribe = deviceHardwareKeys.subscribeToKeys(listener);
  reportKeyEvent({ key: 'KeyZ', eventType: 'press', ...details });
  unsubscribe();
  return listener.mock.calls[0][0];
}

test.each([{ ctrlKey: true }, { metaKey: true }])('reports %j as the command key', (modifier) => {
  expect(receiveEvent(modifier).hasCommand).toBe(true);
});

test('reports the character in lower case', () => {
  expect(receiveEvent({ character: 'Z', shiftKey: true }).character).toBe('z');
});

test.each(['', '\u001a', 'UIKeyInputUpArrow'])('reports no character for %j', (character) => {
  expect(receiveEvent({ character }).character).toBeNull();
});

test('takes the keyboard focus back after a text field loses it', () => {
  jest.useFakeTimers();
  const getFocusedInput = jest.fn().mockReturnValueOnce({}).mockReturnValue(null);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(getFocusedInput);
  renderHook(useHardwareKeyCapture);

  jest.advanceTimersByTime(2000);

  expect(mockControls.startListening).toHaveBeenCalledTimes(1);
});
