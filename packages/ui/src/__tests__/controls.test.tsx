import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import {
  LabelButton,
  NumberStepper,
  SegmentedControl,
  setHapticsEnabled,
  setHapticsSuspended,
  Switch,
  type NumberStepperProps,
} from '..';

jest.mock('expo-haptics');
jest.useFakeTimers();

afterEach(() => {
  setHapticsEnabled(true);
  setHapticsSuspended(false);
  jest.clearAllMocks();
});

async function pressButton(props: { isDisabled?: boolean; isAtLimit?: boolean } = {}) {
  const onPress = jest.fn();
  render(<LabelButton label="Add track" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Add track' }));
  return onPress;
}

describe('LabelButton', () => {
  it('ignores a press while disabled', async () => {
    const onPress = await pressButton({ isDisabled: true });
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a press at a limit', async () => {
    const onPress = await pressButton({ isAtLimit: true });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('triggers one haptic per press', async () => {
    await pressButton();
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('triggers no haptic when the setting is off', async () => {
    setHapticsEnabled(false);
    await pressButton();
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });

  it('triggers no haptic while suspended for recording', async () => {
    setHapticsSuspended(true);
    await pressButton();
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });
});

describe('NumberStepper', () => {
  function ControlledNumberStepper({
    value: initialValue = 1,
    ...props
  }: Partial<NumberStepperProps>) {
    const [value, setValue] = useState(initialValue);
    return (
      <NumberStepper label="Rows" min={0} max={4} value={value} onChange={setValue} {...props} />
    );
  }

  function holdIncrease() {
    fireEvent(screen.getByLabelText('Increase Rows'), 'longPress');
    for (let count = 0; count < 10; count++) act(() => jest.advanceTimersByTime(70));
    fireEvent(screen.getByLabelText('Increase Rows'), 'pressOut');
  }

  it('adds fractional steps without rounding error', () => {
    render(<ControlledNumberStepper value={0.2} step={0.1} />);
    fireEvent.press(screen.getByLabelText('Increase Rows'));
    expect(screen.getByLabelText('Rows')).toHaveAccessibilityValue({ text: '0.3' });
  });

  it('reports a press past the maximum', () => {
    const onLimit = jest.fn();
    render(<ControlledNumberStepper value={4} onLimit={onLimit} />);
    fireEvent.press(screen.getByLabelText('Increase Rows'));
    expect(onLimit).toHaveBeenCalledTimes(1);
  });

  it('repeats up to the maximum while held', () => {
    render(<ControlledNumberStepper />);
    holdIncrease();
    expect(screen.getByLabelText('Rows')).toHaveAccessibilityValue({ text: '4' });
  });

  it('reports a hold as one gesture', () => {
    const boundaries = { onChangeStart: jest.fn(), onChangeEnd: jest.fn() };
    render(<ControlledNumberStepper {...boundaries} />);
    holdIncrease();
    expect(boundaries.onChangeStart).toHaveBeenCalledTimes(1);
    expect(boundaries.onChangeEnd).toHaveBeenCalledTimes(1);
  });
});

it('SegmentedControl reports the pressed option', () => {
  const onChange = jest.fn();
  const options = [
    { value: 16, label: '16 bit' },
    { value: 24, label: '24 bit' },
  ];
  render(<SegmentedControl label="Bit depth" options={options} value={16} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name: '24 bit', checked: false }));
  expect(onChange).toHaveBeenCalledWith(24);
});

it('Switch reports the opposite value', () => {
  const onChange = jest.fn();
  render(<Switch label="Metronome" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});
