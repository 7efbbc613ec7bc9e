// Keeps the release page current while the server processes its files.
import { fetchPage, updateLiveRegions } from '../website/js/liveRegions.js';

const POLL_INTERVAL_MS = 1500;

let pollTimer = null;

function schedulePoll() {
  clearTimeout(pollTimer);
  if (document.querySelector('#processing-marker')) {
    pollTimer = setTimeout(refreshStatus, POLL_INTERVAL_MS);
  }
}

export async function refreshStatus() {
  try {
    const { page } = await fetchPage(window.location.pathname);
    updateLiveRegions(page);
  } finally {
    schedulePoll();
  }
}

schedulePoll();
