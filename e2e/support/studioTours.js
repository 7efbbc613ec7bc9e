// Tours of the studio, in the form of those in websiteTours.js.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import {
  createArtistProfile,
  createAudioFile,
  publishRelease,
  submitShow,
  uploadFiles,
} from './studio';
import { createDemoSession, expect, fixtures } from './test';
import { clickButton, clickLink, openSignedInPage } from './website';

async function visitNewStudio(page, inspect) {
  const session = await fixtures.createListener();
  await openSignedInPage(page, session, '/studio');
  await inspect('studio-start');
  await createArtistProfile(page, session, {
    name: 'Paper Lanterns',
    city: 'Lisbon',
  });
  await inspect('studio-music-empty');
  for (const section of ['Shows', 'Crew', 'Earnings']) {
    await clickLink(page, section);
    await inspect(`studio-${section.toLowerCase()}-empty`);
  }
  await submitShow(page, {
    venueName: 'Musicbox',
    city: 'Lisbon',
    daysAhead: -2,
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect('studio-show-refused');
  await submitShow(page, {
    venueName: 'Musicbox',
    city: 'Lisbon',
    daysAhead: 9,
  });
  await clickLink(page, 'Musicbox');
  await clickButton(page, 'Cancel show');
  await clickButton(page, 'Cancel the show');
  await clickLink(page, 'Musicbox');
  await inspect('studio-show-cancelled');

  await clickLink(page, 'Music');
  await clickButton(page, 'New release');
  await inspect('studio-release-empty');
  const album = 'Night Ferry';
  await uploadFiles(page, [
    createAudioFile({
      name: '1.ogg',
      title: 'Casting Off',
      album,
      durationSec: 5,
    }),
    { name: 'lyrics.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('text') },
    createAudioFile({ name: '2.ogg', title: 'Lights on the Tagus', album }),
  ]);
  await inspect('studio-release-draft');
  await page
    .getByLabel('Release date')
    .fill(format(addDays(Date.now(), 30), 'yyyy-MM-dd'));
  await publishRelease(page);
  await inspect('studio-release-scheduled');
  await clickButton(page, 'Take release down');
  await clickButton(page, 'Take down');
  await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
  await inspect('studio-release-taken-down');
}

async function visitEstablishedStudio(page, inspect) {
  await openSignedInPage(page, await createDemoSession('artist'), '/studio');
  await inspect('studio-music');
  await page.locator('.tile').last().click();
  await inspect('studio-release');
  await page.getByRole('link', { name: /^Edit/ }).first().click();
  await inspect('studio-track');
  for (const section of ['Crew', 'Profile', 'Earnings']) {
    await clickLink(page, section);
    await inspect(`studio-${section.toLowerCase()}`);
  }
  await page.getByRole('link', { name: /payout details/ }).click();
  await inspect('studio-payout-details');
  await clickLink(page, 'Shows');
  await inspect('studio-shows');
  await page.locator('.list-item-title').first().click();
  await inspect('studio-show');
  await page.goto('/studio/shows?past');
  await inspect('studio-shows-past');
}

export const STUDIO_TOURS = {
  'new studio': visitNewStudio,
  'established studio': visitEstablishedStudio,
};
