// The entry point of every page that extends player/base.html, for a signed-in listener.
import { openAdGate } from '../player/adGate.js';
import { refreshFreeTime } from '../player/freeTime.js';
import { skipUnavailableTrack, startPlayer } from '../player/player.js';
import { refreshPage, startNavigation } from './navigation.js';
import {
  createPlaylist,
  deletePlaylist,
  renamePlaylist,
  startDragReordering,
} from './playlists.js';
import { startSearch } from './search.js';
import { showApiError } from './snackbar.js';
import { connectSocket } from './socket.js';
import {
  openTrackMenu,
  playAll,
  playTrack,
  removeDownload,
  shuffleAll,
  toggleLike,
} from './tracks.js';

// The keys are the values of data-action in the templates.
const ACTIONS = {
  addMinutes: openAdGate,
  createPlaylist,
  deletePlaylist,
  openTrackMenu,
  playAll,
  playTrack,
  removeDownload,
  renamePlaylist,
  shuffleAll,
  toggleLike,
};

async function runAction(event) {
  const button = event.target.closest('[data-action]');
  try {
    await ACTIONS[button?.dataset.action]?.(button);
  } catch (error) {
    showApiError(error);
  }
}

/** A new subscription refetches too, because events are lost while the socket is closed. */
function handleFrame({ type, channel, data }) {
  if (type !== 'subscribed' && type !== `${channel}.changed`) {
    return;
  }
  if (channel === 'account') {
    refreshFreeTime().catch(showApiError);
  }
  if (channel === 'catalog') {
    skipUnavailableTrack();
  }
  // Every listener gets each catalog event, so only pages that list the artist refetch.
  if (
    channel !== 'catalog' ||
    document.querySelector(`[data-artist-id="${data?.artistId}"]`)
  ) {
    refreshPage();
  }
}

function updateOfflineBanner() {
  document.querySelector('#offline-banner').hidden = navigator.onLine;
}

document.addEventListener('click', runAction);
window.addEventListener('online', updateOfflineBanner);
window.addEventListener('offline', updateOfflineBanner);
startNavigation();
startSearch();
startDragReordering();
startPlayer();
// earlyPress.js listens for this event.
document.dispatchEvent(new Event('actionsready'));
connectSocket({
  channels: ['library', 'account', 'catalog'],
  onFrame: handleFrame,
});
