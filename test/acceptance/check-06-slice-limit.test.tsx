import { fireEvent, screen } from '@testing-library/react-native';

import { buildCueChunk, buildWav } from '../support/audio-file-fixtures';
import { openSamplerEditor, pressButton } from '../support/open-sampler';

test('a 49th marker is refused with a message', async () => {
  const cues = buildCueChunk(Array.from({ length: 48 }, (_, index) => 100 * index));
  const bytes = buildWav({ data: Buffer.alloc(2 * 4800), chunksAfter: [cues] });
  await openSamplerEditor([{ name: 'Break.wav', bytes }]);
  expect(await screen.findByText('48 of 48 slices')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'By hand' }));
  await pressButton('Add marker');

  expect(await screen.findByText('A sample holds up to 48 slices.')).toBeOnTheScreen();
  expect(screen.getByText('48 of 48 slices')).toBeOnTheScreen();
});
