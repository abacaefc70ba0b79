import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { HardwareKeyEvent, HardwareKeys } from '@polyrow/contracts';

import { ActionListSheet, ModalSheet, presentToast, Select, TextPromptSheet, UiProvider } from '..';

jest.useFakeTimers();

const OPTIONS = [
  { value: 'straight', label: 'Straight' },
  { value: 'shuffle', label: 'Shuffle' },
];
const ESCAPE: HardwareKeyEvent = {
  code: 'Escape',
  character: null,
  isDown: true,
  isRepeat: false,
  hasShift: false,
  hasAlt: false,
  hasCommand: false,
};

function renderWithProvider(children: ReactNode, hardwareKeys?: HardwareKeys) {
  render(<UiProvider hardwareKeys={hardwareKeys}>{children}</UiProvider>);
}

describe('ModalSheet', () => {
  it('asks to close on a backdrop press', () => {
    const onClose = jest.fn();
    renderWithProvider(
      <ModalSheet isOpen title="Export" onClose={onClose}>
        {null}
      </ModalSheet>,
    );
    fireEvent.press(screen.getByLabelText('Close sheet'));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the keyboard when it opens', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    renderWithProvider(
      <ModalSheet isOpen title="Export" onClose={jest.fn()}>
        {null}
      </ModalSheet>,
    );
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  it('closes only the topmost sheet on Escape', () => {
    const onClose = jest.fn();
    const subscribeToKeys = jest.fn((_listener: (event: HardwareKeyEvent) => void) => () => {});
    renderWithProvider(
      <ModalSheet isOpen title="Track" onClose={onClose}>
        <Select label="Groove" options={OPTIONS} value="straight" onChange={jest.fn()} />
      </ModalSheet>,
      { subscribeToKeys },
    );
    fireEvent.press(screen.getByLabelText('Groove, Straight'));
    expect(screen.getByText('Shuffle')).toBeOnTheScreen();

    act(() => subscribeToKeys.mock.lastCall?.[0](ESCAPE));

    expect(screen.queryByText('Shuffle')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('Select shows the option chosen in its sheet', () => {
  function GrooveSelect() {
    const [value, setValue] = useState('straight');
    return <Select label="Groove" options={OPTIONS} value={value} onChange={setValue} />;
  }
  renderWithProvider(<GrooveSelect />);
  fireEvent.press(screen.getByLabelText('Groove, Straight'));
  fireEvent.press(screen.getByRole('radio', { name: 'Shuffle' }));
  expect(screen.getByLabelText('Groove, Shuffle')).toBeOnTheScreen();
});

it('ActionListSheet runs an action only after its confirmation', () => {
  const onPress = jest.fn();
  const confirmation = {
    title: 'Delete this project?',
    message: 'This is final.',
    confirmLabel: 'Delete',
  };
  renderWithProvider(
    <ActionListSheet
      isOpen
      title="Low Orbit"
      onClose={jest.fn()}
      actions={[{ label: 'Delete project', confirmation, onPress }]}
    />,
  );
  fireEvent.press(screen.getByText('Delete project'));
  expect(onPress).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('TextPromptSheet', () => {
  function typeName(text: string) {
    const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
    renderWithProvider(
      <TextPromptSheet
        isOpen
        title="Rename"
        label="Name"
        initialValue="Intro"
        validate={(name) => (name === '' ? 'Enter a name.' : null)}
        {...callbacks}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    return callbacks;
  }

  it('submits the trimmed text', () => {
    const { onSubmit } = typeName('  Drop ');
    fireEvent.press(screen.getByText('Save'));
    expect(onSubmit).toHaveBeenCalledWith('Drop');
  });

  it('shows the error instead of submitting invalid text', () => {
    const { onSubmit } = typeName('  ');
    fireEvent.press(screen.getByText('Save'));
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('ignores a backdrop press once the text is edited', () => {
    const { onClose } = typeName('Drop');
    fireEvent.press(screen.getByLabelText('Close sheet'));
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('a toast hides after its display time', () => {
  renderWithProvider(null);
  act(() => presentToast({ tone: 'error', title: 'No audio in video' }));
  expect(screen.getByText('No audio in video')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('No audio in video')).toBeNull();
});
