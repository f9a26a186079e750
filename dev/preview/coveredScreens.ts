/**
 * Keeps the layout of a screen that another one covers, as a phone does. In a browser the stack
 * hides it with `display: none`, where FlashList measures every row as 0 high and mounts them all.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `#root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
