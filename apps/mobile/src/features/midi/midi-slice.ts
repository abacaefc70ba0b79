import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MIDI_CONNECTIONS, type MidiEndpoint } from '@polyrow/contracts';

export const MAX_LATENCY_OFFSET_MS = 200;

const knownPortSchema = z.object({
  id: z.string(),
  name: z.string(),
  connection: z.enum(MIDI_CONNECTIONS),
  isInput: z.boolean(),
  isEnabled: z.boolean(),
  sendsClock: z.boolean(),
  latencyOffsetMs: z.int().min(-MAX_LATENCY_OFFSET_MS).max(MAX_LATENCY_OFFSET_MS),
});

const macroControlSchema = z.object({ macroIndex: z.int(), channel: z.int(), controller: z.int() });

/** They belong to the device, not to a project. An invalid list is replaced by an empty one. */
export const midiSettingsSchema = z.object({
  ports: z.array(knownPortSchema).catch(() => []),
  macroControls: z.array(macroControlSchema).catch(() => []),
});

export type MidiSettings = z.infer<typeof midiSettingsSchema>;
/** An endpoint that has been connected at some time. isEnabled applies to inputs. */
export type KnownPort = z.infer<typeof knownPortSchema>;
export type PortOptions = Pick<KnownPort, 'isEnabled' | 'sendsClock' | 'latencyOffsetMs'>;
/** A hardware knob that moves a macro of whichever track is selected. */
export type MacroControl = z.infer<typeof macroControlSchema>;

interface MidiState {
  settings: MidiSettings;
  connectedIds: string[];
  learningMacroIndex: number | null;
}

const initialState: MidiState = {
  settings: midiSettingsSchema.parse({}),
  connectedIds: [],
  learningMacroIndex: null,
};

/** Hardware plays as soon as it is plugged in. Other apps play only when asked to. */
function createKnownPort(endpoint: MidiEndpoint): KnownPort {
  const isEnabled = endpoint.connection !== 'virtual';
  return { ...endpoint, isEnabled, sendsClock: false, latencyOffsetMs: 0 };
}

export const midiSlice = createSlice({
  name: 'midi',
  initialState,
  reducers: {
    midiSettingsLoaded(state, action: PayloadAction<MidiSettings>) {
      state.settings = action.payload;
    },
    endpointsChanged(state, action: PayloadAction<MidiEndpoint[]>) {
      state.connectedIds = action.payload.map(({ id }) => id);
      for (const endpoint of action.payload) {
        const port = state.settings.ports.find(({ id }) => id === endpoint.id);
        if (port) Object.assign(port, endpoint);
        else state.settings.ports.push(createKnownPort(endpoint));
      }
    },
    portOptionsChanged(state, action: PayloadAction<{ id: string } & Partial<PortOptions>>) {
      const port = state.settings.ports.find(({ id }) => id === action.payload.id);
      if (port) Object.assign(port, action.payload);
    },
    portForgotten({ settings }, action: PayloadAction<string>) {
      settings.ports = settings.ports.filter(({ id }) => id !== action.payload);
    },
    learningMacroChanged(state, action: PayloadAction<number | null>) {
      state.learningMacroIndex = action.payload;
    },
    /** A macro has one knob, and a knob one macro. */
    macroControlLearned(state, { payload: learned }: PayloadAction<MacroControl>) {
      const unaffected = state.settings.macroControls.filter(
        ({ macroIndex, channel, controller }) =>
          macroIndex !== learned.macroIndex &&
          (channel !== learned.channel || controller !== learned.controller),
      );
      state.settings.macroControls = [...unaffected, learned];
      state.learningMacroIndex = null;
    },
    macroControlRemoved({ settings }, action: PayloadAction<number>) {
      settings.macroControls = settings.macroControls.filter(
        ({ macroIndex }) => macroIndex !== action.payload,
      );
    },
  },
});

export const {
  midiSettingsLoaded,
  endpointsChanged,
  portOptionsChanged,
  portForgotten,
  learningMacroChanged,
  macroControlLearned,
  macroControlRemoved,
} = midiSlice.actions;
