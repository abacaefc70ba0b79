import { createPhaserResponse, EFFECT_CATALOG, EFFECT_PRESETS } from '@polyrow/project';

import { createEffectPlot, type PlottedEffectType } from '../plots/create-effect-plot';

const PLOTTED_TYPES: PlottedEffectType[] = [
  'compressor',
  'gate',
  'limiter',
  'saturation',
  'lofi',
  'transient',
  'delay',
  'space',
  'ambientReverb',
  'chorus',
  'granular',
];

function getExtremeParams(type: PlottedEffectType, bound: 'min' | 'max') {
  return Object.fromEntries(
    EFFECT_CATALOG[type].parameters.map((definition) => [definition.id, definition[bound]]),
  );
}

const listEchoes = (params: Record<string, number>, bpm = 120) =>
  createEffectPlot('delay', params, bpm).traces[0].lines;

test.each(PLOTTED_TYPES)('the %s plot is finite for every preset and both extremes', (type) => {
  const presetParams = EFFECT_PRESETS[type].map(({ params }) => params);
  const extremeParams = [getExtremeParams(type, 'min'), getExtremeParams(type, 'max')];
  for (const params of [...presetParams, ...extremeParams]) {
    const points = createEffectPlot(type, params, 20).traces.flatMap(({ lines }) => lines.flat());
    expect(points.length).toBeGreaterThan(0);
    expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
  }
});

test('synced echoes follow the tempo', () => {
  const [firstEcho] = listEchoes({}, 90);
  expect(firstEcho[0].x).toBeCloseTo(0.5);
});

test('each echo is quieter by the feedback', () => {
  const levels = listEchoes({ feedback: 0.5 }).map(([top]) => top.y);
  expect(levels.slice(0, 3)).toEqual([1, 0.5, 0.25]);
});

test('ping-pong echoes alternate between the channels', () => {
  const sides = listEchoes({ pingPong: 1 }).map(([top, bottom]) => Math.sign(top.y + bottom.y));
  expect(sides.slice(0, 4)).toEqual([1, -1, 1, -1]);
});

test('a reverb reaches -60 dB after its pre-delay and decay', () => {
  const [line] = createEffectPlot('space', { decay: 3, preDelay: 100 }, 120).traces[0].lines;
  expect(line.at(-1)).toEqual({ x: 3.1, y: -60 });
});

test('the phaser curve has one notch for every two stages', () => {
  const getGainDb = createPhaserResponse({ stages: 1, feedback: 0 });
  const levels = Array.from({ length: 1000 }, (_, index) => getGainDb(20 * 1000 ** (index / 1000)));
  const notches = levels.filter((db, index) => db < levels[index - 1] && db < levels[index + 1]);
  expect(notches).toHaveLength(4);
});
