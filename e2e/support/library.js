import { createDemoSession, fixtures } from './test';

/** Resolves to a new listener with a copy of the demo listener's likes and playlists. */
export async function createLibraryListener({ tier = 'paid' } = {}) {
  const demoSession = await createDemoSession('paid');
  const session = await fixtures.createListener({ displayName: 'Mara', tier });
  const readDemo = route =>
    fixtures.callApi(demoSession, 'GET', `/library/${route}`);
  const writeCopy = (method, route, body) =>
    fixtures.callApi(session, method, `/library/${route}`, body);

  for (const track of (await readDemo('likes')).results.reverse()) {
    await writeCopy('PUT', `likes/${track.id}`);
  }
  for (const { id, name } of (await readDemo('playlists')).results) {
    const playlist = await writeCopy('POST', 'playlists', { name });
    for (const track of (await readDemo(`playlists/${id}`)).tracks) {
      await writeCopy('PUT', `playlists/${playlist.id}/tracks/${track.id}`);
    }
  }
  return session;
}

export async function openLibrary(page, sectionName) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: sectionName }).click();
}
