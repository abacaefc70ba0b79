import { isRequestAllowed } from '../request-policy';

const PAGE_PORT = 8081;
const PAGE_ORIGIN = 'http://localhost:8081';
const PROFILE_PATH = '/3b241101-e2bb-4255-8caf-4136c566a962';

test('accepts the preview page', () => {
  expect(isRequestAllowed({ headers: { origin: PAGE_ORIGIN }, url: PROFILE_PATH }, PAGE_PORT)).toBe(
    true,
  );
});

test.each([undefined, 'http://localhost:3000', 'https://example.test'])(
  'refuses the origin %s',
  (origin) => {
    expect(isRequestAllowed({ headers: { origin }, url: PROFILE_PATH }, PAGE_PORT)).toBe(false);
  },
);

test.each(['/', '/../other', `${PROFILE_PATH}/..`])('refuses the profile path %s', (url) => {
  expect(isRequestAllowed({ headers: { origin: PAGE_ORIGIN }, url }, PAGE_PORT)).toBe(false);
});
