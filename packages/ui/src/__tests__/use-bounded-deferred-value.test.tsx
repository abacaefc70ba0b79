import { act, renderAsync, screen } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { Text } from 'react-native';

import { useBoundedDeferredValue } from '../foundation/use-bounded-deferred-value';

jest.useFakeTimers();

const PENDING_PROMISE = new Promise(() => {});

/** Suspends the deferred render of "second", which therefore never commits. */
function StarvedText({ text }: { text: string }) {
  const shownText = useBoundedDeferredValue(text);
  if (useDeferredValue(text) === 'second') use(PENDING_PROMISE);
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

test('the new value is shown after the timeout, although the deferred render is pending', async () => {
  await renderStarvedChange();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText('second')).toBeOnTheScreen();
});
