// Tours of the Django admin, in the form of those in websiteTours.js.
import { expect } from './test';
import { clickButton, logInToAdmin } from './website';

async function visitAdmin(page, inspectPage) {
  const inspect = async (name, options) => {
    await page.waitForLoadState();
    await inspectPage(name, options);
  };
  await page.goto('/admin/');
  await inspect('admin-login');
  await logInToAdmin(page);
  await inspect('admin-overview');

  for (const [name, listPath] of Object.entries({
    transfer: '/admin/payouts/transfer/',
    ledger: '/admin/payouts/monthlyledger/?q=paid@example.com',
    ad: '/admin/ads/sponsorad/',
    user: '/admin/accounts/user/?q=paid@example.com',
  })) {
    await page.goto(listPath);
    await inspect(`admin-${name}-list`, { fullPage: false });
    await page.locator('#result_list a[href*="/change/"]').first().click();
    await expect(page.getByRole('link', { name: 'History' })).toBeVisible();
    await inspect(`admin-${name}`);
  }

  await page.goto('/admin/billing/payment/add/');
  await clickButton(page, 'Save');
  await expect(page.getByText('Please correct the errors')).toBeVisible();
  await inspect('admin-payment-refused');
}

export const ADMIN_TOURS = { admin: visitAdmin };
