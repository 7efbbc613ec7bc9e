/** The audio player interface of src/services/audioPlayer.js on a clock that tests advance. */
export function createSimulatedAudioPlayer() {
  const listeners = new Set();
  const player = {
    activeItem: null,
    nextItem: null,
    positionSec: 0,
    isPlaying: false,
    state: 'ready',
  };

  const emitEvent = event => listeners.forEach(listener => listener(event));

  function updatePlayer(changes) {
    Object.assign(player, changes);
    emitEvent({ type: 'status' });
  }

  const isAudible = () =>
    Boolean(player.activeItem) && player.isPlaying && player.state === 'ready';

  return {
    load: async (item, positionSec) =>
      updatePlayer({
        activeItem: item,
        nextItem: null,
        positionSec,
        state: 'ready',
      }),
    async setNext(item) {
      player.nextItem = item;
    },
    getStatus: async () => ({
      itemId: player.activeItem?.id,
      positionSec: player.positionSec,
      isPlaying: player.isPlaying,
      state: player.state,
    }),
    play: async () => updatePlayer({ isPlaying: true }),
    pause: async () => updatePlayer({ isPlaying: false }),
    seekTo: async positionSec => updatePlayer({ positionSec }),
    reset: async () =>
      updatePlayer({ activeItem: null, nextItem: null, isPlaying: false }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** The rest is for tests. */
    player,
    updatePlayer,
    emitEvent,
    isAudible,

    /** Plays one second, if audible. Like the native player, it reports no final position. */
    advanceOneSecond() {
      if (!isAudible()) {
        return;
      }
      const { activeItem, nextItem } = player;
      player.positionSec += 1;
      if (player.positionSec < activeItem.durationSec) {
        emitEvent({
          type: 'progress',
          itemId: activeItem.id,
          positionSec: player.positionSec,
        });
      } else if (nextItem) {
        updatePlayer({ activeItem: nextItem, nextItem: null, positionSec: 0 });
      } else {
        updatePlayer({ state: 'ended' });
      }
    },
  };
}
