import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  BreakpointGraph,
  EnvelopeGraph,
  Knob,
  PianoKeyboard,
  ReorderableList,
  Slider,
  UiProvider,
} from '..';

jest.useFakeTimers();

function renderControl(element: ReactElement) {
  render(element, { wrapper: UiProvider });
}

async function performGesture(testId: string, events: Record<string, number>[] = []) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    jest.runOnlyPendingTimers();
  });
}

function performAccessibilityAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function setLayout(testId: string, width: number, height: number) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } });
  // GestureDetector installs the new callbacks asynchronously.
  await act(() => jest.runOnlyPendingTimersAsync());
}

describe('Knob', () => {
  function renderKnob() {
    const events: (string | number)[] = [];
    renderControl(
      <Knob
        label="Cutoff"
        value={0.5}
        valueText="1 kHz"
        defaultValue={0.25}
        onChangeStart={() => events.push('start')}
        onChange={(value) => events.push(value)}
        onChangeEnd={() => events.push('end')}
      />,
    );
    return events;
  }

  it('reports an upward drag as one gesture that stops at 1', async () => {
    const events = renderKnob();
    await performGesture('Cutoff-drag', [
      { translationY: 0 },
      { translationY: 0 },
      { translationY: -50 },
      { translationY: -500 },
    ]);
    expect(events).toEqual(['start', 0.75, 1, 'end']);
  });

  it('resets on a double tap', async () => {
    const events = renderKnob();
    await performGesture('Cutoff-reset');
    expect(events).toEqual(['start', 0.25, 'end']);
  });

  it('steps for a screen reader', () => {
    const events = renderKnob();
    performAccessibilityAction('Cutoff', 'decrement');
    expect(events).toEqual(['start', 0.45, 'end']);
  });
});

it('Slider jumps to the step nearest a tap', async () => {
  const onChange = jest.fn();
  renderControl(
    <Slider
      testID="swing"
      label="Swing"
      min={10}
      max={20}
      step={1}
      value={10}
      valueText="10"
      onChange={onChange}
    />,
  );
  await setLayout('swing', 126, 44);
  await performGesture('swing-tap', [{ state: State.ACTIVE, x: 85 }]);
  expect(onChange).toHaveBeenCalledWith(17);
});

describe('PianoKeyboard', () => {
  const callbacks = { onNoteOn: jest.fn(), onNoteOff: jest.fn() };
  const createKeyboard = (firstNote: number) => (
    <PianoKeyboard firstNote={firstNote} octaveCount={2} formatNote={String} {...callbacks} />
  );

  afterEach(() => jest.clearAllMocks());

  it('plays and releases a touched key', async () => {
    renderControl(createKeyboard(48));
    await performGesture('note-61');
    expect(callbacks.onNoteOn.mock.calls).toEqual([[61]]);
    expect(callbacks.onNoteOff.mock.calls).toEqual([[61]]);
  });

  it("plays a key on VoiceOver's double tap", () => {
    renderControl(createKeyboard(48));
    fireEvent(screen.getByLabelText('50'), 'accessibilityTap');
    act(() => jest.runOnlyPendingTimers());
    expect(callbacks.onNoteOn.mock.calls).toEqual([[50]]);
  });

  it('releases the original note when the octave changes under a held key', () => {
    renderControl(createKeyboard(48));
    performAccessibilityAction('48', 'activate');
    screen.rerender(createKeyboard(60));
    act(() => jest.runOnlyPendingTimers());
    expect(callbacks.onNoteOff.mock.calls).toEqual([[48]]);
  });

  it('releases held keys when it unmounts', () => {
    renderControl(createKeyboard(48));
    performAccessibilityAction('48', 'activate');
    performAccessibilityAction('52', 'activate');
    screen.unmount();
    expect(callbacks.onNoteOff.mock.calls).toEqual([[48], [52]]);
  });
});

describe('ReorderableList', () => {
  function renderList() {
    const onMove = jest.fn();
    renderControl(
      <ReorderableList
        items={['Intro', 'Drop']}
        getKey={String}
        getLabel={String}
        renderItem={(_item, _index, { handle }) => handle}
        onMove={onMove}
      />,
    );
    return onMove;
  }

  it('moves an item for a screen reader', () => {
    const onMove = renderList();
    performAccessibilityAction('Reorder Intro', 'moveLater');
    expect(onMove).toHaveBeenCalledWith(0, 1);
  });

  it('does not move the first item earlier', () => {
    const onMove = renderList();
    performAccessibilityAction('Reorder Intro', 'moveEarlier');
    expect(onMove).not.toHaveBeenCalled();
  });
});

it('EnvelopeGraph changes only the dragged stage', async () => {
  const onChange = jest.fn();
  renderControl(
    <EnvelopeGraph
      label="Amp"
      value={{ attack: 0, decay: 1, sustain: 0.5, release: 1 }}
      onChange={onChange}
    />,
  );
  await setLayout('Amp', 220, 120);
  await performGesture('Amp-drag', [
    { x: 18, y: 10 },
    { x: 18, y: 10 },
    { x: 200, y: 10 },
  ]);
  expect(onChange).toHaveBeenLastCalledWith({ attack: 1 });
});

describe('BreakpointGraph', () => {
  const FIRST_POINT = { x: 0, y: 0 };

  /** The plot is 100 points square, inside a padding of 12. */
  async function renderGraph(maxPointCount?: number) {
    const callbacks = { onChange: jest.fn(), onLimit: jest.fn() };
    renderControl(
      <BreakpointGraph
        label="Lane"
        points={[FIRST_POINT]}
        xMax={10}
        formatY={String}
        maxPointCount={maxPointCount}
        {...callbacks}
      />,
    );
    await setLayout('Lane', 124, 124);
    return callbacks;
  }

  it('adds a snapped point on a tap', async () => {
    const { onChange } = await renderGraph();
    await performGesture('Lane-tap', [{ state: State.ACTIVE, x: 65, y: 37 }]);
    expect(onChange).toHaveBeenCalledWith([FIRST_POINT, { x: 5, y: 0.75 }]);
  });

  it('refuses a point past the limit', async () => {
    const { onChange, onLimit } = await renderGraph(1);
    await performGesture('Lane-tap', [{ state: State.ACTIVE, x: 65, y: 37 }]);
    expect(onChange).not.toHaveBeenCalled();
    expect(onLimit).toHaveBeenCalledTimes(1);
  });

  it('deletes a point on a long press', async () => {
    const { onChange } = await renderGraph();
    await performGesture('Lane-long-press', [{ state: State.ACTIVE, x: 14, y: 110 }]);
    expect(onChange).toHaveBeenCalledWith([]);
  });
});
