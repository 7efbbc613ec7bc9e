import path from 'node:path';
import { BAR_MAX_FONT_SCALE } from '../../src/theme/tokens';
import { expect, test } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

/** Runs in the page. Browsers have no system text size, so this applies one as a phone does. */
function scaleText({ fontScale, barMaxFontScale }) {
  const textSizes = [
    ...document.querySelectorAll('#root [dir], #root input, #root textarea'),
  ]
    .filter(
      element =>
        !element.dataset.isScaled &&
        !element.closest('[data-testid="fixed-size-text"]'),
    )
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of textSizes) {
    const isInBar = element.closest('[data-testid="capsule"]');
    const scale = isInBar ? barMaxFontScale : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  }
}

/** Saves output/screenshots/<project>/<name>.png once the screen has finished loading. */
export async function captureScreen(page, name, { isLoading, fullPage } = {}) {
  const { name: projectName, metadata } = test.info().project;
  if (!isLoading) {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
  }
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  if (metadata.fontScale) {
    await page.evaluate(scaleText, {
      fontScale: metadata.fontScale,
      barMaxFontScale: BAR_MAX_FONT_SCALE,
    });
  }

  // Two equal frames in a row show that transitions and image decoding have ended.
  const options = {
    fullPage,
    path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`),
  };
  let previousFrame = await page.screenshot(options);
  for (let attempt = 0; attempt < 4; attempt++) {
    const frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) {
      return;
    }
    previousFrame = frame;
  }
}
