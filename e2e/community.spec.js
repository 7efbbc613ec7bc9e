import { openProfileMenuItem } from './support/account';
import { openAppAtLink, scene, sendMessage } from './support/scene';
import { expect, fixtures, openApp, pressButton, test } from './support/test';

const OSLO_PORT_ID = '3143244';

test('a reply reaches the open post of its author', async ({
  page,
  context,
}) => {
  const author = await fixtures.createListener({ portId: OSLO_PORT_ID });
  const post = await scene.createPost(author);
  const otherPage = await context.newPage();
  await openAppAtLink(page, author, `talk/${post.id}`);
  await openAppAtLink(
    otherPage,
    await fixtures.createListener(),
    `talk/${post.id}`,
  );

  await sendMessage(otherPage, 'Try the Boathouse.');

  await expect(
    page.getByRole('button', { name: "More for Robin's message" }),
  ).toBeVisible();
});

test('a listener whose name a moderator removes is asked for another', async ({
  page,
  context,
}) => {
  const listener = await fixtures.createListener({
    displayName: 'Cheap Tickets',
  });
  await fixtures.callApi(await fixtures.createListener(), 'POST', '/reports', {
    targetType: 'displayName',
    targetId: listener.user.id,
    reason: 'Spam or advertising',
  });
  await openApp(page, listener);
  const moderatorPage = await context.newPage();
  await openApp(
    moderatorPage,
    await fixtures.createListener({ role: 'moderator' }),
  );
  await openProfileMenuItem(moderatorPage, 'Moderation Queue');
  await moderatorPage.mouse.move(150, 400);
  await expect(async () => {
    await moderatorPage.mouse.wheel(0, 1500);
    await expect(moderatorPage.getByText('Remove name')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await pressButton(moderatorPage, 'Remove name');
  const sheet = moderatorPage.getByRole('dialog');
  await sheet.getByLabel('Reason').fill('Advertising.');

  await sheet.getByRole('button', { name: 'Remove name' }).click();

  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});
