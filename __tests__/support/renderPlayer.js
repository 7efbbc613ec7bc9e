import { useQueueStore } from '../../src/playback/stores';
import { startTracks } from './playbackScenario';
import { pressButton, renderApp } from './renderApp';
import { fixtures } from './runtime';

/** Renders the app while a new paid listener plays tracks. Resolves to the session. */
export async function renderPlayingApp(tracks) {
  const session = await fixtures.createListener({ tier: 'paid' });
  await renderApp({ session });
  await startTracks(tracks);
  return session;
}

export async function renderPlayer(tracks) {
  const session = await renderPlayingApp(tracks);
  await pressButton(/^Open player/);
  return session;
}

export function listQueueTitles() {
  return useQueueStore.getState().entries.map(({ track }) => track.title);
}
