import { act } from '@testing-library/react-native';

import { changeParameter } from '@/features/parameters/parameter-commands';

import { renderMixer } from '../../../../../../test/support/render-mixer';
import * as faderLaw from '../fader-law';

test('a fader move renders only its own strip', async () => {
  const { dispatch } = await renderMixer();
  const formatVolume = jest.spyOn(faderLaw, 'formatVolume');
  await act(async () => {
    dispatch(changeParameter({ trackId: 'track0', path: 'mixer.volumeDb' }, -6));
  });
  expect(formatVolume.mock.calls).toEqual([[-6]]);
});
