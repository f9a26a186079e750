import type { Page } from '@playwright/test';

/** Bounds the screenshot of a long list. */
const MAXIMUM_HEIGHT = 6000;

/** Waits for fonts, images and animations, and then for frames in which the DOM does not change. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredFrameCount = 4;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // A lazy image outside the viewport would never complete.
      for (const image of document.querySelectorAll('img[loading=lazy]')) {
        image.setAttribute('loading', 'eager');
      }
      const isBusy =
        document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete) ||
        document.getAnimations().some((animation) => animation.playState === 'running');
      stableFrameCount = isBusy ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  });
}

/** Requires a page that was opened with the `fontScale` parameter. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    fontScale,
  );
  await waitUntilStable(page);
}

/** The height of the content that is scrolled out of view in the top layer. Runs in the page. */
function measureHiddenHeight(): number {
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const hiddenHeights = [...layer.querySelectorAll('div')]
    .filter((element) => element.scrollHeight > element.clientHeight + 1)
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/**
 * Makes the viewport tall enough that nothing scrolls, which also renders a virtualised list's
 * rows. Returns false if the content already fitted.
 */
export async function expandViewport(page: Page): Promise<boolean> {
  const { width, height: initialHeight } = page.viewportSize()!;
  let height = initialHeight;
  let hiddenHeight = await page.evaluate(measureHiddenHeight);
  while (hiddenHeight > 0 && height < MAXIMUM_HEIGHT) {
    height = Math.min(height + hiddenHeight, MAXIMUM_HEIGHT);
    await page.setViewportSize({ width, height });
    await waitUntilStable(page);
    hiddenHeight = await page.evaluate(measureHiddenHeight);
  }
  return height > initialHeight;
}
