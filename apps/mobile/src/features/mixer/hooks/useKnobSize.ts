import { useLayoutClass } from '@polyrow/ui';

const WIDE_KNOB_SIZE = 64;

/** Undefined for the knob's own default. */
export function useKnobSize(): number | undefined {
  return useLayoutClass() === 'wide' ? WIDE_KNOB_SIZE : undefined;
}
