export const PORTLAND_PORT_ID = '5746545';
export const SEATTLE_PORT_ID = '5809844';

let nextEmailNumber = 1;

export function createUniqueEmail() {
  const randomPart = Math.random().toString(36).slice(2);
  return `listener-${randomPart}-${nextEmailNumber++}@example.com`;
}

/** Calls the /dev endpoints, and the API as another device, for tests and the preview. */
export function createFixtureClient(serverUrl) {
  async function sendRequest(method, urlPath, { body, token } = {}) {
    const response = await fetch(`${serverUrl}${urlPath}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${urlPath} returned ${response.status}: ${text.slice(
          0,
          500,
        )}`,
      );
    }
    return text ? JSON.parse(text) : null;
  }

  const postFixture = (name, body) =>
    sendRequest('POST', `/dev/${name}`, { body });

  /** Resolves to the newest messages first. Without email, it covers every recipient. */
  async function listMail(email = '') {
    const urlPath = `/dev/mail?to=${encodeURIComponent(email)}`;
    return (await sendRequest('GET', urlPath)).results;
  }

  return {
    postFixture,

    /** Resolves to { token, user } for a new listener who has finished onboarding. */
    createListener: fields =>
      postFixture('session', {
        email: createUniqueEmail(),
        displayName: 'Robin',
        portId: PORTLAND_PORT_ID,
        ...fields,
      }),

    createArtist: fields =>
      postFixture('artists', {
        name: 'Test Artist',
        portId: PORTLAND_PORT_ID,
        tracks: [{ title: 'Test Track', durationSec: 60 }],
        ...fields,
      }),

    callApi: ({ token }, method, route, body) =>
      sendRequest(method, `/api/v1${route}`, { token, body }),

    /** Resolves to the plays that the server has stored for a listener, oldest first. */
    async listPlays({ token }) {
      return (await sendRequest('GET', '/dev/plays', { token })).results;
    },

    /** Records that the listener heard track, by default all of it. */
    uploadPlay(
      { token },
      track,
      { startedAt = new Date(), secondsPlayed = track.durationSec } = {},
    ) {
      const play = {
        trackId: track.id,
        startedAt: startedAt.toISOString(),
        secondsPlayed,
        offline: false,
        timeZone: 'UTC',
      };
      return sendRequest('POST', '/api/v1/plays', {
        token,
        body: { plays: [play] },
      });
    },

    listMail,

    async getSignInCode(email) {
      const [message] = await listMail(email);
      return message.text.match(/\b\d{6}\b/)[0];
    },
  };
}
