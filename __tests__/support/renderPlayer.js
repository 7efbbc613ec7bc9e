import { screen } from '@testing-library/react-native';
import { useQueueStore } from '../../src/playback/stores';
import { startTracks } from './playbackScenario';
import { renderApp, user } from './renderApp';
import { fixtures } from './runtime';

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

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
