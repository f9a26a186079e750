import { test as baseTest, expect } from '@playwright/test';

import { PREVIEW_ORIGIN } from './previewServer';

export * from './actions';
export { openApp } from './openApp';
export { expect };

/** Playwright's `test`, which also fails on an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  async context({ context }, runTest) {
    const uncaughtErrors: string[] = [];
    const externalUrls: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await context.route(
      (url) => url.origin !== PREVIEW_ORIGIN,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(context);

    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
    expect(externalUrls, 'requests to another origin').toEqual([]);
  },
});
