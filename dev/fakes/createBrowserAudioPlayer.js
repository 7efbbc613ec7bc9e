/* The audio player interface of src/services/audioPlayer.js on an HTML audio element. */
export function createBrowserAudioPlayer() {
  const audio = new Audio();
  const listeners = new Set();
  let activeItem = null;
  let nextItem = null;
  let isPlaying = false;

  const emitEvent = event => listeners.forEach(listener => listener(event));
  const emitStatus = () => emitEvent({ type: 'status' });

  function loadItem(item, positionSec) {
    activeItem = item;
    nextItem = null;
    audio.src = item.url;
    audio.currentTime = positionSec;
  }

  function startAudio() {
    isPlaying = true;
    // A later load or pause rejects this promise, and the error event reports failures.
    audio.play().catch(() => {});
  }

  function getState() {
    if (audio.error) {
      return 'error';
    }
    if (audio.ended && !nextItem) {
      return 'ended';
    }
    return audio.readyState < audio.HAVE_FUTURE_DATA ? 'buffering' : 'ready';
  }

  audio.addEventListener('timeupdate', () =>
    emitEvent({
      type: 'progress',
      itemId: activeItem?.id,
      positionSec: audio.currentTime,
    }),
  );
  audio.addEventListener('ended', () => {
    if (nextItem) {
      loadItem(nextItem, 0);
      startAudio();
    }
    emitStatus();
  });
  ['playing', 'waiting', 'canplay', 'error'].forEach(name =>
    audio.addEventListener(name, emitStatus),
  );

  return {
    load: async (item, positionSec) => loadItem(item, positionSec),
    async setNext(item) {
      nextItem = item;
    },
    getStatus: async () => ({
      itemId: activeItem?.id,
      positionSec: audio.currentTime,
      isPlaying,
      state: getState(),
    }),
    play: async () => startAudio(),
    async pause() {
      isPlaying = false;
      audio.pause();
    },
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    async reset() {
      activeItem = null;
      isPlaying = false;
      audio.removeAttribute('src');
      audio.load();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Lets the Chromium tests hear a track faster than real time. */
    setPlaybackRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
  };
}
