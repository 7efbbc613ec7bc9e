import { PORTLAND_PORT_ID } from './createFixtureClient';

const HOUR_MS = 60 * 60 * 1000;

let nextClientId = 1;

export function getInstantAfterHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Arranges shows, discussions and Crews through a fixture client, for Jest and Chromium. */
export function createSceneFixtures(fixtures) {
  return {
    /** Resolves to { id, artist, chat, comments }. By default, the chat is open. */
    async createShow({ artist, ...fields } = {}) {
      const showArtist =
        artist ?? (await fixtures.createArtist({ tracks: [] }));
      const { id } = await fixtures.postFixture('shows', {
        artistId: showArtist.id,
        portId: PORTLAND_PORT_ID,
        startsAt: getInstantAfterHours(48),
        ...fields,
      });
      return {
        id,
        artist: showArtist,
        chat: { parentType: 'showChat', parentId: id },
        comments: { parentType: 'show', parentId: id },
      };
    },

    /** @param {{ startsAt?: string, isCancelled?: boolean }} changes */
    changeShow: (show, changes) =>
      fixtures.postFixture('show-changes', { showId: show.id, ...changes }),

    /** Resolves to { artist, board }. member is the session of a paying member. */
    async createCrew({ member, ...artistFields } = {}) {
      const artist = await fixtures.createArtist(artistFields);
      await fixtures.postFixture('crews', {
        artistId: artist.id,
        memberEmail: member?.user.email,
      });
      return { artist, board: { parentType: 'crew', parentId: artist.id } };
    },

    signInAsArtist: ({ email }) => fixtures.postFixture('session', { email }),

    postMessage: (session, discussion, body) =>
      fixtures.callApi(session, 'POST', '/messages', {
        ...discussion,
        body,
        clientId: `fixture-${nextClientId++}`,
      }),

    /** Posts "Message 1" to "Message N". The authors rotate, because posting is rate limited. */
    async postNumberedMessages(discussion, messageCount) {
      const sessions = [];
      for (const displayName of ['Ada', 'Ben', 'Cleo', 'Dev']) {
        sessions.push(await fixtures.createListener({ displayName }));
      }
      for (let number = 1; number <= messageCount; number++) {
        const session = sessions[number % sessions.length];
        await this.postMessage(session, discussion, `Message ${number}`);
      }
    },

    /** Resolves to the bodies that the server has stored, newest first. */
    async listMessageBodies(session, discussion) {
      const route = `/messages?${new URLSearchParams(discussion)}`;
      const { results } = await fixtures.callApi(session, 'GET', route);
      return results.map(message => message.body);
    },

    createPost: (session, fields) =>
      fixtures.callApi(session, 'POST', '/talk/posts', {
        title: 'Best small room?',
        body: 'We are a three-piece.',
        tags: ['venues'],
        ...fields,
      }),

    async banFromPosting(session) {
      const moderator = await fixtures.createListener({ role: 'moderator' });
      await fixtures.callApi(moderator, 'POST', '/moderation/decisions', {
        targetType: 'user',
        targetId: session.user.id,
        action: 'ban',
        reason: 'Repeated spam.',
      });
    },
  };
}
