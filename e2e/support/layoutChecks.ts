import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Text that leaves a container or the screen, and words or numbers broken across lines. */
export function findTextOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1.5;
    // A longer run of letters cannot fit a line at every size, and Japanese breaks anywhere.
    const unbreakableWord = /^(?:[\p{Script=Latin}’']{1,12}|[+−]?\$?\d[\d.,]*)$/u;
    const problems = new Set<string>();

    function isOutsideAncestor(element: Element, rect: DOMRect): boolean {
      // A glyph's box can be taller than its line, so its middle half stands for it.
      const top = rect.top + rect.height / 4;
      const bottom = rect.bottom - rect.height / 4;
      let isScrollable = false;
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const box = ancestor.getBoundingClientRect();
        const { display, overflowY, position } = getComputedStyle(ancestor);
        if (display === 'contents' || display === 'inline') continue;
        isScrollable ||= overflowY === 'auto' && ancestor.clientHeight >= rect.height;
        if (rect.left < box.left - tolerance || rect.right > box.right + tolerance) return true;
        if (!isScrollable && (top < box.top || bottom > box.bottom)) return true;
        if (position === 'fixed') break;
      }
      return false;
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      for (const { 0: word, index } of node.textContent!.matchAll(/[^\s/-]+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()];
        const excerpt = element.textContent!.slice(0, 40);
        if (rects.some((rect) => isOutsideAncestor(element, rect))) {
          problems.add(`"${excerpt}" overflows its container`);
        }
        const isBroken = new Set(rects.map((rect) => rect.top)).size > 1;
        if (isBroken && unbreakableWord.test(word)) problems.add(`"${word}" breaks across lines`);
      }
    }
    return [...problems];
  });
}

/** Number fields that hide a digit. A text field may scroll, as it does on a phone. */
export function findClippedNumbers(page: Page): Promise<string[]> {
  return page
    .locator('input[inputmode=decimal], input[inputmode=numeric]')
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs
        .filter((input) => input.scrollWidth > input.clientWidth + 1)
        .map((input) => `${input.ariaLabel} clips "${input.value}"`),
    );
}

export function findSmallControls(page: Page): Promise<string[]> {
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link'];
  const selector = ['button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(
          (control) => `${control.ariaLabel} is ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    );
}

/** The serious and critical violations that axe finds. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, and this mode does not open a second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
