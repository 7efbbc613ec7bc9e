import { expect, test } from '../support/test';

test('the example divides the pool again when a slider moves', async ({
  page,
}) => {
  await page.goto('/?sunset=30&hills=0&arches=0&ripples=0');

  await page.getByLabel('Your commute album').fill('10');

  await expect(page.locator('output strong')).toHaveText([
    '$8.39',
    '$2.80',
    '$0.00',
    '$0.00',
  ]);
});
