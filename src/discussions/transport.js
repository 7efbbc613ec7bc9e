import { createRefusalError, createUnreachableError } from '../api/ApiError';
import { api } from '../api/client';
import { useConnectionStore } from '../api/connectionStore';
import {
  REPLY_TIMEOUT_MS,
  sendFrame,
  subscribeToFrames,
} from '../realtime/socket';

const SOCKET_SEND_PARENT_TYPES = ['showChat', 'crew'];

/** Returns the socket channel of discussion. A Crew's threads share one. */
export function getChannelName({ parentType, parentId }) {
  return `${parentType}:${parentId}`;
}

function waitForReply(clientId) {
  let stopWaiting;
  return new Promise((resolve, reject) => {
    const rejectAsUnreachable = () => reject(createUnreachableError());
    const timer = setTimeout(rejectAsUnreachable, REPLY_TIMEOUT_MS);
    const unsubscribeFromConnection = useConnectionStore.subscribe(
      ({ isConnected }) => !isConnected && rejectAsUnreachable(),
    );
    const unsubscribeFromFrames = subscribeToFrames(({ type, data }) => {
      if (type === 'chat.accepted' && data.clientId === clientId) {
        resolve(data);
      } else if (type === 'chat.refused' && data.clientId === clientId) {
        reject(createRefusalError(400, { errors: [data] }));
      }
    });
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribeFromConnection();
      unsubscribeFromFrames();
    };
  }).finally(() => stopWaiting());
}

/**
 * Resolves to the stored Message, or rejects with an ApiError. Chat and Crew
 * messages use the socket while it is open; everything else uses REST. The
 * server deduplicates both by clientId.
 */
export function transmitMessage(newMessage) {
  const { parentType, parentId, threadId, clientId, body } = newMessage;
  const channel = getChannelName(newMessage);
  const content = { threadId, clientId, body };
  if (
    SOCKET_SEND_PARENT_TYPES.includes(parentType) &&
    sendFrame({ type: 'chat.send', channel, ...content })
  ) {
    return waitForReply(clientId);
  }
  return api.post('/messages', { body: { parentType, parentId, ...content } });
}
