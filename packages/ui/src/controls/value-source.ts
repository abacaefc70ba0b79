import { useState } from 'react';
import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A number that changes faster cannot be read. */
const TEXT_INTERVAL_MS = 200;

/** Moves a control on the UI thread, without a render. */
export interface ValueSource {
  /** The shared value that `getValue` reads. Reanimated does not subscribe to it in a function. */
  input: Pick<DerivedValue<unknown>, 'get'>;
  /** A worklet that returns a value from 0 to 1, or null for the control's own value. */
  getValue: () => number | null;
  formatValue: (value: number) => string;
}

export interface SourceTextProps {
  source: ValueSource;
  /** Null unless the control is being dragged. */
  dragValue: DerivedValue<number | null>;
  /** Shown during a drag, and while the source has no value. */
  valueText: string;
}

/** The source's value as text. Only this component renders when it changes. */
export function SourceText({ source, dragValue, valueText }: SourceTextProps) {
  const [shownValue, setShownValue] = useState<number | null>(null);
  const updatedAtMs = useSharedValue(0);

  useAnimatedReaction(
    () => (dragValue.get() === null ? source.getValue() : null),
    (value, previousValue) => {
      const isDue =
        value === null
          ? previousValue !== null
          : Date.now() - updatedAtMs.get() >= TEXT_INTERVAL_MS;
      if (!isDue) return;
      updatedAtMs.set(Date.now());
      scheduleOnRN(setShownValue, value);
    },
  );

  return shownValue === null ? valueText : source.formatValue(shownValue);
}
