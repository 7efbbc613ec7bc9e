import { createSceneFixtures } from '../../dev/createSceneFixtures';
import { expect, fixtures, openApp, openLink } from './test';

export const scene = createSceneFixtures(fixtures);

export async function openAppAtLink(page, session, linkPath) {
  await openApp(page, session);
  await expect(page.getByRole('tab', { name: 'Shows' })).toBeVisible();
  await openLink(page, linkPath);
}

export async function sendMessage(page, body) {
  await page.getByRole('textbox').fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}
