import { fireEvent, screen } from '@testing-library/react-native';

import { ServiceError } from '@polyrow/contracts';

import {
  buildCueChunk,
  buildWav,
  encodeIntegers,
} from '../../../../../../test/support/audio-file-fixtures';
import { openSamplerEditor, pressButton } from '../../../../../../test/support/open-sampler';

const SLICED_FILE = {
  name: 'Break.wav',
  bytes: buildWav({ chunksAfter: [buildCueChunk([0, 4])] }),
};

test('a pad plays its slice', async () => {
  const { audioEngine } = await openSamplerEditor([SLICED_FILE]);
  const startNote = jest.spyOn(audioEngine, 'startNote');
  const pad = await screen.findByRole('button', { name: /^Slice 1,/ });
  fireEvent(pad, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(startNote).toHaveBeenCalledWith(expect.objectContaining({ sliceIndex: 1 }));
});

test('Normalize sets the gain from the peak', async () => {
  await openSamplerEditor([
    { name: 'Quiet.wav', bytes: buildWav({ data: encodeIntegers([0.125, -0.5], 2) }) },
  ]);
  fireEvent.press(screen.getByRole('tab', { name: 'Key map' }));
  await pressButton('Normalize');
  expect(await screen.findByText('+6 dB')).toBeOnTheScreen();
});

test('slicing a long sample can be cancelled from the progress sheet', async () => {
  const { sampleTools } = await openSamplerEditor([
    { name: 'Long.wav', bytes: buildWav({ sampleRate: 8000, data: Buffer.alloc(2 * 8000 * 60) }) },
  ]);
  const detectTransients = jest
    .spyOn(sampleTools, 'detectTransients')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Auto-slice');
  expect(await screen.findByText('Finding hits')).toBeOnTheScreen();

  await pressButton('Cancel');
  const options = detectTransients.mock.calls[0]?.[5];
  options?.onProgress?.(0.5);

  expect(options?.signal?.aborted).toBe(true);
});

test('a stepper moves the trim without a drag', async () => {
  await openSamplerEditor([{ name: 'Hit.wav', bytes: buildWav({ data: Buffer.alloc(2000) }) }]);
  fireEvent.press(screen.getByRole('tab', { name: 'Key map' }));
  await pressButton('Increase Trim start time');
  expect(await screen.findByText(/^0\.001 – /)).toBeOnTheScreen();
});

test('a vintage character sets its bit depth', async () => {
  await openSamplerEditor([SLICED_FILE]);
  fireEvent.press(screen.getByRole('radio', { name: 'Vintage B' }));
  expect(await screen.findByRole('button', { name: 'Bit depth, 8 bit' })).toBeOnTheScreen();
});

test('a missing sample is named and can be relinked', async () => {
  const { sampleTools, filePicker } = await openSamplerEditor([SLICED_FILE]);
  const readPeaks = jest
    .spyOn(sampleTools, 'readPeaks')
    .mockRejectedValue(new ServiceError('fileNotFound'));
  fireEvent(screen.getByTestId('waveform-plot'), 'layout', {
    nativeEvent: { layout: { width: 366, height: 120 } },
  });
  expect(await screen.findByText('“Break” is missing')).toBeOnTheScreen();

  readPeaks.mockRestore();
  filePicker.queueSelection([SLICED_FILE]);
  await pressButton('Relink');

  expect(await screen.findByTestId('waveform')).toBeOnTheScreen();
});
