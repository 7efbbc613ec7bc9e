import {
  closeSheet,
  interceptRequests,
  openProfileMenuItem,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import {
  createDemoSession,
  expect,
  fixtures,
  openApp,
  openLink,
  pressButton,
  test,
} from '../support/test';

async function openModeration(page) {
  await openApp(page, await createDemoSession('moderator'));
  await openProfileMenuItem(page, 'Moderation Queue');
}

test('report AI', async ({ page }) => {
  const session = await fixtures.createListener();
  const { artists } = await fixtures.callApi(
    session,
    'GET',
    '/search?q=halcyon',
  );
  await openApp(page, session);
  await openLink(page, `artists/${artists[0].id}`);
  await pressButton(page, /^More for Focus Loop/);
  await pressButton(page, 'Report AI');
  await page.getByRole('radio', { name: 'The vocals sound' }).click();
  await captureScreen(page, 'report-ai');

  await page.getByRole('radio', { name: 'Something else' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Tell the moderators')).toBeVisible();
  await captureScreen(page, 'report-ai-invalid');
});

test('report a name', async ({ page }) => {
  await openApp(page, await createDemoSession('paid'));
  await pressButton(page, 'Read: Port report');
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await page
    .getByRole('button', { name: /^No. 3,/ })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'leaderboard-rows');

  await pressButton(page, /^No. 3,/);
  await captureScreen(page, 'leaderboard-menu');

  await pressButton(page, 'Report name');
  await captureScreen(page, 'report-name');
});

test('moderation of a name', async ({ page }) => {
  const owner = await fixtures.createListener({
    displayName: 'Cheap Tickets Here',
  });
  await fixtures.callApi(await fixtures.createListener(), 'POST', '/reports', {
    targetType: 'displayName',
    targetId: owner.user.id,
    reason: 'Spam or advertising',
  });
  await fixtures.callApi(owner, 'PATCH', '/me', {
    displayName: 'Tickets 4 Less',
  });
  await page.route('**/moderation/queue*', async route => {
    const { results } = await (await route.fetch()).json();
    await route.fulfill({ json: { results: results.slice(-1), next: null } });
  });
  await openModeration(page);
  await captureScreen(page, 'moderation-name');

  await pressButton(page, 'Remove name');
  await captureScreen(page, 'moderation-name-decision');
});

test('moderation', async ({ page }) => {
  await openModeration(page);
  await captureScreen(page, 'moderation-reports');

  await pressButton(page, 'Suspend artist');
  await captureScreen(page, 'moderation-decision');
  await closeSheet(page);

  await pressButton(page, /for review/);
  await expect(page.getByText('0:01', { exact: true })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'moderation-review');
  await closeSheet(page);

  await page
    .getByRole('button', { name: 'Ban author' })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'moderation-reports-posts');

  await page.getByRole('tab', { name: 'Restricted' }).click();
  await captureScreen(page, 'moderation-restrictions');
  await page.getByRole('tab', { name: 'Log' }).click();
  await captureScreen(page, 'moderation-log');
});

test('moderation states', async ({ page }) => {
  await page.route('**/moderation/queue*', route =>
    route.fulfill({ json: { results: [], next: null } }),
  );
  await interceptRequests(page, '**/moderation/restrictions*');
  await interceptRequests(page, '**/moderation/decisions*', 503);
  await openModeration(page);
  await captureScreen(page, 'moderation-empty');

  await page.getByRole('tab', { name: 'Restricted' }).click();
  await captureScreen(page, 'moderation-loading', { isLoading: true });
  await page.getByRole('tab', { name: 'Log' }).click();
  await captureScreen(page, 'moderation-error');
});
