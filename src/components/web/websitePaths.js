import { getServerUrl } from '../../api/client';

// The pages that sell nothing. Any other page can show a price.
const NON_SELLING_PATH_PATTERN =
  /^\/(app-sign-in|contact|privacy|studio|terms)([/?#]|$)/;

/** Returns the path and query of url, or null if url has another origin. */
export function getWebsitePath(url) {
  const rootUrl = getServerUrl('/');
  return url.startsWith(rootUrl) ? url.slice(rootUrl.length - 1) : null;
}

export function isSignInPath(path) {
  return path.startsWith('/app-sign-in');
}

export function isPathAllowed(path, { showPurchaseLinks }) {
  return showPurchaseLinks || NON_SELLING_PATH_PATTERN.test(path);
}
