import { test as baseTest } from '../support/test';
import { addFontScale, capturePage } from '../support/website';
import { WEBSITE_TOURS } from '../support/websiteTours';

const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, runTests, { project }) =>
      runTests(addFontScale(launchOptions, project.metadata.fontScale ?? 1)),
    { scope: 'worker' },
  ],
});

for (const [tourName, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`website: ${tourName}`, async ({ page }) => {
    test.slow();
    await runTour(page, (name, options) => capturePage(page, name, options));
  });
}
