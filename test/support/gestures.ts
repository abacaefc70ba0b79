import { act, fireEvent, type screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type Element = ReturnType<typeof screen.getByTestId>;

/** Requires fake timers. */
export async function setLayout(element: Element, width: number, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
  // GestureDetector installs the new callbacks asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Requires fake timers. The first event begins and activates the gesture, and the last ends it. */
export async function performGesture(testId: string, events: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(1);
  });
}
