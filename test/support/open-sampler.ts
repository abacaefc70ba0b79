import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import type { TestFile } from './scripted-file-exchange';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Launches the app and loads files into a new sampler, as a user would. */
export async function openSamplerEditor(files: TestFile[]) {
  const services = await renderApp();
  await pressButton('New project');
  fireEvent.press(await screen.findByRole('tab', { name: 'Sound' }));
  await pressButton(/^Instrument:/);
  await pressButton(/^Instruments/);
  await pressButton('New sampler');
  services.filePicker.queueSelection(files);
  await pressButton('Load files');
  // The editor is hidden from queries until the progress sheet has closed.
  await screen.findByTestId('waveform');
  return services;
}
