import { captureScreen } from '../support/captureScreen';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  setAirplaneMode,
  test,
} from '../support/test';

const LEDGER_ROUTE = '**/api/v1/me/ledgers/*';
const LONG_NAME =
  'The Extraordinarily Long Named Harbour Lights Community Orchestra and Choir';

async function openMyMoney(page, session) {
  await openApp(page, session);
  await expect(page.getByText('From Portland')).toBeVisible();
  await openLink(page, 'money');
}

/** Overrides fields of the server's ledgers, for states that only a month's close produces. */
function overrideLedger(page, getChanges) {
  return page.route(LEDGER_ROUTE, async route => {
    const ledger = await (await route.fetch()).json();
    await route.fulfill({ json: { ...ledger, ...getChanges(ledger) } });
  });
}

test('My Money', async ({ page }) => {
  await openMyMoney(page, await createDemoSession('paid'));
  await captureScreen(page, 'money');

  await page
    .getByRole('button', { name: /^June Static: / })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'money-lines');

  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText("How it's split")).toBeInViewport();
  await captureScreen(page, 'money-footer');

  await page.getByRole('button', { name: /^Month:/ }).click();
  await captureScreen(page, 'money-month-picker');

  await page.getByRole('radio').nth(2).click();
  await captureScreen(page, 'money-final');
});

test('My Money on the free tier', async ({ page }) => {
  await openMyMoney(page, await createDemoSession('free'));
  await captureScreen(page, 'money-free');
});

for (const tier of ['free', 'paid']) {
  test(`My Money without plays on the ${tier} tier`, async ({ page }) => {
    await openMyMoney(page, await fixtures.createListener({ tier }));
    await captureScreen(page, `money-empty-${tier}`);
  });
}

test('My Money below one cent', async ({ page }) => {
  await overrideLedger(page, ({ lines }) => ({
    revenueCents: 0,
    artistPoolCents: 0,
    platformCents: 0,
    adRevenueMicros: 4000,
    carryInMicros: 0,
    carryOutMicros: 4000,
    lines: [{ ...lines[0], shareRatio: 1, amountCents: 0 }],
  }));
  await openMyMoney(page, await createDemoSession('free'));
  await captureScreen(page, 'money-below-one-cent');
});

test('My Money with a carry and 200 artists', async ({ page }) => {
  await overrideLedger(page, () => ({
    artistPoolCents: 11190,
    carryInCents: 10071,
    lines: Array.from({ length: 200 }, (_, index) => ({
      artist: {
        id: `${index + 1}`,
        name: [LONG_NAME, 'فرقة الميناء'][index] ?? `Artist ${index}`,
        artwork: null,
      },
      seconds: 45000,
      shareRatio: 1 / 200,
      amountCents: 56,
    })),
  }));
  await openMyMoney(page, await createDemoSession('paid'));
  await captureScreen(page, 'money-long-content');
});

test('My Money while loading', async ({ page }) => {
  await page.route(LEDGER_ROUTE, () => {});
  await openMyMoney(page, await createDemoSession('paid'));
  await captureScreen(page, 'money-loading', { isLoading: true });
});

test('My Money after an error, and offline', async ({ page }) => {
  await page.route(LEDGER_ROUTE, route => route.fulfill({ status: 500 }));
  await openMyMoney(page, await createDemoSession('paid'));
  await expect(
    page.getByText("Couldn't load this month's split"),
  ).toBeVisible();
  await captureScreen(page, 'money-error');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'money-offline');
});
