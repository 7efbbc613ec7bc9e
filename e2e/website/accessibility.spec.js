import { expect, test } from '../support/test';
import { expectAccessiblePage } from '../support/website';
import { WEBSITE_TOURS } from '../support/websiteTours';

test.use({ viewport: { width: 360, height: 740 } });

function collectPolicyViolations(page) {
  const violations = [];
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      violations.push(message.text());
    }
  });
  return violations;
}

for (const [tourName, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`${tourName}: every state passes axe-core, fits 360 px and obeys the CSP`, async ({
    page,
  }) => {
    test.slow();
    const violations = collectPolicyViolations(page);

    await runTour(page, async name => {
      await expectAccessiblePage(page);
      const width = await page.evaluate(
        () => document.documentElement.scrollWidth,
      );
      expect(width, name).toBeLessThanOrEqual(360);
    });

    expect(violations).toEqual([]);
  });
}
