import { test } from '../support/test';
import { capturePage } from '../support/website';
import { WEBSITE_TOURS } from '../support/websiteTours';

for (const [tourName, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`website: ${tourName}`, async ({ page }) => {
    test.slow();
    await runTour(page, (name, options) => capturePage(page, name, options));
  });
}
