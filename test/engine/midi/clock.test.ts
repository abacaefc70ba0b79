import { DESK_SYNTH } from '../../../dev/fakes/midi-endpoints';
import { runWithMidi, type MidiRig } from '../../support/engine-midi';
import { buildProject, buildSynth, type ProjectOptions } from '../../support/engine-projects';
import { ROW_FRAMES } from '../../support/engine-rendering';

const [SONG_POSITION, PULSE, START, CONTINUE, STOP] = [0xf2, 0xf8, 0xfa, 0xfb, 0xfc];

function runWithClock(options: Partial<ProjectOptions>, runTest: (rig: MidiRig) => unknown) {
  return runWithMidi(
    buildProject({ tracks: [{ instrument: buildSynth() }], ...options }),
    (rig) => {
      rig.port.setOutputOptions([
        { endpointId: DESK_SYNTH.id, sendsClock: true, latencyOffsetMs: 0 },
      ]);
      return runTest(rig);
    },
  );
}

test('a song of two beats sends Start, 48 pulses and Stop, to the chosen port only', () =>
  runWithClock({ rows: 8 }, ({ engine, renderMessages }) => {
    engine.playSong();

    const statuses = [START, ...Array<number>(48).fill(PULSE), STOP];
    expect(renderMessages(10 * ROW_FRAMES)).toMatchObject(
      statuses.map((status) => ({ endpointId: DESK_SYNTH.id, bytes: [status] })),
    );
  }));

test.each([4, 5, 16])('pulses are even under swing at %i rows per beat', (rowsPerBeat) =>
  runWithClock({ rows: 64, swingPct: 60 }, async ({ engine, renderMessages }) => {
    await engine.editProject((project) => (project.patterns[0]!.rowsPerBeat = rowsPerBeat));
    engine.playSong();

    const pulses = renderMessages(8 * ROW_FRAMES).filter(({ bytes }) => bytes[0] === PULSE);

    expect(pulses.length).toBeGreaterThanOrEqual(48);
    pulses.forEach(({ timeMs }, index) => expect(timeMs).toBeCloseTo((index * 500) / 24, 1));
  }),
);

test('starting within the song sends its position and Continue', () =>
  runWithClock({}, ({ engine, renderBytes }) => {
    engine.playSong({ startRow: 6 });

    expect(renderBytes(480)).toEqual([[SONG_POSITION, 6, 0], [CONTINUE], [PULSE]]);
  }));

test('Start waits for the end of the count-in', () =>
  runWithClock({}, ({ engine, renderMessages }) => {
    engine.playSong({ countInBeats: 1 });

    expect(renderMessages(5 * ROW_FRAMES)[0]).toMatchObject({ bytes: [START], timeMs: 500 });
  }));

test('switching the clock off during playback sends Stop', () =>
  runWithClock({}, ({ engine, port, renderBytes }) => {
    engine.playSong();
    renderBytes(ROW_FRAMES);

    port.setOutputOptions([]);

    expect(renderBytes(ROW_FRAMES)).toEqual([[STOP]]);
  }));
