import { createLibraryListener } from './support/library';
import { expect, openApp, test } from './support/test';

for (const [tabName, topText] of [
  ['Home', /^Good /],
  ['Library', 'Newest first'],
]) {
  test(`pressing the open ${tabName} tab scrolls it to its top`, async ({
    page,
  }) => {
    await openApp(page, await createLibraryListener());
    const tab = page.getByRole('tab', { name: tabName });
    await tab.click();
    await page.getByText(topText).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(page.getByText(topText)).not.toBeInViewport({
        timeout: 1000,
      });
    }).toPass();

    await tab.click();

    await expect(page.getByText(topText)).toBeInViewport();
  });
}
