const DISPLAY_DURATION_MS = 10_000;

const BANNER_STYLE = `
  position: fixed; inset: 12px 10px auto; z-index: 100000; max-width: 420px; margin: 0 auto;
  color-scheme: light dark; filter: drop-shadow(0 6px 18px rgb(0 0 0 / 0.3));`;

const BUTTON_STYLE = `
  width: 100%; padding: 14px 16px; border: 0; border-radius: 20px; cursor: pointer;
  background: light-dark(#fbfbfb, #333336); color: light-dark(#111, #f5f5f5);
  font: 15px/1.35 system-ui, sans-serif; text-align: left;`;

/** Draws what the operating system would: a banner above the app that a tap opens. */
export function showNotificationBanner(message: string, onTap: () => void): void {
  const title = document.createElement('strong');
  title.textContent = 'Kintsugi';

  const button = document.createElement('button');
  button.style.cssText = BUTTON_STYLE;
  button.append(title, document.createElement('br'), message);

  const banner = document.createElement('div');
  banner.role = 'alert';
  banner.style.cssText = BANNER_STYLE;
  banner.append(button);

  button.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
