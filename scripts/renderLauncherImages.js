// Renders assets/launcher/: the shortcut icons, and the widget picker's previews from the dev panel.
// Usage: node scripts/renderLauncherImages.js <the URL that `npm run dev` prints>
const path = require('node:path');
const glyphMap = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../e2e/support/findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/launcher');
const LOCALES = { en: 'en-GB', de: 'de-DE', es: 'es-ES' };
const SHORTCUT_GLYPHS = { dose: 'checkmark-circle', symptom: 'pulse', lab: 'flask' };
const XXHDPI_SCALE = 3;

// An adaptive icon is 108 dp wide, of which the central 66 dp are always visible.
const PAGE_STYLE = `
  .panel-page, .panel-page section, .surface-preview { background: none !important }
  #icon { width: 108px; color: #1E4D2B; font: 40px/108px Ionicons; text-align: center }`;

function saveImage(locator, fileName) {
  return locator.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}

async function openPanel(browser, baseURL, locale) {
  const page = await browser.newPage({ baseURL, locale, deviceScaleFactor: XXHDPI_SCALE });
  await page.clock.install({ time: new Date('2027-06-22T07:02') });
  await page.goto('/?panel=1&scenario=six-months');
  await page.locator('.surface-preview').waitFor();
  await page.addStyleTag({ content: PAGE_STYLE });
  return page;
}

async function renderWidgetPreviews(page, language) {
  const smallWidget = page.getByLabel('SmallWidget, light');
  await saveImage(smallWidget, `widget_small_${language}.png`);
  await smallWidget.getByRole('button').click();
  await smallWidget.getByRole('button').waitFor({ state: 'detached' });
  await saveImage(page.getByLabel('MediumWidget, light'), `widget_medium_${language}.png`);
}

// Reuses the panel's page because it has the icon font loaded.
async function renderShortcutIcons(page) {
  for (const [name, glyphName] of Object.entries(SHORTCUT_GLYPHS)) {
    await page.evaluate((codePoint) => {
      document.body.innerHTML = `<div id="icon">&#${codePoint};</div>`;
    }, glyphMap[glyphName]);
    await saveImage(page.locator('#icon'), `shortcut_${name}.png`);
  }
}

async function renderLauncherImages(baseURL) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [language, locale] of Object.entries(LOCALES)) {
    await renderWidgetPreviews(await openPanel(browser, baseURL, locale), language);
  }
  await renderShortcutIcons(await openPanel(browser, baseURL, LOCALES.en));
  await browser.close();
}

renderLauncherImages(process.argv[2]);
