import { act, fireEvent, screen } from '@testing-library/react-native';
import { useOverlayStore } from '../../src/navigation/overlayStore';
import { meterPosition } from '../../src/playback/playMeter';
import { removeQueueEntries } from '../../src/playback/queueCommands';
import { services } from '../../src/services/registry';
import { createTracks } from '../support/catalog';
import { setConnected } from '../support/network';
import { listenFor } from '../support/playback';
import { waitForCommands } from '../support/playbackScenario';
import { pressButton } from '../support/renderApp';
import { renderPlayer, renderPlayingApp } from '../support/renderPlayer';

let tracks;

beforeAll(async () => {
  tracks = await createTracks([221, 100]);
});

/** Returns the names of the components whose output changed during update. */
function listRenderedComponents(update) {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listNodes().map(node => [node, node.props]));
  const hasChanged = node => previousProps.get(node) !== node.props;
  const isOutermost = ({ parent }) =>
    !parent || (!hasChanged(parent) && isOutermost(parent));
  act(update);
  return listNodes()
    .filter(node => hasChanged(node) && isOutermost(node))
    .map(node => node.parent.type.name);
}

test('the mini player pauses the music', async () => {
  await renderPlayingApp(tracks);

  await pressButton('Pause');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeVisible();
  expect(services.audioPlayer.isAudible()).toBe(false);
});

test('the player shows the track, its source and the times', async () => {
  await renderPlayer(tracks);

  await listenFor(4);

  expect(screen.getByRole('heading', { name: 'Track 1' })).toBeVisible();
  expect(screen.getByText('Playing from Harbour Songs')).toBeVisible();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:04 of 3:41',
  });
});

test('a screen reader moves the seek bar by ten seconds', async () => {
  await renderPlayer(tracks);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await waitForCommands();

  expect(services.audioPlayer.player.positionSec).toBe(10);
});

test('next is disabled on the last track', async () => {
  await renderPlayer(tracks);

  await pressButton('Next track');

  expect(await screen.findByRole('heading', { name: 'Track 2' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next track' })).toBeDisabled();
});

test('the repeat button cycles through all and one', async () => {
  await renderPlayer(tracks);

  await pressButton('Repeat: off');
  await pressButton('Repeat: all');

  expect(
    await screen.findByRole('button', { name: 'Repeat: one' }),
  ).toBeVisible();
});

test('like marks the track as liked', async () => {
  await renderPlayer(tracks);

  await pressButton('Like');

  expect(await screen.findByRole('button', { name: 'Liked' })).toBeVisible();
});

test('a chosen sleep timer is shown', async () => {
  await renderPlayer(tracks);

  await pressButton('Sleep timer');
  await pressButton('End of this track');

  expect(await screen.findByText('Stops after this track')).toBeVisible();
});

test('Report AI opens the report for the track', async () => {
  await renderPlayer(tracks);

  await pressButton('Report AI');

  expect(useOverlayStore.getState().overlays[1]).toMatchObject({
    name: 'Report',
    props: { targetType: 'track', targetId: tracks[0].id },
  });
});

test('a stalled stream shows that it is buffering', async () => {
  await renderPlayer(tracks);

  services.audioPlayer.updatePlayer({ state: 'buffering' });

  expect(await screen.findByText('Buffering…')).toBeVisible();
});

test('a lost connection is explained', async () => {
  await renderPlayer(tracks);

  setConnected(false);
  services.audioPlayer.updatePlayer({ state: 'error' });

  expect(await screen.findByText('Waiting for a connection…')).toBeVisible();
});

test('the player closes when the queue becomes empty', async () => {
  await renderPlayer(tracks);

  await act(() => removeQueueEntries(() => true));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a progress tick re-renders only the progress indicators', async () => {
  await renderPlayer(tracks);
  await listenFor(1);

  const componentNames = listRenderedComponents(() => {
    meterPosition(2);
  });

  expect(componentNames).toEqual(['PositionRing', 'PlayerSeekBar']);
});
