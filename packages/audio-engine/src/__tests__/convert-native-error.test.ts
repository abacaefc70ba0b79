import { convertNativeError } from '../convert-native-error';

test.each(['storageFull: no space', 'AudioEngine.exportAudio(...): storageFull: no space'])(
  'converts "%s" to a ServiceError',
  (message) => {
    expect(convertNativeError(new Error(message))).toMatchObject({
      name: 'ServiceError',
      code: 'storageFull',
    });
  },
);

test('returns an error without a code unchanged', () => {
  const error = new Error('sampleRate=0 is outside [8000, 192000]');

  expect(convertNativeError(error)).toBe(error);
});
