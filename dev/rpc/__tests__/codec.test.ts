import { isServiceError, ServiceError } from '@polyrow/contracts';

import { decodeMessage, encodeMessage } from '../codec';

test.each([Float32Array.of(0.5, -1), Float64Array.of(0.1), Int32Array.of(-7)])(
  'keeps the type of %p',
  (values) => {
    expect(decodeMessage(encodeMessage({ values }))).toStrictEqual({ values });
  },
);

test('sends only the viewed part of a buffer', () => {
  const values = Float32Array.of(1, 2, 3).subarray(1, 2);

  expect(decodeMessage(encodeMessage(values))).toStrictEqual(Float32Array.of(2));
});

test('keeps the code of a ServiceError', () => {
  const error = decodeMessage(encodeMessage(new ServiceError('storageFull')));

  expect(isServiceError(error, 'storageFull')).toBe(true);
});
