import { setTimeout as sleep } from 'node:timers/promises';
import {
  createArtistProfile,
  createAudioFile,
  uploadFiles,
} from '../support/studio';
import { expect, fixtures, test } from '../support/test';
import {
  clickButton,
  clickLink,
  createListenerAndArtist,
  openSignedInPage,
} from '../support/website';

const SCRIPT_DELAY_MS = 1000;

/** Delays every script, and resolves as soon as the reloaded page starts to arrive. */
async function reloadWithSlowScripts(page) {
  await page.route('**/*.js', async route => {
    await sleep(SCRIPT_DELAY_MS);
    await route.continue();
  });
  await page.reload({ waitUntil: 'commit' });
}

async function openStudioPage(page, pagePath) {
  await createArtistProfile(page, await fixtures.createListener(), {
    name: 'Tin Whistle',
    city: 'Cork',
  });
  await page.goto(pagePath);
}

async function openNewRelease(page) {
  await openStudioPage(page, '/studio');
  await clickButton(page, 'New release');
  await page.waitForURL('**/studio/albums/*');
}

function uploadTaggedFile(page) {
  return uploadFiles(page, [
    createAudioFile({
      name: '1.ogg',
      title: 'Early',
      album: 'Tagged',
      durationSec: 2,
    }),
  ]);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('an early edit is not discarded without a question', async ({ page }) => {
  await openStudioPage(page, '/studio/profile');
  await reloadWithSlowScripts(page);
  await page.getByLabel('Bio').pressSequentially('Two fiddles');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await clickLink(page, 'Music');

  await expect(page.getByText('No music yet')).toBeVisible();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test('an early press on Delete asks for confirmation', async ({ page }) => {
  await openNewRelease(page);
  await reloadWithSlowScripts(page);

  await clickButton(page, 'Delete draft');

  await expect(page.getByRole('dialog')).toContainText('Delete this draft?');
});

test('a file that is chosen early is uploaded', async ({ page }) => {
  await openNewRelease(page);
  await reloadWithSlowScripts(page);

  await uploadTaggedFile(page);

  await expect(page.getByLabel('Title')).toHaveValue('Tagged');
});

test('tags do not replace a release title that is typed early', async ({
  page,
}) => {
  await openNewRelease(page);
  await reloadWithSlowScripts(page);
  await page.getByLabel('Title').fill('Typed');

  await uploadTaggedFile(page);

  await expect(page.getByLabel('Title')).toHaveValue('Typed');
});

test('a city that is typed early gets suggestions', async ({ page }) => {
  await openSignedInPage(page, await fixtures.createListener(), '/studio');
  await reloadWithSlowScripts(page);

  await page.getByLabel('Home port').fill('Galway');

  await expect(page.locator('datalist option').first()).toHaveAttribute(
    'value',
    /^Galway/,
  );
});

test('an early press on Play starts the track', async ({ page }) => {
  const { session, albumPath } = await createListenerAndArtist();
  await openSignedInPage(page, session, albumPath);
  await reloadWithSlowScripts(page);

  await clickButton(page, 'Play Noon');

  await expect(page.getByRole('region', { name: 'Player' })).toContainText(
    'Noon',
  );
});

test('a search that is typed early shows its results', async ({ page }) => {
  await openSignedInPage(page, await fixtures.createListener(), '/library');
  await reloadWithSlowScripts(page);

  await page.getByLabel('Search').fill('sovn');

  await expect(
    page.getByRole('link', { name: 'Søvn', exact: true }),
  ).toBeVisible();
});

test('a slider that is moved early divides the example again', async ({
  page,
}) => {
  await page.goto('/?sunset=30&hills=0&arches=0&ripples=0');
  await reloadWithSlowScripts(page);

  await page.getByLabel('Your commute album').fill('10');

  await expect(page.locator('output strong').first()).toHaveText('$8.39');
});
