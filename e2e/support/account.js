import { pressButton } from './test';

export async function openProfileMenuItem(page, name) {
  await pressButton(page, 'Profile menu');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function closeSheet(page) {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 10, y: 10 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Answers requests to urlPattern with status. Without status, they stay pending. */
export function interceptRequests(page, urlPattern, status) {
  return page.route(urlPattern, route => status && route.fulfill({ status }));
}
