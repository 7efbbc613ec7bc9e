import { execFileSync } from 'node:child_process';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { expect } from './test';
import { clickButton, clickLink, openSignedInPage } from './website';

/** Returns a tagged Ogg file for setInputFiles. */
export function createAudioFile({ name, title, album, durationSec = 35 }) {
  const buffer = execFileSync('ffmpeg', [
    ...`-v error -f lavfi -i sine=duration=${durationSec}`.split(' '),
    ...['-metadata', `title=${title}`, '-metadata', `album=${album}`],
    ...['-f', 'ogg', '-'],
  ]);
  return { name, mimeType: 'audio/ogg', buffer };
}

export async function createArtistProfile(page, session, { name, city }) {
  await openSignedInPage(page, session, '/studio');
  await page.getByLabel('Artist name').fill(name);
  await page.getByLabel('Home port').fill(city);
  await page.getByLabel(/I certify/).check();
  await clickButton(page, 'Create my profile');
  await expect(page.getByText('No music yet')).toBeVisible();
}

export async function uploadFiles(page, files) {
  await page.getByLabel(/Drop audio files/).setInputFiles(files);
  await expect(page.getByRole('heading', { name: 'Publish' })).toBeVisible({
    timeout: 60000,
  });
  await expect(page.locator('progress, #processing-marker')).toHaveCount(0, {
    timeout: 90000,
  });
}

export async function publishRelease(page) {
  await page.getByLabel(/I certify/).check();
  await clickButton(page, 'Publish');
  await expect(page.getByText(/is (published|scheduled)/)).toBeVisible();
}

export async function submitShow(page, { venueName, city, daysAhead }) {
  await page.goto('/studio/shows');
  await clickLink(page, 'List a show');
  await page.getByLabel('Venue').fill(venueName);
  await page.getByLabel('City', { exact: true }).fill(city);
  await page
    .getByLabel('Start time')
    .fill(format(addDays(Date.now(), daysAhead), "yyyy-MM-dd'T'20:00"));
  await clickButton(page, 'List this show');
}
