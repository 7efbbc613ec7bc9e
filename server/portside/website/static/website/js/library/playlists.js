import { openDialog, requestConfirmation } from '../dialogs.js';
import { callApi } from './api.js';
import { openPage, refreshPage } from './navigation.js';
import { showApiError, showSnackbar } from './snackbar.js';
import { requestText } from './textDialog.js';

const BLANK_NAME_MESSAGE = 'Give the playlist a name.';

/** Returns the API route of the playlist that contains element. */
function getPlaylistRoute(element) {
  return `/library/playlists/${
    element.closest('[data-playlist-id]').dataset.playlistId
  }`;
}

function requestNewPlaylist() {
  return requestText({
    title: 'New playlist',
    label: 'Name',
    actionText: 'Create',
    blankMessage: BLANK_NAME_MESSAGE,
    save: name => callApi('POST', '/library/playlists', { name }),
  });
}

export async function createPlaylist() {
  const playlist = await requestNewPlaylist();
  if (playlist) {
    await openPage(`/library/playlists/${playlist.id}`);
  }
}

export async function renamePlaylist(button) {
  const route = getPlaylistRoute(button);
  await requestText({
    title: 'Rename playlist',
    label: 'Name',
    actionText: 'Rename',
    blankMessage: BLANK_NAME_MESSAGE,
    value: button.closest('[data-name]').dataset.name,
    save: name => callApi('PATCH', route, { name }),
  });
  await refreshPage();
}

export async function deletePlaylist(button) {
  const route = getPlaylistRoute(button);
  const isConfirmed = await requestConfirmation({
    title: `Delete “${button.closest('[data-name]').dataset.name}”?`,
    message: 'It is removed from all your devices. Your likes stay.',
    actionText: 'Delete',
  });
  if (isConfirmed) {
    // Leaving first keeps the deletion's broadcast from refreshing this page into a 404.
    await openPage('/library/playlists');
    await callApi('DELETE', route);
    await refreshPage();
  }
}

export async function addToPlaylist(row) {
  const choice = await openDialog(document.querySelector('#playlist-picker'));
  const playlistId =
    choice === 'new' ? (await requestNewPlaylist())?.id : choice;
  if (playlistId) {
    await callApi(
      'PUT',
      `/library/playlists/${playlistId}/tracks/${row.dataset.trackId}`,
    );
    showSnackbar('Added to the playlist.');
    await refreshPage();
  }
}

export async function removeFromPlaylist(row) {
  await callApi(
    'DELETE',
    `${getPlaylistRoute(row)}/tracks/${row.dataset.trackId}`,
  );
  await refreshPage();
}

/** Saves the position directly after previousRow, or first if previousRow is null. */
async function moveTrack(row, previousRow) {
  const move = {
    trackId: row.dataset.trackId,
    afterTrackId: previousRow?.dataset.trackId ?? null,
  };
  await callApi('POST', `${getPlaylistRoute(row)}/moves`, move).finally(
    refreshPage,
  );
}

export function moveUp(row) {
  return moveTrack(row, row.previousElementSibling.previousElementSibling);
}

export function moveDown(row) {
  return moveTrack(row, row.nextElementSibling);
}

/** Dragging is the pointer's shortcut for Move up and Move down in the track menu. */
export function startDragReordering() {
  let draggedRow = null;
  const findRow = event => event.target.closest?.('.track[draggable]');

  document.addEventListener('dragstart', event => {
    draggedRow = findRow(event);
    draggedRow?.classList.add('track-dragged');
  });
  document.addEventListener('dragover', event => {
    const row = findRow(event);
    if (draggedRow?.isConnected && row) {
      event.preventDefault();
      const { top, height } = row.getBoundingClientRect();
      if (row !== draggedRow) {
        row.insertAdjacentElement(
          event.clientY < top + height / 2 ? 'beforebegin' : 'afterend',
          draggedRow,
        );
      }
    }
  });
  document.addEventListener('dragend', () => {
    if (draggedRow?.isConnected) {
      draggedRow.classList.remove('track-dragged');
      moveTrack(draggedRow, draggedRow.previousElementSibling).catch(
        showApiError,
      );
    }
    draggedRow = null;
  });
}
