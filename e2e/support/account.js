import { expect, pressButton } from './test';

/** A closing overlay has no accessible role, so getByRole would miss it. */
export function waitForClosedOverlays(page) {
  return expect(page.locator('[role="dialog"]')).toHaveCount(0);
}

export async function openProfileMenuItem(page, name) {
  await pressButton(page, 'Profile menu');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await waitForClosedOverlays(page);
}

export async function closeSheet(page) {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 10, y: 10 } });
  await waitForClosedOverlays(page);
}

/** Answers requests to urlPattern with status. Without status, they stay pending. */
export function interceptRequests(page, urlPattern, status) {
  return page.route(urlPattern, route => status && route.fulfill({ status }));
}
