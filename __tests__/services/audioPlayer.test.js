import { emitNativeEvent, nativeState } from '../support/nativeTrackPlayer';
import { Image, NativeModules, Platform } from 'react-native';
import TrackPlayer, { Capability, Event } from 'react-native-track-player';
import { createAudioPlayer } from '../../src/services/audioPlayer';

const PLACEHOLDER = { uri: 'assets_images_artworkplaceholder' };

let audioPlayer;
let listener;

beforeEach(() => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue(PLACEHOLDER);
  audioPlayer = createAudioPlayer();
  listener = jest.fn();
  audioPlayer.subscribe(listener);
});

afterEach(() => jest.restoreAllMocks());

function createItem(id, fields) {
  return {
    id,
    url: `https://example.com/${id}.m4a`,
    title: `Track ${id}`,
    artist: 'Salt Choir',
    album: 'Harbour Songs',
    artworkUrl: `https://example.com/${id}.jpg`,
    durationSec: 200,
    ...fields,
  };
}

const listNativeTitles = () => nativeState.queue.map(track => track.title);
const listRemoteCommands = () =>
  listener.mock.calls.flatMap(([event]) => event.command ?? []);

test('load gives the lock screen the metadata and starts at the position', async () => {
  await audioPlayer.load(createItem(1), 70);

  expect(nativeState).toMatchObject({
    position: 70,
    queue: [
      {
        url: 'https://example.com/1.m4a',
        title: 'Track 1',
        artist: 'Salt Choir',
        artwork: 'https://example.com/1.jpg',
        duration: 200,
      },
    ],
  });
});

test('setup asks for progress each second and for both skip buttons', async () => {
  await audioPlayer.load(createItem(1), 0);

  expect(nativeState.options).toMatchObject({
    progressUpdateEventInterval: 1,
    capabilities: expect.arrayContaining([
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ]),
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, autoHandleInterruptions is %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await audioPlayer.load(createItem(1), 0);

  expect(nativeState.setupOptions.autoHandleInterruptions).toBe(expected);
});

test('a native player that outlived a bundle reload is reused', async () => {
  await TrackPlayer.setupPlayer();

  await audioPlayer.load(createItem(1), 0);

  expect(listNativeTitles()).toEqual(['Track 1']);
});

test('a failed setup is tried again by the next load', async () => {
  jest
    .spyOn(NativeModules.TrackPlayer, 'setupPlayer')
    .mockRejectedValueOnce(new Error('bindService failed'));
  await expect(audioPlayer.load(createItem(1), 0)).rejects.toThrow();

  await audioPlayer.load(createItem(1), 0);

  expect(listNativeTitles()).toEqual(['Track 1']);
});

test('reset before the first load makes no native call', async () => {
  await expect(audioPlayer.reset()).resolves.toBeUndefined();
});

test('a loaded track with no cover gets the resolved placeholder', async () => {
  await audioPlayer.load(createItem(1, { artworkUrl: null }), 0);

  expect(nativeState.queue[0].artwork).toEqual(PLACEHOLDER);
});

test('a next track with no cover gets the placeholder, not the last cover', async () => {
  await audioPlayer.load(createItem(1), 0);

  await audioPlayer.setNext(createItem(2, { artworkUrl: null }));

  expect(nativeState.queue[1].artwork).toEqual(PLACEHOLDER);
});

test('setNext replaces the earlier next item', async () => {
  await audioPlayer.load(createItem(1), 0);
  await audioPlayer.setNext(createItem(2));

  await audioPlayer.setNext(createItem(3));

  expect(listNativeTitles()).toEqual(['Track 1', 'Track 3']);
});

test('progress names the item that the native player advanced to', async () => {
  await audioPlayer.load(createItem(1), 0);
  await audioPlayer.setNext(createItem(2));
  nativeState.index = 1;
  await audioPlayer.setNext(createItem(3));

  emitNativeEvent(Event.PlaybackProgressUpdated, { track: 2, position: 1.5 });

  expect(listener).toHaveBeenLastCalledWith({
    type: 'progress',
    itemId: 3,
    positionSec: 1.5,
  });
});

test.each([
  ['loading', 'buffering'],
  ['buffering', 'buffering'],
  ['playing', 'ready'],
  ['paused', 'ready'],
  ['ended', 'ended'],
  ['error', 'error'],
])('the native state %s is reported as %s', async (state, expectedState) => {
  await audioPlayer.load(createItem(1), 12);
  nativeState.state = state;

  expect(await audioPlayer.getStatus()).toEqual({
    itemId: 1,
    positionSec: 12,
    isPlaying: false,
    state: expectedState,
  });
});

test.each([
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteStop, 'pause'],
  [Event.RemotePlayPause, 'toggle'],
  [Event.RemoteNext, 'next'],
  [Event.RemotePrevious, 'previous'],
])('%s is the remote command %s', (event, expectedCommand) => {
  emitNativeEvent(event);

  expect(listRemoteCommands()).toEqual([expectedCommand]);
});

test('a remote command from before the first subscription is delivered once', () => {
  const launchingPlayer = createAudioPlayer();
  const lateListener = jest.fn();
  emitNativeEvent(Event.RemotePlay);

  launchingPlayer.subscribe(lateListener)();
  launchingPlayer.subscribe(lateListener);

  expect(lateListener).toHaveBeenCalledTimes(1);
});

test.each([
  ['resumes music that was playing', 'play', { paused: false }, ['play']],
  ['leaves paused music paused', 'pause', { paused: false }, []],
  ['stays silent if permanent', 'play', { paused: true, permanent: true }, []],
])(
  'the end of an iOS interruption %s',
  async (description, lastCall, payload, expectedCommands) => {
    await audioPlayer.load(createItem(1), 0);
    await audioPlayer[lastCall]();

    emitNativeEvent(Event.RemoteDuck, payload);

    expect(listRemoteCommands()).toEqual(expectedCommands);
  },
);

test('the playback service never resolves', async () => {
  const registerSpy = jest.spyOn(TrackPlayer, 'registerPlaybackService');
  createAudioPlayer();
  const runService = registerSpy.mock.calls[0][0]();

  const winner = await Promise.race([
    runService(),
    new Promise(resolve => setImmediate(resolve, 'pending')),
  ]);

  expect(winner).toBe('pending');
});
