const REQUEST_TIMEOUT_MS = 20 * 1000;
export const CONNECTION_ERROR_TEXT =
  'We can’t reach Portside. Check your connection and try again.';

/** userId, csrfToken, serverTime, tier and freeSecondsLeft, as of the first page load. */
export const session = document.querySelector('#session').dataset;

/** The message is written for the user. code is null when the server gave no refusal. */
export class ApiError extends Error {
  constructor({ code = null, detail = CONNECTION_ERROR_TEXT } = {}) {
    super(detail);
    this.code = code;
  }
}

/** Resolves to the JSON reply, or null, and rejects with an ApiError. */
export async function sendRequest(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'X-CSRFToken': session.csrfToken,
    },
    body: JSON.stringify(body),
    // Lets the last play report outlive its page.
    keepalive: method !== 'GET',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new ApiError();
  });
  if (response.status === 401) {
    // The reloaded page redirects to the sign-in.
    location.reload();
  }
  const reply = await response.json().catch(() => null);
  if (!response.ok) {
    throw new ApiError(response.status < 500 ? reply?.errors[0] : undefined);
  }
  return reply;
}

export function callApi(method, route, body) {
  return sendRequest(method, `/api/v1${route}`, body);
}
