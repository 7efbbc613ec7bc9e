// Moves between the pages that extend player/base.html without unloading the player.
import { fetchPage, updateLiveRegions } from '../liveRegions.js';
import { CONNECTION_ERROR_TEXT } from './api.js';
import { showSnackbar } from './snackbar.js';

const PLAYER_PAGE_PATTERN = /^\/(library(\/.*)?|(artists|albums|shows)\/\d+)$/;
export const PAGE_UPDATE_EVENT = 'pageupdate';

const main = document.querySelector('main');
let pendingRequest = null;
let isMainOutdated = false;

function replaceMain(page) {
  const newMain = page.querySelector('main');
  const focusedId = document.activeElement?.id;
  main.className = newMain.className;
  main.replaceChildren(...newMain.childNodes);
  document
    .querySelector('#main-navigation')
    .replaceWith(page.querySelector('#main-navigation'));
  main.tabIndex = -1;
  (document.getElementById(focusedId) ?? main).focus({ preventScroll: true });
  window.scrollTo(0, 0);
}

/** Fetches the current address again. A later call cancels an earlier one. */
export async function refreshPage() {
  pendingRequest?.abort();
  pendingRequest = new AbortController();
  const { signal } = pendingRequest;
  const { response, page } = await fetchPage(location.href, { signal }).catch(
    () => ({}),
  );
  if (signal.aborted) {
    return;
  }
  if (!response || response.status >= 500) {
    showSnackbar(CONNECTION_ERROR_TEXT);
    return;
  }
  if (response.redirected) {
    location.assign(response.url);
    return;
  }

  document.title = page.title;
  updateLiveRegions(page.cloneNode(true));
  if (isMainOutdated || !response.ok) {
    replaceMain(page);
  }
  // An error page has no live regions, so the next refresh must replace it whole.
  isMainOutdated = !response.ok;
  document.dispatchEvent(new Event(PAGE_UPDATE_EVENT));
}

export function openPage(url) {
  history.pushState(null, '', url);
  isMainOutdated = true;
  return refreshPage();
}

function handleLinkClick(event) {
  const link = event.target.closest('a[href]');
  const isModified =
    event.metaKey || event.ctrlKey || event.shiftKey || event.altKey;
  if (
    link?.origin === location.origin &&
    PLAYER_PAGE_PATTERN.test(link.pathname) &&
    !link.hash &&
    !isModified
  ) {
    event.preventDefault();
    openPage(link.href);
  }
}

export function startNavigation() {
  document.addEventListener('click', handleLinkClick);
  window.addEventListener('popstate', () => {
    // Following the skip link also fires popstate.
    if (!location.hash) {
      isMainOutdated = true;
      refreshPage();
    }
  });
}
