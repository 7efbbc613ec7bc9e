// Each tour visits pages and states of the website and calls inspect(name) at every one.
// The accessibility test and the screenshots share them.
import { createUniqueEmail } from '../../dev/createFixtureClient';
import { STUDIO_TOURS } from './studioTours';
import { createDemoSession, expect, fixtures, REMOTE_PORT_ID } from './test';
import {
  chooseTrackMenuItem,
  clickButton,
  createPlaylist,
  openSignedInPage,
} from './website';
import { ADMIN_TOURS } from './websiteAdminTours';

const VIEWPORT_ONLY = { fullPage: false };

let catalogSession = null;

/** Uses an account of its own, so that no demo account gains a device with each call. */
async function readCatalog(route) {
  catalogSession ??= await fixtures.createListener();
  return fixtures.callApi(catalogSession, 'GET', route);
}

function searchCatalog(query) {
  return readCatalog(`/search?q=${encodeURIComponent(query)}`);
}

async function findArtist(name) {
  const { artists } = await searchCatalog(name);
  return readCatalog(`/artists/${artists[0].id}`);
}

async function visitPages(page, inspect, pathsByName) {
  for (const [name, pagePath] of Object.entries(pathsByName)) {
    await page.goto(pagePath);
    await inspect(name);
  }
}

async function visitGeneralPages(page, inspect) {
  await visitPages(page, inspect, {
    landing: '/',
    terms: '/terms',
    privacy: '/privacy',
    contact: '/contact',
    'not-found': '/no-such-page',
    'server-error': '/dev/server-error',
  });
  await page.goto('/sign-in');
  await page.context().clearCookies();
  await clickButton(page, 'Free listener');
  await expect(page.getByText('That form has expired')).toBeVisible();
  await inspect('form-expired');
}

async function visitSharedPages(page, inspect) {
  const artist = await findArtist('Salt Choir');
  const longNamedArtist = await findArtist('Unreliable Narrators');
  const cancelledArtist = await findArtist('Marigold Motel');
  const newArtist = await fixtures.createArtist({
    name: 'نور الصباح',
    portId: REMOTE_PORT_ID,
    tracks: [],
  });
  await visitPages(page, inspect, {
    artist: `/artists/${artist.id}`,
    'artist-long-name': `/artists/${longNamedArtist.id}`,
    'artist-empty': `/artists/${newArtist.id}`,
    album: `/albums/${artist.albums.at(-1).id}`,
    show: `/shows/${artist.shows[0].id}`,
    'show-cancelled': `/shows/${cancelledArtist.shows[0].id}`,
    'crew-visitor': `/crews/${artist.id}`,
  });
}

async function visitSignIn(page, inspect) {
  const email = createUniqueEmail();
  await page.goto('/app-sign-in?token=expired');
  await inspect('sign-in');
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('12');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect('sign-in-code');
  await page
    .getByLabel('Six-digit code')
    .fill(await fixtures.getSignInCode(email));
  await clickButton(page, 'Continue');
  await expect(page.getByLabel('Display name')).toBeVisible();
  await inspect('sign-in-name');
}

async function visitAccount(page, inspect) {
  await openSignedInPage(page, await createDemoSession('paid'), '/account');
  await inspect('account-paid');

  await openSignedInPage(page, await fixtures.createListener(), '/account');
  await inspect('account-free');
  await clickButton(page, 'Subscribe');
  await expect(
    page.getByRole('heading', { name: 'Test checkout' }),
  ).toBeVisible();
  await inspect('checkout');
  await clickButton(page, 'Pay $15.99');
  await clickButton(page, 'Cancel subscription');
  await inspect('account-cancel', VIEWPORT_ONLY);
  await clickButton(page, 'Stop renewing');
  await expect(page.getByText('Cancelled.')).toBeVisible();
  await inspect('account-cancelled');

  await page.goto(`/crews/${(await findArtist('Salt Choir')).id}`);
  await clickButton(page, 'Join the Crew');
  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByText('You’re in the Crew')).toBeVisible();
  await inspect('crew-member');

  await openSignedInPage(
    page,
    await fixtures.createListener({ tier: 'lapsed' }),
    '/account?checkout=returned',
  );
  await inspect('account-lapsed');

  await openSignedInPage(
    page,
    await createDemoSession('artist'),
    '/account/delete',
  );
  await inspect('account-delete');
}

