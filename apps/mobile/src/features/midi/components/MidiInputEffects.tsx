import { useEffect, useEffectEvent, useRef } from 'react';

import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector } from '@/store/hooks';
import { getMacroParameterPath, LIMITS } from '@polyrow/project';

import { useMidiInput } from '../hooks/useMidiInput';
import { useMidiNoteInput } from '../hooks/useMidiNoteInput';
import type { MacroControl } from '../midi-slice';

/** A hardware knob reports no touch, so a pause this long ends its gesture. */
const GESTURE_TIMEOUT_MS = 500;

interface MidiInputEffectsProps {
  isPageOpen: boolean;
}

/** Connects the MIDI inputs to the open project. It draws nothing. */
export function MidiInputEffects({ isPageOpen }: MidiInputEffectsProps) {
  const isVisible = useIsScreenVisible();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const macroControls = useAppSelector((state) => state.midi.settings.macroControls);
  const isLearning = useAppSelector((state) => state.midi.learningMacroIndex !== null);
  useMidiNoteInput(isPageOpen || !isVisible);

  if (isLearning) return null;
  return macroControls.map((control) => (
    <MacroControlEffect key={`${trackId}/${control.macroIndex}`} trackId={trackId} {...control} />
  ));
}

interface MacroControlEffectProps extends MacroControl {
  trackId: string;
}

/** Moves a macro as a finger does: one undo step for a turn, and recorded while armed. */
function MacroControlEffect({ trackId, macroIndex, channel, controller }: MacroControlEffectProps) {
  const knob = useParameterControl(trackId, getMacroParameterPath(macroIndex))?.controlProps;
  const gesture = useRef<{ timer: ReturnType<typeof setTimeout>; onEnd: () => void }>(null);

  function endGesture() {
    clearTimeout(gesture.current?.timer);
    gesture.current?.onEnd();
    gesture.current = null;
  }

  useMidiInput((event) => {
    const isOwnEvent =
      event.type === 'controlChange' &&
      event.channel === channel &&
      event.controller === controller;
    if (!isOwnEvent || knob === undefined) return;
    if (gesture.current === null) knob.onChangeStart();
    clearTimeout(gesture.current?.timer);
    gesture.current = {
      timer: setTimeout(endGesture, GESTURE_TIMEOUT_MS),
      onEnd: knob.onChangeEnd,
    };
    knob.onChange(event.value / LIMITS.maxMidiValue);
  });

  const handleUnmount = useEffectEvent(endGesture);
  useEffect(() => () => handleUnmount(), []);
  return null;
}
