const INSETS = { top: 47, bottom: 34 };

/**
 * Gives the page the insets of a 390 × 844 iPhone. A page cannot set `env(safe-area-inset-*)`, so
 * this overrides the padding of the element through which react-native-safe-area-context reads it.
 */
export function simulateSafeAreaInsets(): void {
  const style = document.createElement('style');
  style.textContent = `body > div[style*='safe-area-inset-top'] {
    padding: ${INSETS.top}px 0 ${INSETS.bottom}px !important;
  }`;
  document.head.append(style);
}
