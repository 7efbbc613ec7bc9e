import { openDialog } from '../dialogs.js';
import { playQueue } from '../player/player.js';
import { callApi, sendRequest } from './api.js';
import { openPage, refreshPage } from './navigation.js';
import {
  addToPlaylist,
  moveDown,
  moveUp,
  removeFromPlaylist,
} from './playlists.js';
import { showSnackbar } from './snackbar.js';
import { requestText } from './textDialog.js';

// Like requests run one at a time, so that quick presses reach the server in order.
let lastLikeRequest = Promise.resolve();

function listPlayableTracks() {
  const rows = document.querySelectorAll('.track:not([data-locked])');
  return [...rows].map(row => ({ ...row.dataset }));
}

function shuffleItems(items) {
  const remaining = [...items];
  return items.map(
    () => remaining.splice(Math.floor(Math.random() * remaining.length), 1)[0],
  );
}

function playTracks(tracks, index = 0) {
  if (tracks.length === 0) {
    showSnackbar('These tracks are early for the artist’s Crew.');
    return;
  }
  playQueue(tracks, index);
}

export function playAll() {
  playTracks(listPlayableTracks());
}

export function shuffleAll() {
  playTracks(shuffleItems(listPlayableTracks()));
}

export function playTrack(button) {
  const { trackId } = button.closest('.track').dataset;
  const tracks = listPlayableTracks();
  playTracks(
    tracks,
    tracks.findIndex(track => track.trackId === trackId),
  );
}

export async function toggleLike(button) {
  const isLiked = button.ariaPressed !== 'true';
  const route = `/library/likes/${button.closest('.track').dataset.trackId}`;
  const sendLike = () => callApi(isLiked ? 'PUT' : 'DELETE', route);
  button.ariaPressed = String(isLiked);
  lastLikeRequest = lastLikeRequest.then(sendLike, sendLike);
  try {
    await lastLikeRequest;
  } catch (error) {
    button.ariaPressed = String(!isLiked);
    throw error;
  }
  await refreshPage();
}

export async function removeDownload(button) {
  await sendRequest('POST', button.dataset.url);
  showSnackbar('Removed from that device.');
  await refreshPage();
}

async function reportTrack(row) {
  const report = await requestText({
    title: `Report “${row.dataset.title}”`,
    label: 'Why do you think it’s AI-generated?',
    actionText: 'Send report',
    blankMessage: 'Tell the moderators what you noticed.',
    save: reason =>
      callApi('POST', `/tracks/${row.dataset.trackId}/reports`, { reason }),
  });
  if (report) {
    showSnackbar('Thanks. A moderator will review it.');
  }
}

// The keys are the values of the buttons in #track-menu.
const MENU_ACTIONS = {
  addToPlaylist,
  moveDown,
  moveUp,
  openAlbum: row => openPage(`/albums/${row.dataset.albumId}`),
  openArtist: row => openPage(`/artists/${row.dataset.artistId}`),
  removeFromPlaylist,
  reportTrack,
};

export async function openTrackMenu(button) {
  const row = button.closest('.track');
  const menu = document.querySelector('#track-menu');
  const isInPlaylist = row.draggable;
  menu.querySelector('h2').textContent = row.dataset.title;
  menu.querySelector('[value=moveUp]').hidden =
    !isInPlaylist || !row.previousElementSibling;
  menu.querySelector('[value=moveDown]').hidden =
    !isInPlaylist || !row.nextElementSibling;
  menu.querySelector('[value=removeFromPlaylist]').hidden = !isInPlaylist;
  await MENU_ACTIONS[await openDialog(menu)]?.(row);
}
