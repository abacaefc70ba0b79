import { createEventSource, type OperationOptions } from '@polyrow/contracts';

import { createCallDispatcher } from '../call-dispatcher';

const CALL_ID = 7;

function createDispatcherFor(method: (...values: never[]) => unknown) {
  const invokeCallback = jest.fn();
  return { invokeCallback, ...createCallDispatcher({ service: { method } }, invokeCallback) };
}

function createCall(...values: unknown[]) {
  return { serviceName: 'service', methodName: 'method', arguments: values };
}

test('refuses a nested path that leaves the profile directory', async () => {
  const { callMethod } = createDispatcherFor(jest.fn());

  await expect(callMethod(createCall({ paths: ['a/../../b.wav'] }))).rejects.toThrow('".."');
});

test('refuses an inherited method', async () => {
  const { callMethod } = createDispatcherFor(jest.fn());

  await expect(callMethod({ ...createCall(), methodName: 'constructor' })).rejects.toThrow(
    'has no',
  );
});

test('forwards the progress of an operation', async () => {
  const { runOperation, invokeCallback } = createDispatcherFor(({ onProgress }: OperationOptions) =>
    onProgress?.(0.5),
  );

  await runOperation(CALL_ID, createCall());

  expect(invokeCallback).toHaveBeenCalledWith(CALL_ID, 0.5);
});

test('aborts an operation that the page cancels', async () => {
  const { runOperation, cancelCall } = createDispatcherFor(
    ({ signal }: OperationOptions) =>
      new Promise((resolve) => signal?.addEventListener('abort', () => resolve('aborted'))),
  );

  const operation = runOperation(CALL_ID, createCall());
  cancelCall(CALL_ID);

  await expect(operation).resolves.toBe('aborted');
});

test('ends subscriptions when the page disconnects', () => {
  const events = createEventSource<string>();
  const { startSubscription, cancelAllCalls, invokeCallback } = createDispatcherFor(
    events.addListener,
  );
  startSubscription(CALL_ID, createCall());

  events.emitEvent('before');
  cancelAllCalls();
  events.emitEvent('after');

  expect(invokeCallback.mock.calls).toEqual([[CALL_ID, 'before']]);
});
