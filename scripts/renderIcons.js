// Renders the PNG files in assets/ from assets/logo.svg.
// Usage: node scripts/renderIcons.js
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../e2e/support/findChromium');

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const GRADIENT = 'linear-gradient(#1E4D2B, #23694A)';

// logoScale is the logo's width as a fraction of sizePx.
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.7, background: GRADIENT },
  // 0.46 keeps the logo inside the adaptive icon's safe zone, a 66 dp circle on a 108 dp canvas.
  { fileName: 'adaptive-icon-foreground.png', sizePx: 432, logoScale: 0.46 },
  { fileName: 'adaptive-icon-background.png', sizePx: 432, logoScale: 0, background: GRADIENT },
  { fileName: 'splash-icon.png', sizePx: 512, logoScale: 1 },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1 },
];

async function renderIcon(page, { fileName, sizePx, logoScale, background = 'none' }) {
  const logoSvg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${sizePx * logoScale}px; color: white }
    </style>
    ${logoSvg}`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await renderIcon(page, icon);
  }
  await browser.close();
}

renderIcons();
