import { getSteps, getTrackLengthRows, listParameterTargets } from '@polyrow/project';

import { loadDemoProject } from '../bundled-demo';

const demo = loadDemoProject();
const steps = demo.patterns.flatMap((pattern) => Object.values(pattern.cells).flat());
const commands = steps.flatMap((step) => step.cmds);

test('the demo has the eight tracks at 170 BPM', () => {
  const names = ['Drums', 'Break', 'Bass', 'Keys', 'Pad', 'Lead', 'Bells', 'Texture'];
  expect(demo).toMatchObject({ bpm: 170, tracks: names.map((name) => ({ name })) });
});

test('every track starts on the first row of the first pattern', () => {
  const firstRows = demo.tracks.map(({ id }) => getSteps(demo.patterns[0]!, id)[0]?.row);
  expect(firstRows).toEqual(demo.tracks.map(() => 0));
});

test.each(['bass', 'keys', 'pad', 'lead', 'bells', 'texture'])('%s stays in F minor', (trackId) => {
  const scalePitchClasses = [5, 7, 8, 10, 0, 1, 3];
  const notes = demo.patterns
    .flatMap((pattern) => getSteps(pattern, trackId))
    .flatMap((step) => step.notes);
  expect(notes.length).toBeGreaterThan(0);
  expect(notes.filter((note) => !scalePitchClasses.includes(note % 12))).toEqual([]);
});

test.each(['CHNC', 'RTRG', 'GLID', 'NTBL', 'RSLC', 'MAC1'])('the demo uses %s', (code) => {
  expect(commands.some((command) => command.code === code)).toBe(true);
});

test('every note table is used, and every NTBL names one', () => {
  const numbers = commands.filter(({ code }) => code === 'NTBL').map(({ value }) => value);
  expect(new Set(numbers)).toEqual(new Set(demo.noteTables.map((_, index) => index + 1)));
});

test('the break plays slices', () => {
  const instrument = demo.instruments.find(({ id }) => id === 'break');
  expect(instrument?.state).toMatchObject({ keyMode: 'slices' });
});

test('the first pattern has a track whose length does not divide it', () => {
  const pattern = demo.patterns[0]!;
  expect(demo.tracks.some((track) => pattern.rows % getTrackLengthRows(pattern, track) > 0)).toBe(
    true,
  );
});

test.each(demo.tracks)('the lanes and macros of $name have valid targets', (track) => {
  const paths = [
    ...track.automation.map(({ paramPath }) => paramPath),
    ...track.macros.map(({ targetParam }) => targetParam).filter((path) => path !== ''),
  ];
  const validPaths = listParameterTargets(demo, track).map(({ path }) => path);
  expect(paths.length).toBeGreaterThan(0);
  expect(validPaths).toEqual(expect.arrayContaining(paths));
});

test('the first pattern has automation', () => {
  expect(demo.patterns[0]?.automationPoints).not.toEqual({});
});

test('the drums duck the bass', () => {
  const slots = demo.tracks.find(({ id }) => id === 'bass')?.fx;
  expect(slots).toContainEqual(
    expect.objectContaining({ type: 'compressor', sidechainTrackId: 'drums' }),
  );
});
