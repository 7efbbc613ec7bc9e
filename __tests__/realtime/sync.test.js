import { waitFor } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { playTracks } from '../../src/playback/controller';
import { selectCurrentTrack, useQueueStore } from '../../src/playback/stores';
import { subscribeToChannel } from '../../src/realtime';
import { waitUntilSubscribed } from '../support/account';
import { createTitledTracks } from '../support/catalog';
import { fileReports, recordDecision } from '../support/moderation';
import { waitUntilAudible } from '../support/playback';
import { fixtures, startApp } from '../support/runtime';

function getTier() {
  return queryClient.getQueryData(['me']).tier;
}

function listQueuedTitles() {
  return useQueueStore.getState().entries.map(({ track }) => track.title);
}

async function startListener(fields) {
  const session = await fixtures.createListener(fields);
  const services = await startApp({ session });
  await waitUntilSubscribed('catalog');
  return { session, services, email: session.user.email };
}

async function playThreeTracks() {
  const { session } = await startListener({ tier: 'paid' });
  const tracks = await createTitledTracks(session, ['One', 'Two', 'Three']);
  await playTracks({ tracks, sourceName: 'Test' });
  await waitUntilAudible();
  return tracks;
}

function decideOnTrack(track, action) {
  return recordDecision({ targetType: 'track', targetId: track.id, action });
}

test('a payment on the web changes the tier with no UI mounted', async () => {
  const { email } = await startListener();

  await fixtures.postFixture('session', { email, tier: 'paid' });

  await waitFor(() => expect(getTier()).toBe('paid'));
});

test('a payment made while offline is fetched on reconnection', async () => {
  const { email, services } = await startListener();
  services.network.setStatus({ isConnected: false });
  await fixtures.postFixture('session', { email, tier: 'paid' });

  services.network.setStatus({ isConnected: true });

  await waitFor(() => expect(getTier()).toBe('paid'));
});

test('a refused Crew channel opens when the listener joins', async () => {
  const { email } = await startListener();
  const { id: artistId } = await fixtures.createArtist();
  await fixtures.postFixture('crews', { artistId });
  const handlers = { onSubscribed: jest.fn(), onRefused: jest.fn() };
  const unsubscribe = subscribeToChannel(`crew:${artistId}`, handlers);
  await waitFor(() => expect(handlers.onRefused).toHaveBeenCalled());

  await fixtures.postFixture('crews', { artistId, memberEmail: email });

  await waitFor(() => expect(handlers.onSubscribed).toHaveBeenCalled());
  unsubscribe();
});

test('the fifth report takes a track out of the play queue', async () => {
  const tracks = await playThreeTracks();

  await fileReports({ targetType: 'track', targetId: tracks[1].id }, 5);

  await waitFor(() => expect(listQueuedTitles()).toEqual(['One', 'Three']));
});

test('hiding the playing track moves on to the next one', async () => {
  const tracks = await playThreeTracks();

  await decideOnTrack(tracks[0], 'hide');

  await waitFor(() =>
    expect(selectCurrentTrack(useQueueStore.getState()).title).toBe('Two'),
  );
});

test('suspending an artist empties a queue of their tracks', async () => {
  const tracks = await playThreeTracks();

  await decideOnTrack(tracks[0], 'suspend');

  await waitFor(() => expect(listQueuedTitles()).toEqual([]));
});

test('an event about a track that is still available leaves it queued', async () => {
  const tracks = await playThreeTracks();
  await fileReports({ targetType: 'track', targetId: tracks[1].id });

  await decideOnTrack(tracks[1], 'dismiss');
  // The removal of this track proves that the earlier event was handled.
  await decideOnTrack(tracks[2], 'hide');

  await waitFor(() => expect(listQueuedTitles()).toEqual(['One', 'Two']));
});
