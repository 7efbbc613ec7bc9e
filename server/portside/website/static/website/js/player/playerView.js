import { paintRangeInput } from '../rangeInput.js';

const bar = document.querySelector('#player');
const seekInput = document.querySelector('#player-seek');

function formatDuration(totalSeconds) {
  const seconds = Math.floor(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function markCurrentRow(track) {
  for (const row of document.querySelectorAll('.track')) {
    row.ariaCurrent = row.dataset.trackId === track?.trackId ? 'true' : null;
  }
}

export function renderPosition(positionSec) {
  const positionText = formatDuration(positionSec);
  document.querySelector('#player-position').textContent = positionText;
  seekInput.value = positionSec;
  seekInput.ariaValueText = `${positionText} of ${formatDuration(
    seekInput.max,
  )}`;
  paintRangeInput(seekInput);
}

/** Hides the bar when track is undefined. */
export function renderTrack(track, { hasNext }) {
  bar.hidden = !track;
  markCurrentRow(track);
  if (!track) {
    navigator.mediaSession.metadata = null;
    return;
  }
  const { title, artistName, artworkUrl, durationSec } = track;
  const image = document.querySelector('#player-artwork');
  image.hidden = !artworkUrl;
  if (artworkUrl) {
    image.src = artworkUrl;
  }
  document.querySelector('#player-title').textContent = title;
  document.querySelector('#player-artist').textContent = artistName;
  document.querySelector('#player-duration').textContent =
    formatDuration(durationSec);
  document.querySelector('#player-next').disabled = !hasNext;
  seekInput.max = durationSec;
  renderPosition(0);
  navigator.mediaSession.metadata = new window.MediaMetadata({
    title,
    artist: artistName,
    artwork: artworkUrl ? [{ src: artworkUrl }] : [],
  });
}

export function renderPlaybackState({ isPlaying }) {
  bar.classList.toggle('player-playing', isPlaying);
  document.querySelector('#player-toggle').ariaLabel = isPlaying
    ? 'Pause'
    : 'Play';
}
