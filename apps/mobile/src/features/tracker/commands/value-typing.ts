import { selectInstruments } from '@/features/project/selectors';
import { findTypedLetter } from '@/features/shortcuts/key-matching';
import type { AppThunk } from '@/store/types';
import type { HardwareKeyEvent } from '@polyrow/contracts';
import { COMMAND_CODES } from '@polyrow/project';

import {
  selectCursor,
  selectCursorCommand,
  selectCursorStep,
  selectGestureId,
  selectValueFormat,
} from '../selectors';
import { digitsTyped } from '../tracker-slice';
import { advanceCursor } from './cursor-commands';
import { enterCommand, enterCommandValue, enterInstrument, enterVelocity } from './field-commands';

function enterTypedValue(value: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { field, commandIndex } = selectCursor(state);
    const gestureId = selectGestureId(state);
    const instrument = selectInstruments(state)[value - 1];
    if (field === 'command') dispatch(enterCommandValue(commandIndex, value, gestureId));
    else if (field === 'volume') dispatch(enterVelocity(value, gestureId));
    else if (instrument) dispatch(enterInstrument(instrument.id, gestureId));
  };
}

/** Each digit takes effect at once; the field's last digit also advances the cursor. */
function typeDigit(digit: string, radix: number, digitCount: number): AppThunk {
  return (dispatch, getState) => {
    const digits = getState().tracker.typedDigits + digit;
    dispatch(digitsTyped(digits));
    dispatch(enterTypedValue(parseInt(digits, radix)));
    if (digits.length >= digitCount) dispatch(advanceCursor());
  };
}

/** Typing the letter again steps through the commands that start with it. */
function typeCommandLetter(letter: string): AppThunk {
  return (dispatch, getState) => {
    const currentCode = selectCursorCommand(getState())?.code;
    const usedCodes = selectCursorStep(getState())?.cmds.map(({ code }) => code) ?? [];
    const codes = COMMAND_CODES.filter(
      (code) => code.startsWith(letter) && (code === currentCode || !usedCodes.includes(code)),
    );
    const nextCode = codes[(codes.findIndex((code) => code === currentCode) + 1) % codes.length];
    if (nextCode) dispatch(enterCommand(nextCode));
  };
}

/** Handles a key typed while the cursor is on an instrument, a volume or a command. */
export function typeIntoField(event: HardwareKeyEvent): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { field } = selectCursor(state);
    const isHexadecimal = field !== 'instrument' && selectValueFormat(state) === 'hexadecimal';
    const radix = isHexadecimal ? 16 : 10;
    const letter = findTypedLetter(event);
    const symbol = /^(?:Digit|Numpad)(\d)$/.exec(event.code)?.[1] ?? letter;
    if (symbol === null) return;

    const hasValue = field !== 'command' || selectCursorCommand(state) !== undefined;
    // C and D are digits too: they name a command with Shift, or in an empty slot.
    const isDigit = !Number.isNaN(parseInt(symbol, radix)) && !(letter && event.hasShift);
    if (isDigit && hasValue) {
      const isWide = field === 'instrument' ? selectInstruments(state).length > 99 : !isHexadecimal;
      dispatch(typeDigit(symbol, radix, isWide ? 3 : 2));
    } else if (field === 'command' && letter) {
      dispatch(typeCommandLetter(letter));
    }
  };
}
