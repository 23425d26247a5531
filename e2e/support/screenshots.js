import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { test as appTest } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../.output/screenshots');
const OVERVIEW_HEIGHT = 700;
const OVERVIEW_WIDTH = 2000;
const OVERVIEW_GAP = 16;

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20 } };

const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: SMALL_PHONE,
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, fontScale: 2 },
  russian: { ...SMALL_PHONE, language: 'ru' },
  german: { ...SMALL_PHONE, language: 'de' },
};

/** Runs in the page. A browser has no font scale, so this applies one as React Native would. */
function applyFontScale(fontScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
    }
    return Infinity;
  }
  for (const element of document.querySelectorAll('#root [dir], #root input')) {
    element.originalFont ??= {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    Object.assign(element.style, element.originalFont);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, findMaxScale(element));
    if (scale !== 1) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }
}

/** Runs in the page. Calls i18next as the Language setting does, without leaving the screen. */
function applyLanguage(language) {
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  let fiber = root[containerKey].stateNode.current;
  while (!fiber.memoizedProps?.i18n) {
    fiber = fiber.child;
  }
  const { i18n } = fiber.memoizedProps;
  i18n.originalLanguage ??= i18n.language;
  return i18n.changeLanguage(language ?? i18n.originalLanguage).then(() => undefined);
}

/** Runs in the page. Chromium scrolls even a clipped View to reveal a target; a phone cannot. */
function resetClippedViews() {
  for (const element of document.querySelectorAll('#root div')) {
    if (!('getScrollResponder' in element) && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
}

async function captureWhenStable(page) {
  await page.evaluate(resetClippedViews);
  let previousImage = await page.screenshot();
  for (let captureCount = 0; captureCount < 8; captureCount += 1) {
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

/** Writes all variants of one state side by side. */
async function writeOverview(name, images) {
  const tiles = [];
  let left = OVERVIEW_GAP;
  let top = OVERVIEW_GAP;
  let width = 0;
  for (const image of images) {
    const { data, info } = await sharp(image)
      .resize({ height: OVERVIEW_HEIGHT, width: OVERVIEW_HEIGHT, fit: 'inside' })
      .toBuffer({ resolveWithObject: true });
    if (left + info.width > OVERVIEW_WIDTH) {
      left = OVERVIEW_GAP;
      top += OVERVIEW_HEIGHT + OVERVIEW_GAP;
    }
    tiles.push({ input: data, left, top });
    left += info.width + OVERVIEW_GAP;
    width = Math.max(width, left);
  }
  const height = top + OVERVIEW_HEIGHT + OVERVIEW_GAP;
  await sharp({ create: { width, height, channels: 3, background: '#9A9A97' } })
    .composite(tiles)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/**
 * `capture(name)` saves the current state in light and dark; `{ isMain: true }` adds the other
 * VARIANTS. The environment variable VARIANTS, a comma-separated list, narrows them.
 */
export const test = appTest.extend({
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
      await page.evaluate(applyLanguage, text.language);
      await page.evaluate(applyFontScale, text.fontScale ?? 1);
    }

    await applyInsets(PHONE.insets);
    await provideFixture(async (name, { isMain = false } = {}) => {
      const variantNames = (isMain ? Object.keys(VARIANTS) : ['light', 'dark']).filter(
        (variantName) => process.env.VARIANTS?.split(',').includes(variantName) ?? true,
      );
      const images = [];
      for (const variantName of variantNames) {
        await applyVariant(VARIANTS[variantName]);
        images.push(await captureWhenStable(page));
        fs.mkdirSync(path.join(OUTPUT_DIRECTORY, variantName), { recursive: true });
        fs.writeFileSync(path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`), images.at(-1));
      }
      await applyVariant(VARIANTS.light);
      if (images.length > 0) {
        await writeOverview(name, images);
      }
    });
  },
});

export { expect } from './fixtures';