async function visitLibrary(page, inspect) {
  const session = await createDemoSession('paid');
  const artist = await findArtist('Salt Choir');
  await openSignedInPage(page, session, '/library');
  await inspect('library-likes');
  await page.goto('/library/playlists');
  await inspect('library-playlists');
  await page.getByRole('link', { name: /^Night drive/ }).click();
  await expect(page.getByLabel('Rename playlist')).toBeVisible();
  await inspect('library-playlist');
  await clickButton(page, 'Rename playlist');
  await inspect('library-playlist-rename', VIEWPORT_ONLY);
  await clickButton(page, 'Cancel');
  await page
    .getByRole('button', { name: /^More for/ })
    .nth(1)
    .click();
  await inspect('library-track-menu', VIEWPORT_ONLY);
  await clickButton(page, 'Add to playlist');
  await inspect('library-playlist-picker', VIEWPORT_ONLY);
  await visitPages(page, inspect, {
    'library-search-recent': '/library/search',
    'library-search': '/library/search?q=salt',
    'library-search-no-results': '/library/search?q=zzzz',
    'artist-signed-in': `/artists/${artist.id}`,
  });
}

async function visitPlayer(page, inspect) {
  const session = await fixtures.createListener({ tier: 'paid' });
  const playableTracks = [];
  for (const title of ['Trillium', 'Halftone', 'Porch Light']) {
    playableTracks.push((await searchCatalog(title)).tracks[0]);
  }
  for (const [index, state] of ['done', 'downloading', 'failed'].entries()) {
    await fixtures.callApi(
      session,
      'PUT',
      `/library/downloads/${playableTracks[index].id}`,
      { state, bytes: 7400000 },
    );
  }
  await openSignedInPage(page, session, '/library/downloads');
  await inspect('library-downloads');

  await page.goto(
    await createPlaylist(session, {
      name: 'Ferry home',
      tracks: playableTracks,
    }),
  );
  await page.locator('#play-all').click();
  await clickButton(page, 'Pause');
  await page.getByLabel('Position').fill('45');
  await inspect('player', VIEWPORT_ONLY);
  await chooseTrackMenuItem(page, playableTracks[0].title, 'Report AI');
  await page.getByRole('dialog').getByRole('textbox').fill(' ');
  await clickButton(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText('Tell the moderators');
  await inspect('library-report', VIEWPORT_ONLY);
  await clickButton(page, 'Cancel');
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await inspect('library-offline', VIEWPORT_ONLY);
}

async function visitFreeTier(page, inspect) {
  await openSignedInPage(page, await fixtures.createListener(), '/library');
  await inspect('library-likes-empty');
  await visitPages(page, inspect, {
    'library-playlists-empty': '/library/playlists',
    'library-downloads-empty': '/library/downloads',
  });
  await page.getByLabel('Search').fill('Harbour');
  await page
    .getByRole('button', { name: /^Play ./ })
    .first()
    .click();
  await expect(page.getByText('Keep the music going')).toBeVisible();
  await inspect('ad-gate', VIEWPORT_ONLY);
  await clickButton(page, 'Watch video');
  await page.waitForFunction(
    () => document.querySelector('video').currentTime > 1,
  );
  await page.locator('video').evaluate(video => video.pause());
  await inspect('ad-video', VIEWPORT_ONLY);
}

export const WEBSITE_TOURS = {
  'general pages': visitGeneralPages,
  'shared pages': visitSharedPages,
  'sign-in': visitSignIn,
  account: visitAccount,
  library: visitLibrary,
  player: visitPlayer,
  'free tier': visitFreeTier,
  ...STUDIO_TOURS,
  ...ADMIN_TOURS,
};
