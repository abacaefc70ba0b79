import { resolveAddress } from '../web-address';

test.each([
  ['http://sounds.invalid/a', 'http://sounds.invalid/a'],
  [' sounds.invalid/drums ', 'https://sounds.invalid/drums'],
  ['sounds.invalid:8080', 'https://sounds.invalid:8080'],
  ['kick & snare', 'https://duckduckgo.com/?q=kick%20%26%20snare'],
])('"%s" opens %s', (text, expectedUrl) => {
  expect(resolveAddress(text)).toBe(expectedUrl);
});

test.each(['file:///kick.wav', 'javascript:void(0)', 'mailto:a@sounds.invalid'])(
  '"%s" is refused',
  (text) => {
    expect(resolveAddress(text)).toBeNull();
  },
);
