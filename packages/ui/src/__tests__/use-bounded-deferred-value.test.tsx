import { act, renderAsync, screen } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { Text } from 'react-native';

import {
  reportUrgentUpdate,
  useBoundedDeferredValue,
} from '../foundation/use-bounded-deferred-value';

jest.useFakeTimers();

const PENDING_PROMISE = new Promise(() => {});

/** Suspends the deferred render of each later text, which therefore never commits. */
function StarvedText({ text }: { text: string }) {
  const shownText = useBoundedDeferredValue(text);
  if (useDeferredValue(text) !== 'first') use(PENDING_PROMISE);
  return <Text>{shownText}</Text>;
}

async function renderStarvedChange() {
  await renderAsync(<StarvedText text="first" />, { wrapper: Suspense });
  await screen.rerenderAsync(<StarvedText text="second" />);
}

test('the previous value stays while the deferred render is pending', async () => {
  await renderStarvedChange();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('a deferred render that is only slow is not cut short', async () => {
  await renderStarvedChange();
  await act(() => jest.advanceTimersByTimeAsync(900));
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('the new value is shown after 100 ms once another update has restarted the render', async () => {
  await renderStarvedChange();
  reportUrgentUpdate();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('the newest value is shown after 100 ms once the value has changed again', async () => {
  await renderStarvedChange();
  await screen.rerenderAsync(<StarvedText text="third" />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('third')).toBeOnTheScreen();
});

test('the new value is shown after a second in any case', async () => {
  await renderStarvedChange();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('second')).toBeOnTheScreen();
});
