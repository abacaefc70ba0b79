import { CATALOG_PROJECTS, renderCatalog } from './support/sound-catalog';

test('no project of the catalog is silent', () => {
  const renders = renderCatalog('release');

  expect(renders).toHaveLength(CATALOG_PROJECTS.length);
  expect(renders.filter(({ peak }) => peak === 0)).toEqual([]);
});

test('Clang on ARM64 renders the same bytes as the default compiler', () => {
  expect(renderCatalog('arm64')).toEqual(renderCatalog('release'));
});

test('Clang with libc++ renders the same bytes as the default compiler', () => {
  expect(renderCatalog('thread')).toEqual(renderCatalog('release'));
});
