import createClient from 'openapi-fetch';
import { services } from '../services/registry';
import { endSession, useSessionStore } from '../session/sessionStore';
import { createRefusalError, createUnreachableError } from './ApiError';
import { setServerReachable } from './connectionStore';
import { recordServerDate } from './serverClock';

const REQUEST_TIMEOUT_MS = 15 * 1000;

/** @type {import('openapi-fetch').Client<import('./schema').paths>} */
const client = createClient({
  fetch: request => services.network.fetch(request),
  // Android shares the web view's cookies with fetch, and the server would accept that session.
  credentials: 'omit',
});

async function sendWithTimeout(method, route, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await client.request(method, route, {
      ...options,
      baseUrl: getServerUrl('/api/v1'),
      signal: controller.signal,
    });
  } catch {
    setServerReachable(false);
    throw createUnreachableError();
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest(method, route, { path, query, body } = {}) {
  const { token } = useSessionStore.getState();
  const { data, error, response } = await sendWithTimeout(method, route, {
    params: { path, query },
    body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  setServerReachable(response.status < 500);
  if (response.status >= 500) {
    throw createUnreachableError(response.status);
  }
  recordServerDate(response.headers.get('Date'));
  if (response.ok) {
    return data ?? null;
  }
  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && token === useSessionStore.getState().token) {
    await endSession();
  }
  throw createRefusalError(response.status, error);
}

/**
 * Each method takes an OpenAPI route and { path, query, body }. It resolves to
 * the reply's body or rejects with an ApiError.
 */
export const api = {
  get: (route, options) => sendRequest('get', route, options),
  post: (route, options) => sendRequest('post', route, options),
  put: (route, options) => sendRequest('put', route, options),
  patch: (route, options) => sendRequest('patch', route, options),
  delete: (route, options) => sendRequest('delete', route, options),
};

export function getServerUrl(urlPath) {
  return `${services.serverUrl}${urlPath}`;
}
