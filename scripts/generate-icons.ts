/** Renders the PNG files in assets/images/ from logo.svg. */
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

const WHITE = '#FFFFFF';
const BLUE = '#2563EB';
const PALE_BLUE = '#93C5FD';

const IMAGES = [
  { name: 'icon', sizePx: 1024, logoScale: 1, color: WHITE, background: BLUE },
  // Android may mask everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.6, color: WHITE },
  { name: 'notification-icon', sizePx: 96, logoScale: 1.3, color: WHITE },
  { name: 'splash-light', sizePx: 1024, logoScale: 1, color: BLUE },
  { name: 'splash-dark', sizePx: 1024, logoScale: 1, color: PALE_BLUE },
];

async function generateIcons(): Promise<void> {
  const logo = await readFile('assets/images/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { name, sizePx, logoScale, color, background = 'none' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <body style="margin: 0; color: ${color}; background: ${background}">
        <div style="height: 100vh; scale: ${logoScale}">${logo}</div>
      </body>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
