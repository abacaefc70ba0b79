import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { convertNoteToHz } from '@polyrow/project';

import {
  computeSpectrum,
  convertGainToDb,
  measureLargestStep,
  measurePeak,
  measureToneDb,
} from '../../../../../../test/support/signal-analysis';
import { decodeWav } from '../../../../../../test/support/wav-file';
import { FACTORY_KITS, FACTORY_SOUNDS, type FactorySound } from '../factory-catalog';

const FACTORY_DIRECTORY = path.join(__dirname, '../../../../assets/factory');

// asset-path-transformer.js makes the path of an audio file the value of its import.
const readSoundFile = (sound: FactorySound) => readFileSync(String(sound.assetModule));
const readSignal = (sound: FactorySound) => decodeWav(readSoundFile(sound)).left;
const pitchedSounds = FACTORY_SOUNDS.filter(({ rootNote }) => rootNote !== null);
const sustainedSounds = FACTORY_SOUNDS.filter(({ loop }) => loop !== null);
const drumLoops = FACTORY_SOUNDS.filter(({ category }) => category === 'Loop');

test('the catalog has 4 kits, 4 loops and at least 6 pitched sounds', () => {
  expect([FACTORY_KITS.length, drumLoops.length]).toEqual([4, 4]);
  expect(pitchedSounds.length).toBeGreaterThanOrEqual(6);
});

test('the catalog lists exactly the bundled files', () => {
  const fileNames = readdirSync(FACTORY_DIRECTORY).filter((name) => name.endsWith('.wav'));
  expect(FACTORY_SOUNDS.map(({ fileName }) => fileName).sort()).toEqual(fileNames.sort());
});

test('the files total less than 12 MB', () => {
  expect(FACTORY_SOUNDS.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBeLessThan(12e6);
});

test.each(FACTORY_SOUNDS)('$name matches its manifest entry', (sound) => {
  const file = readSoundFile(sound);
  const channelCountOffset = 22;
  expect([file.length, file.readUInt16LE(channelCountOffset)]).toEqual([
    sound.byteCount,
    sound.channels,
  ]);
  const { sampleRate, bitDepth, frameCount } = decodeWav(file);
  expect([sampleRate, bitDepth, frameCount]).toEqual([sound.rate, 16, sound.frames]);
});

test.each(FACTORY_SOUNDS)('$name peaks between -18 and -1 dBFS', (sound) => {
  const peakDb = convertGainToDb(measurePeak(readSignal(sound)));
  expect(peakDb).toBeGreaterThan(-18);
  expect(peakDb).toBeLessThan(-0.99);
});

test.each(FACTORY_KITS)('the pieces of $name end in silence', ({ sounds }) => {
  expect(sounds.filter((sound) => readSignal(sound).at(-1) !== 0)).toEqual([]);
});

test.each(pitchedSounds)('$name sounds at its root note', (sound) => {
  const spectrum = computeSpectrum(readSignal(sound).subarray(0, 2 ** 14), sound.rate);
  const measureNoteDb = (note: number) => measureToneDb(spectrum, convertNoteToHz(note));
  const rootNote = sound.rootNote!;
  expect(measureNoteDb(rootNote)).toBeGreaterThan(measureNoteDb(rootNote - 5) + 20);
});

test.each(sustainedSounds)('$name loops without a click', (sound) => {
  const signal = readSignal(sound);
  const { start, end } = sound.loop!;
  const seamStep = Math.abs(signal[start]! - signal[end - 1]!);
  expect(seamStep).toBeLessThanOrEqual(measureLargestStep(signal.subarray(start - 8, start + 8)));
});

test.each(drumLoops)('$name lasts two bars', ({ frames, rate, bpm }) => {
  expect(Math.abs(frames - (8 * 60 * rate) / bpm!)).toBeLessThan(1);
});
