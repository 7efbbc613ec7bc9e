// Import this before react-native-track-player, which reads its native module on import.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const EVENT_NAMES = [
  'playback-active-track-changed',
  'playback-play-when-ready-changed',
  'playback-progress-updated',
  'playback-state',
  'remote-duck',
  'remote-next',
  'remote-pause',
  'remote-play',
  'remote-play-pause',
  'remote-previous',
  'remote-seek',
  'remote-stop',
];

/** What the native player holds. Tests read it, and change it as the system would. */
export const nativeState = {};

export function emitNativeEvent(name, payload) {
  DeviceEventEmitter.emit(name, payload);
}

function createError(code) {
  return Object.assign(new Error(code), { code });
}

export function setPlayWhenReady(playWhenReady) {
  nativeState.playWhenReady = playWhenReady;
  emitNativeEvent('playback-play-when-ready-changed', { playWhenReady });
}

const playerMethods = {
  updateOptions: options => Object.assign(nativeState, { options }),
  setQueue: queue =>
    Object.assign(nativeState, { queue, index: 0, position: 0 }),
  add: tracks => nativeState.queue.push(...tracks),
  removeUpcomingTracks: () => nativeState.queue.splice(nativeState.index + 1),
  reset: () => Object.assign(nativeState, { queue: [], index: null }),
  play: () => setPlayWhenReady(true),
  pause: () => setPlayWhenReady(false),
  seekTo: position => Object.assign(nativeState, { position }),
  getActiveTrackIndex: () => nativeState.index,
  getProgress: () => ({ position: nativeState.position }),
  getPlayWhenReady: () => nativeState.playWhenReady,
  getPlaybackState: () => ({ state: nativeState.state }),
};

function requireSetup([name, method]) {
  async function callMethod(argument) {
    if (!nativeState.setupOptions) {
      throw createError('player_not_initialized');
    }
    return method(argument);
  }
  return [name, callMethod];
}

/** A stand-in for the library's TurboModule, after its Kotlin and Swift source. */
NativeModules.TrackPlayer = {
  ...Object.fromEntries(Object.entries(playerMethods).map(requireSetup)),
  async setupPlayer(setupOptions) {
    if (nativeState.setupOptions) {
      throw createError('player_already_initialized');
    }
    nativeState.setupOptions = setupOptions;
  },
  getConstants: () => ({}),
  addListener() {},
  removeListeners() {},
};

beforeEach(() => {
  EVENT_NAMES.forEach(name => DeviceEventEmitter.removeAllListeners(name));
  Object.assign(nativeState, {
    setupOptions: null,
    options: null,
    queue: [],
    index: null,
    position: 0,
    playWhenReady: false,
    state: 'ready',
  });
});
