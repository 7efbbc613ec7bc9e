import {
  createArtistProfile,
  createAudioFile,
  publishRelease,
  submitShow,
  uploadFiles,
} from '../support/studio';
import { expect, fixtures, openApp, test } from '../support/test';
import { clickButton, clickLink } from '../support/website';

const HALIFAX_PORT_ID = '6324729';

/** Signs up an artist from city, and publishes an album of two tracks. */
async function publishFirstAlbum(page, { name, city, album }) {
  await createArtistProfile(page, await fixtures.createListener(), {
    name,
    city,
  });
  await clickButton(page, 'New release');
  await uploadFiles(page, [
    createAudioFile({ name: '10.ogg', title: 'Closer', album }),
    createAudioFile({ name: '2.ogg', title: 'Opener', album }),
  ]);
  await publishRelease(page);
}

test('an uploaded album plays in the app', async ({ page }) => {
  test.slow();
  await publishFirstAlbum(page, {
    name: 'Tin Whistle',
    city: 'Cork',
    album: 'Quayside Tapes',
  });
  await openApp(page, await fixtures.createListener({ tier: 'paid' }));

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('quayside');
  await page
    .getByRole('button', { name: /^Quayside Tapes/ })
    .first()
    .click();
  await clickButton(page, 'Play');

  const readPlayer = () => window.preview.services.audioPlayer.getStatus();
  await expect
    .poll(async () => (await page.evaluate(readPlayer)).positionSec)
    .toBeGreaterThan(1);
  await expect(page.getByTestId('capsule').getByText('Opener')).toBeVisible();
});

test('a listed show appears as touring in its port', async ({ page }) => {
  test.slow();
  await publishFirstAlbum(page, {
    name: 'Far Buoys',
    city: 'Galway',
    album: 'Crossing',
  });

  await submitShow(page, {
    venueName: 'The Carleton',
    city: 'Halifax, Nova Scotia',
    daysAhead: 10,
  });
  await expect(page.getByText('On tour')).toBeVisible();
  await openApp(
    page,
    await fixtures.createListener({ portId: HALIFAX_PORT_ID }),
  );

  await expect(page.getByText('Coming through town')).toBeVisible();
  await expect(page.getByText('The Carleton')).toBeVisible();
});

/** Types a bio without saving it, and returns the types of the dialogs that open afterwards. */
async function editBio(page) {
  await createArtistProfile(page, await fixtures.createListener(), {
    name: 'Tin Whistle',
    city: 'Cork',
  });
  await clickLink(page, 'Profile');
  await page.getByLabel('Bio').pressSequentially('Two fiddles');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  return dialogTypes;
}

test('leaving a form with unsaved edits asks first', async ({ page }) => {
  const dialogTypes = await editBio(page);

  await clickLink(page, 'Music');

  await expect(page.getByText('No music yet')).toBeVisible();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test('saving a form asks nothing', async ({ page }) => {
  const dialogTypes = await editBio(page);

  await clickButton(page, 'Save profile');

  await expect(page.getByText('Profile saved.')).toBeVisible();
  expect(dialogTypes).toEqual([]);
});
