import baseConfig from '../support/baseConfig';
import { expect, test } from '../support/test';
import { addFontScale } from '../support/website';
import { WEBSITE_TOURS } from '../support/websiteTours';

test.use({ launchOptions: addFontScale(baseConfig.use.launchOptions, 2) });

for (const [tourName, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`${tourName}: every state fits a phone at 200% text`, async ({
    page,
  }) => {
    test.slow();

    await runTour(page, async name => {
      const root = page.locator('html');
      await expect(root).toHaveCSS('font-size', '32px');
      const width = await root.evaluate(element => element.scrollWidth);
      expect.soft(width, name).toBe(page.viewportSize().width);
    });
  });
}
