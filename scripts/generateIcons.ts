/** Renders the PNG files in assets/icons from the drawings in assets/icons/source. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getLaunchOptions } from '../e2e/support/browser';

interface Icon {
  fileName: string;
  size: number;
  /** A CSS background. The icon is transparent without one. */
  background?: string;
  /** `scale` is the drawing's width as a fraction of `size`. */
  drawing?: { fileName: string; scale: number };
}

const ICON_DIRECTORY = join(__dirname, '../assets/icons');
const DARK_BACKGROUND = 'radial-gradient(circle at 50% 42%, #2B2820, #151412 48%, #0B0B0C 80%)';

// Android masks an adaptive icon to a circle of 61% and the splash image to one of 96%.
const ADAPTIVE_SCALE = 0.66;
const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    background: DARK_BACKGROUND,
    drawing: { fileName: 'bowl.svg', scale: 1 },
  },
  { fileName: 'adaptive-background.png', size: 432, background: DARK_BACKGROUND },
  {
    fileName: 'adaptive-foreground.png',
    size: 432,
    drawing: { fileName: 'bowl.svg', scale: ADAPTIVE_SCALE },
  },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    drawing: { fileName: 'silhouette.svg', scale: ADAPTIVE_SCALE },
  },
  { fileName: 'notification.png', size: 96, drawing: { fileName: 'silhouette.svg', scale: 1.2 } },
  { fileName: 'splash.png', size: 800, drawing: { fileName: 'bowl.svg', scale: 1 } },
];

function createHtml({ size, background = 'none', drawing }: Icon): string {
  const svg = drawing ? readFileSync(join(ICON_DIRECTORY, 'source', drawing.fileName), 'utf8') : '';
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; overflow: hidden; background: ${background}; }
      svg { position: fixed; inset: 50%; translate: -50% -50%; width: ${size * (drawing?.scale ?? 1)}px; }
    </style>${svg}`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(createHtml(icon));
      await page.screenshot({
        path: join(ICON_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
