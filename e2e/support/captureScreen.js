import path from 'node:path';
import { expect, test } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

/** Saves output/screenshots/<project>/<name>.png once the screen has finished loading. */
export async function captureScreen(page, name, { isLoading, fullPage } = {}) {
  const projectName = test.info().project.name;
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
