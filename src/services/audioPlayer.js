import { Image, Platform } from 'react-native';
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

async function setUpPlayer() {
  try {
    // With this option iOS resumes after a call even if it was paused before.
    await TrackPlayer.setupPlayer({
      autoHandleInterruptions: Platform.OS === 'android',
    });
  } catch (error) {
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
  // setQueue does not resolve assets, and iOS crashes on an asset number.
  const artwork = artworkUrl ?? Image.resolveAssetSource(placeholderArtwork);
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
  let isPlayRequested = false;
  const listeners = new Set();
  // Android can launch the process for a media button, before the session is restored.
  let launchEvents = [];

  function emitEvent(event) {
    listeners.forEach(listener => listener(event));
  }

  function emitRemoteEvent(command, positionSec) {
    const event = { type: 'remote', command, positionSec };
    launchEvents?.push(event);
    emitEvent(event);
  }

  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({ track, position }) =>
      emitEvent({
        type: 'progress',
        itemId: itemIds[track],
        positionSec: position,
      }),
  );
  for (const event of STATUS_EVENTS) {
    TrackPlayer.addEventListener(event, () => emitEvent({ type: 'status' }));
  }
  for (const [event, command] of Object.entries(REMOTE_COMMANDS)) {
    TrackPlayer.addEventListener(event, payload =>
      emitRemoteEvent(command, payload?.position),
    );
  }
  // Only iOS emits this. The system has already paused when an interruption begins.
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
    if (!paused && isPlayRequested) {
      emitRemoteEvent('play');
    }
  });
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
      await TrackPlayer.seekTo(positionSec);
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

    play() {
      isPlayRequested = true;
      return TrackPlayer.play();
    },

    pause() {
      isPlayRequested = false;
      return TrackPlayer.pause();
    },

    seekTo: positionSec => TrackPlayer.seekTo(positionSec),

    async reset() {
      isPlayRequested = false;
      if (itemIds.length > 0) {
        itemIds = [];
        await TrackPlayer.reset();
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      launchEvents?.forEach(listener);
      launchEvents = null;
      return () => listeners.delete(listener);
    },
  };
}
