import { AppState } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  State,
} from 'react-native-track-player';
import placeholderArtwork from '../../assets/images/artwork-placeholder.png';

const REMOTE_COMMANDS = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemoteStop]: 'pause',
  [Event.RemotePlayPause]: 'toggle',
  [Event.RemoteNext]: 'next',
  [Event.RemotePrevious]: 'previous',
  [Event.RemoteSeek]: 'seek',
};
const STATUS_EVENTS = [
  Event.PlaybackState,
  Event.PlaybackActiveTrackChanged,
  Event.PlaybackPlayWhenReadyChanged,
];
const STATES = {
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Ended]: 'ended',
  [State.Error]: 'error',
};

function waitForForeground() {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  } catch (error) {
    if (error.code === 'android_cannot_setup_player_in_background') {
      await waitForForeground();
      return setUpPlayer();
    }
    // The native player outlives a reload of the JavaScript bundle.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  await TrackPlayer.updateOptions({
    progressUpdateEventInterval: 1,
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SeekTo,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
  });
}

function createNativeTrack({
  url,
  title,
  artist,
  album,
  artworkUrl,
  durationSec,
}) {
  // Without artwork, the lock screen would keep the previous track's cover.
  const artwork = artworkUrl ?? placeholderArtwork;
  return { url, title, artist, album, artwork, duration: durationSec };
}

/**
 * Plays one item and holds the next one ready. Callers await each call before
 * the next, and call only load until an item is loaded.
 *
 * Events: { type: 'progress', itemId, positionSec }, { type: 'status' } when
 * getStatus may have changed, and { type: 'remote', command, positionSec }.
 */
export function createAudioPlayer() {
  let setup = null;
  // Played items stay in the native queue, so that its indexes stay valid.
  let itemIds = [];

  // Android stops timers, and fetch with them, when this promise resolves.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));

  return {
    async load(item, positionSec) {
      setup ??= setUpPlayer();
      await setup.catch(error => {
        setup = null;
        throw error;
      });
      itemIds = [];
      await TrackPlayer.setQueue([createNativeTrack(item)]);
      // On iOS, setQueue selects no item.
      await TrackPlayer.skip(0, positionSec);
      itemIds = [item.id];
    },

    async setNext(item) {
      await TrackPlayer.removeUpcomingTracks();
      itemIds = itemIds.slice(0, (await TrackPlayer.getActiveTrackIndex()) + 1);
      if (item) {
        itemIds.push(item.id);
        await TrackPlayer.add([createNativeTrack(item)]);
      }
    },

    /** state is 'ready', 'buffering', 'ended' or 'error'. */
    async getStatus() {
      const [index, progress, playWhenReady, { state }] = await Promise.all([
        TrackPlayer.getActiveTrackIndex(),
        TrackPlayer.getProgress(),
        TrackPlayer.getPlayWhenReady(),
        TrackPlayer.getPlaybackState(),
      ]);
      return {
        itemId: itemIds[index],
        positionSec: progress.position,
        isPlaying: playWhenReady,
        state: STATES[state] ?? 'ready',
      };
    },

    play: () => TrackPlayer.play(),
    pause: () => TrackPlayer.pause(),
    seekTo: positionSec => TrackPlayer.seekTo(positionSec),

    async reset() {
      if (itemIds.length > 0) {
        itemIds = [];
        await TrackPlayer.reset();
      }
    },

    subscribe(listener) {
      const subscriptions = [
        TrackPlayer.addEventListener(
          Event.PlaybackProgressUpdated,
          ({ track, position }) =>
            listener({
              type: 'progress',
              itemId: itemIds[track],
              positionSec: position,
            }),
        ),
        ...STATUS_EVENTS.map(event =>
          TrackPlayer.addEventListener(event, () =>
            listener({ type: 'status' }),
          ),
        ),
        ...Object.entries(REMOTE_COMMANDS).map(([event, command]) =>
          TrackPlayer.addEventListener(event, payload =>
            listener({
              type: 'remote',
              command,
              positionSec: payload?.position,
            }),
          ),
        ),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
