import { openAppAtLink, scene, sendMessage } from './support/scene';
import { expect, fixtures, setAirplaneMode, test } from './support/test';

async function openChat(page, show, displayName = 'Robin') {
  const session = await fixtures.createListener({ displayName });
  await openAppAtLink(page, session, `shows/${show.id}?tab=chat`);
  await expect(page.getByLabel('Message the show')).toBeVisible();
  return session;
}

function getBubble(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('two preview windows chat live', async ({ page, context }) => {
  const show = await scene.createShow();
  const otherPage = await context.newPage();
  await openChat(page, show, 'Theo');
  await openChat(otherPage, show, 'Ines');

  await sendMessage(page, 'When is the opener on?');
  await expect(
    getBubble(otherPage, 'Theo: When is the opener on?'),
  ).toBeVisible();
  await sendMessage(otherPage, 'At eight.');

  await expect(getBubble(page, 'Ines: At eight.')).toBeVisible();
});

test('a long chat opens at its newest message and follows new ones', async ({
  page,
}) => {
  const show = await scene.createShow();
  await scene.postNumberedMessages(show.chat, 45);
  await openChat(page, show);
  await expect(page.getByText('Message 45')).toBeInViewport();

  await scene.postMessage(await fixtures.createListener(), show.chat, 'Newest');

  await expect(page.getByText('Newest')).toBeInViewport();
});

test('scrolling up loads the whole history', async ({ page }) => {
  const show = await scene.createShow();
  await scene.postNumberedMessages(show.chat, 70);
  await openChat(page, show);
  await page.getByText('Message 70').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('sending from the history scrolls to the new message', async ({
  page,
}) => {
  const show = await scene.createShow();
  await scene.postNumberedMessages(show.chat, 25);
  await openChat(page, show);
  await page.getByText('Message 25').hover();
  await page.mouse.wheel(0, -900);
  await expect(page.getByText('Message 25')).not.toBeInViewport();

  await sendMessage(page, 'Back at the bottom');

  await expect(getBubble(page, 'Robin: Back at the bottom')).toBeInViewport();
});

test('the newest message stays above the composer when the window shrinks', async ({
  page,
}) => {
  const show = await scene.createShow();
  await scene.postNumberedMessages(show.chat, 25);
  await openChat(page, show);
  await expect(page.getByText('Message 25')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByText('Message 25')).toBeInViewport();
});

test('messages missed in airplane mode appear after reconnecting', async ({
  page,
}) => {
  const show = await scene.createShow();
  await openChat(page, show);
  await setAirplaneMode(page, true);
  await scene.postNumberedMessages(show.chat, 2);

  await setAirplaneMode(page, false);

  await expect(page.getByText(/^Message \d$/)).toHaveCount(2);
});

test('the newest message stays visible when the composer grows and the offline banner appears', async ({
  page,
}) => {
  const show = await scene.createShow();
  await scene.postNumberedMessages(show.chat, 25);
  await openChat(page, show);
  await sendMessage(page, 'Newest');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await page.getByRole('textbox').fill('One more thing before the doors open');
  await setAirplaneMode(page, true);

  await expect(page.getByText(/You can't post offline/)).toBeVisible();
  await expect(getBubble(page, 'Robin: Newest')).toBeInViewport({ ratio: 1 });
});
