import { createTemporaryDirectory } from '../support/test-services';
import { DURATION_SECONDS, runDriver, SEED, type Preset } from './support/drivers';
import { listRandomVersions } from './support/random-session';
import { recordVersions } from './support/recording';
import { CATALOG_PROJECTS, renderCatalog } from './support/sound-catalog';

const EDIT_COUNT = 20 * DURATION_SECONDS;

/** Returns the number of audible frames. */
function runStress(preset: Preset, driverName: string): number {
  const directory = createTemporaryDirectory();
  const recordingPath = recordVersions(listRandomVersions(EDIT_COUNT), directory);
  const [line] = runDriver(preset, driverName, [recordingPath, DURATION_SECONDS, SEED, directory]);
  return line![0]!;
}

describe('random edits, loads, cues and exports during playback', () => {
  test('cause no data race', () => {
    expect(runStress('thread', 'stress')).toBeGreaterThan(0);
  });

  test('cause no memory error or undefined behavior', () => {
    expect(runStress('address', 'stress')).toBeGreaterThan(0);
  });

  test('never make the audio thread allocate, free or lock', () => {
    expect(runStress('release', 'guarded_stress')).toBeGreaterThan(0);
  });
});

test('no instrument or effect allocates, frees or locks while it renders', () => {
  expect(renderCatalog('release', 'guarded_render_hash')).toHaveLength(CATALOG_PROJECTS.length);
});

test.each(['nan', 'inf', '-inf'])('an effect that outputs %s is muted and reset', (value) => {
  expect(runDriver('release', 'non_finite_effect', [value])).toEqual([[1], [0], [1]]);
});
