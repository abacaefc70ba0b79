import type { MidiEndpoint } from '@polyrow/contracts';

export const KEYBOARD: MidiEndpoint = {
  id: 'keyboard',
  name: 'Keyboard 49',
  connection: 'usb',
  isInput: true,
};
export const BLUETOOTH_PADS: MidiEndpoint = {
  id: 'pads',
  name: 'Pocket Pads',
  connection: 'bluetooth',
  isInput: true,
};
export const DESK_SYNTH: MidiEndpoint = {
  id: 'synth',
  name: 'Desk Synth',
  connection: 'usb',
  isInput: false,
};
export const VIRTUAL_INPUT: MidiEndpoint = {
  id: 'virtual-input',
  name: 'Virtual port',
  connection: 'virtual',
  isInput: true,
};
export const VIRTUAL_OUTPUT: MidiEndpoint = {
  id: 'virtual-output',
  name: 'Virtual port',
  connection: 'virtual',
  isInput: false,
};

export const DEFAULT_ENDPOINTS = [KEYBOARD, DESK_SYNTH, VIRTUAL_INPUT, VIRTUAL_OUTPUT];
/** Those that the dev panel unplugs. */
export const HARDWARE_ENDPOINTS = [KEYBOARD, BLUETOOTH_PADS, DESK_SYNTH];
