import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { findExportProblem, listStemFiles } from '../export-plan';

const OPTIONS = {
  content: 'stems',
  range: { kind: 'song' },
  sampleRate: 48000,
  bitDepth: 24,
  includeTail: false,
  includeReturns: true,
};

const buildTracks = (...tracks) =>
  tracks.map((fields) => ({ instrument: buildSynth(), ...fields }));
const listFileNames = (project) => listStemFiles(project, true).map((stem) => stem.fileName);

test('tracks with one name get different files', () => {
  expect(
    listFileNames(buildProject({ tracks: buildTracks({ name: 'Pad' }, { name: 'Pad' }) })),
  ).toEqual(['01 Pad.wav', '02 Pad.wav']);
});

test('a track name cannot leave the directory', () => {
  expect(listFileNames(buildProject({ tracks: buildTracks({ name: '../../x' }) }))).toEqual([
    '01 -..-x.wav',
  ]);
});

test('only a return that receives signal gets a file', () => {
  expect(listFileNames(buildProject({ tracks: buildTracks({ name: 'Pad', sendB: 0.2 }) }))).toEqual(
    ['01 Pad.wav', '03 Return B.wav'],
  );
});

test('a MIDI track gets no file', () => {
  expect(
    listFileNames(buildProject({ tracks: buildTracks({ kind: 'midi' }, { name: 'Pad' }) })),
  ).toEqual(['02 Pad.wav']);
});

test('stems past 4 GB are refused before rendering', () => {
  const project = buildProject({
    tracks: buildTracks({}, {}, {}),
    rows: 128,
    repeats: 64,
    bpm: 20,
  });
  expect(findExportProblem(project, OPTIONS)).toContain('4 GB');
  expect(findExportProblem(project, { ...OPTIONS, content: 'mix' })).toBeNull();
});
