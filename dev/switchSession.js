import { signOut, startSession } from '../src/session/authentication';
import { useSessionStore } from '../src/session/sessionStore';

/** Signs in with session, a reply of POST /dev/session, in place of the current user. */
export async function switchSession(session) {
  if (useSessionStore.getState().status === 'signedIn') {
    await signOut();
  }
  await startSession(session);
}
