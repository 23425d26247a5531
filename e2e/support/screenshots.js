import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { findTextFaults } from './findTextFaults';
import { test as appTest } from './fixtures';
import { installEmulation } from './installEmulation';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../.output/screenshots');
const MAX_ATTEMPT_COUNT = 6;

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20 } };

const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  'large-text': { ...PHONE, fontScale: 2 },
  small: SMALL_PHONE,
  russian: { ...SMALL_PHONE, language: 'ru' },
  german: { ...SMALL_PHONE, language: 'de' },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** The left and top of each variant, unscaled, on sheets that fit one screen. The tablet fills its own. */
const SHEETS = {
  phone: { light: [0, 0], dark: [398, 0], 'large-text': [796, 0] },
  narrow: { small: [0, 0], russian: [328, 0], german: [656, 0], landscape: [0, 576] },
};

const SELECTED_VARIANT_NAMES = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
const SCALE = Number(process.env.SCALE ?? 1);
const STATE_PATTERN = new RegExp(process.env.STATES ?? '');

async function captureWhenStable(page, { fontScale = 1 }, scrollTarget) {
  let previousImage;
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    await page.evaluate((scale) => window.emulation.updateTexts(scale), fontScale);
    await scrollTarget?.evaluate((element) => window.emulation.scrollToElement(element));
    const image = await page.screenshot({ animations: 'disabled' });
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

function writeOutput(directoryName, fileName, content) {
  fs.mkdirSync(path.join(OUTPUT_DIRECTORY, directoryName), { recursive: true });
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, directoryName, fileName), content);
}

async function writeSheets(name, imagesByVariant) {
  for (const [sheetName, positions] of Object.entries(SHEETS)) {
    const tiles = Object.entries(positions)
      .filter(([variantName]) => variantName in imagesByVariant)
      .map(([variantName, [left, top]]) => ({
        input: imagesByVariant[variantName],
        left,
        top,
        size: VARIANTS[variantName],
      }));
    if (tiles.length > 0) {
      const width = Math.max(...tiles.map(({ left, size }) => left + size.width));
      const height = Math.max(...tiles.map(({ top, size }) => top + size.height));
      const sheet = sharp({ create: { width, height, channels: 3, background: '#9A9A97' } });
      writeOutput(sheetName, `${name}.png`, await sheet.composite(tiles).png().toBuffer());
    }
  }
}

/**
 * `capture(name)` saves the current state in each of VARIANTS. With the option `scrollTo`, a locator,
 * each variant is scrolled to that element. docs/development.md has the environment variables.
 */
export const test = appTest.extend({
  deviceScaleFactor: SCALE,

  capture: async ({ page }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    const applyInsets = (insets) =>
      session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
      });

    async function applyVariant({ width, height, insets, colorScheme = 'light', ...text }) {
      // safe-area-context measures its frame only when the insets change, so they come second.
      await page.setViewportSize({ width, height });
      await applyInsets(insets);
      await page.emulateMedia({ colorScheme });
      await page.evaluate(async ({ language, fontScale = 1 }) => {
        await window.emulation.setLanguage(language);
        await window.emulation.updateTexts(fontScale);
      }, text);
    }

    async function captureState(name, { scrollTo } = {}) {
      const imagesByVariant = {};
      const faultLines = [];
      // A locator's text changes with the language.
      const scrollTarget = await scrollTo?.elementHandle();
      await page.evaluate(() => window.emulation.holdTimers());
      for (const variantName of SELECTED_VARIANT_NAMES) {
        await applyVariant(VARIANTS[variantName]);
        const image = await captureWhenStable(page, VARIANTS[variantName], scrollTarget);
        writeOutput(variantName, `${name}.png`, image);
        const faults = await page.evaluate(findTextFaults);
        faultLines.push(...faults.map((fault) => `${variantName}: ${fault}\n`));
        imagesByVariant[variantName] = image;
      }
      await applyVariant(VARIANTS.light);
      if (SCALE === 1) {
        await writeSheets(name, imagesByVariant);
      }
      writeOutput('faults', `${name}.txt`, faultLines.join(''));
      await page.evaluate(() => window.emulation.releaseTimers());
    }

    await page.addInitScript(installEmulation);
    await applyInsets(PHONE.insets);
    await provideFixture(async (name, options) => {
      if (STATE_PATTERN.test(name)) {
        await captureState(name, options);
      }
    });
  },
});

export { expect } from './fixtures';
