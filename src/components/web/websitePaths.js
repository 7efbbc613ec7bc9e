import { getServerUrl } from '../../api/client';

// The pages that sell the paid tier or a Crew.
const PURCHASE_PATH_PATTERN = /^\/(account|crews)([/?#]|$)/;

/** Returns the path and query of url, or null if url has another origin. */
export function getWebsitePath(url) {
  const rootUrl = getServerUrl('/');
  return url.startsWith(rootUrl) ? url.slice(rootUrl.length - 1) : null;
}

export function isSignInPath(path) {
  return path.startsWith('/app-sign-in');
}

export function isPathAllowed(path, { showPurchaseLinks }) {
  return showPurchaseLinks || !PURCHASE_PATH_PATTERN.test(path);
}
