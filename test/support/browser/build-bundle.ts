import type { FullConfig } from '@playwright/test';

/** Metro builds on the first request. Making it here keeps the build out of the tests' timeouts. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${baseUrl} has no script`);
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The web bundle failed to build: ${body}`);
}
