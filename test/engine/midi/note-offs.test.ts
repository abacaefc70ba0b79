import fc from 'fast-check';

import { deleteTrack, type Project } from '@polyrow/project';

import type { SentMidiMessage } from '../../../dev/fakes/fake-midi-ports';
import { DESK_SYNTH, KEYBOARD, VIRTUAL_OUTPUT } from '../../../dev/fakes/midi-endpoints';
import { countRenderAllocations } from '../../../dev/node-host';
import { buildMidiTrack, runWithMidi, type MidiRig } from '../../support/engine-midi';
import { buildProject, buildStep, buildSteps, PATTERN_ID } from '../../support/engine-projects';
import { ROW_FRAMES } from '../../support/engine-rendering';

type Action = (rig: MidiRig, choice: number) => unknown;

const OUTPUT_IDS = [DESK_SYNTH.id, VIRTUAL_OUTPUT.id];
const ENDPOINT_IDS = [...OUTPUT_IDS, KEYBOARD.id];
const LOOP = { source: { kind: 'pattern', patternId: PATTERN_ID } } as const;

const pickItem = <Item>(items: readonly Item[], choice: number) => items[choice % items.length]!;
const pickTrack = (project: Project, choice: number) => pickItem(project.tracks, choice);
const pickNote = (choice: number) => 60 + (choice % 5);

function createEditAction(applyEdit: (project: Project, choice: number) => unknown): Action {
  return ({ engine }, choice) => engine.editProject((project) => applyEdit(project, choice));
}

const ACTIONS: Action[] = [
  ({ engine }) => engine.playSong(LOOP),
  ({ engine }, choice) => engine.playSong({ startRow: choice % 8 }),
  ({ engine }) => engine.stopPlayback(),
  ({ engine }, choice) => engine.setCue({ kind: 'row', row: choice % 8 }),
  ({ engine }, choice) =>
    engine.startNote({ trackId: 'track0', note: pickNote(choice), velocity: 90 }),
  ({ playBytes }, choice) => playBytes(0x90, pickNote(choice), choice % 3 === 0 ? 0 : 100),
  ({ playBytes }, choice) => playBytes(0xb0, 64, choice),
  ({ playBytes }, choice) => playBytes(0xe0, 0, choice),
  ({ port }, choice) => port.setInputTarget({ trackId: `track${choice % 3}` }),
  ({ port }) => port.sendPanic(),
  ({ port }, choice) =>
    port.setOutputOptions([
      { endpointId: DESK_SYNTH.id, sendsClock: choice % 2 === 0, latencyOffsetMs: choice - 64 },
    ]),
  ({ devices }, choice) => devices.setPluggedIn(pickItem(ENDPOINT_IDS, choice), choice % 2 === 0),
  createEditAction((project, choice) => (project.bpm = 100 + choice)),
  createEditAction((project, choice) => (pickTrack(project, choice).muted = choice < 64)),
  createEditAction((project, choice) => (pickTrack(project, choice).solo = choice < 32)),
  createEditAction((project, choice) => (pickTrack(project, choice).midiProgram = choice)),
  createEditAction(
    (project, choice) => (pickTrack(project, choice).midiChannel = choice % 4 || null),
  ),
  createEditAction(
    (project, choice) => (pickTrack(project, choice).midiPortId = pickItem(OUTPUT_IDS, choice)),
  ),
  createEditAction(
    (project, choice) =>
      project.tracks.length > 1 && deleteTrack(project, pickTrack(project, choice).id),
  ),
  createEditAction((project, choice) => {
    const step = buildStep(choice % 8, { notes: [pickNote(choice), 127] }, { PTCH: 100 + choice });
    project.patterns[0]!.cells[pickTrack(project, choice).id] = [step];
  }),
];

/** The tracks share notes and a channel, and use every way to start, move and end a note. */
function buildContestedProject(): Project {
  const ramp = {
    cc: 1,
    points: [
      { row: 0, value: 0 },
      { row: 7, value: 127 },
    ],
  };
  const commandSteps = [
    buildStep(0, { notes: [60, 62] }, { RTRG: 3 }),
    buildStep(2, { notes: [62, 60, 64] }, { GLID: 4 }),
    buildStep(4, {}, { CUT: 8, DLAY: 100 }),
    buildStep(6, { notes: [61] }),
  ];
  const tracks = [
    buildMidiTrack(buildSteps([0, 1, 4], { notes: [60, 64], durationRows: 6 }), {
      ccLanes: [ramp],
    }),
    buildMidiTrack(commandSteps, { kind: 'synth' }),
    buildMidiTrack(buildSteps([0, 5]), { midiPortId: VIRTUAL_OUTPUT.id }),
  ];
  return buildProject({ tracks, rows: 8, swingPct: 40 });
}

/** Fails on a doubled note-on, a stray note-off or a timestamp out of order. */
function listSoundingNotes(messages: SentMidiMessage[]): string[] {
  const sounding = new Set<string>();
  const timesByEndpointId = new Map<string, number>();
  for (const { endpointId, bytes, timeMs } of messages) {
    const [status = 0, note] = bytes;
    if (timeMs < (timesByEndpointId.get(endpointId) ?? 0))
      throw new Error(`timeMs=${timeMs} is out of order`);
    timesByEndpointId.set(endpointId, timeMs);
    const key = `${endpointId} channel=${status & 0x0f} note=${note}`;
    if (status >> 4 === 0x8 && !sounding.delete(key)) throw new Error(`${key} is not sounding`);
    if (status >> 4 !== 0x9) continue;
    if (sounding.has(key)) throw new Error(`${key} is already sounding`);
    sounding.add(key);
  }
  return [...sounding];
}

const actionsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    choice: fc.nat(127),
    frameCount: fc.oneof(fc.nat(300), fc.nat(ROW_FRAMES)),
  }),
  { minLength: 30 },
);

test('every note-on gets one note-off, whatever is edited, stopped or unplugged', () => {
  const property = fc.asyncProperty(actionsArbitrary, (actions) =>
    runWithMidi(buildContestedProject(), async (rig) => {
      rig.engine.playSong(LOOP);
      const messages = rig.renderMessages(ROW_FRAMES);
      expect(listSoundingNotes(messages)).not.toEqual([]);

      for (const { action, choice, frameCount } of actions) {
        await action(rig, choice);
        messages.push(...rig.renderMessages(frameCount));
      }
      rig.port.setEnabledInputs([]);
      rig.renderFrames(ROW_FRAMES);
      rig.engine.stopPlayback();
      for (const id of OUTPUT_IDS) rig.devices.setPluggedIn(id, true);
      messages.push(...rig.renderMessages(ROW_FRAMES));

      expect(listSoundingNotes(messages)).toEqual([]);
    }),
  );

  return fc.assert(property, { seed: 1, numRuns: Number(process.env.ENGINE_RUN_COUNT ?? 40) });
});

test('MIDI input and output allocate nothing on the audio thread', () => {
  const property = fc.asyncProperty(actionsArbitrary, (actions) =>
    runWithMidi(buildContestedProject(), async (rig) => {
      rig.engine.playSong(LOOP);
      expect(countRenderAllocations(ROW_FRAMES)).toBe(0);
      expect(rig.devices.takeSentMessages()).not.toEqual([]);

      for (const { action, choice, frameCount } of actions) {
        await action(rig, choice);
        expect(countRenderAllocations(frameCount)).toBe(0);
      }
    }),
  );

  return fc.assert(property, { seed: 1, numRuns: 5 });
});
