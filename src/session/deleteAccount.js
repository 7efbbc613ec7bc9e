import { api } from '../api/client';
import { pausePlayback } from '../playback/controller';
import { discardPlays } from '../playback/playLog';
import { uploadUnsentPlays } from '../playback/playUploader';
import { reportActivePlay } from '../playback/playMeter';
import { endSession, useSessionStore } from './sessionStore';

/** Deletes the account on the server, then everything of it on this phone. */
export async function deleteAccount() {
  const { userId } = useSessionStore.getState();
  // A deleted account cannot upload, and its artists are owed these plays.
  await pausePlayback();
  reportActivePlay();
  await uploadUnsentPlays(userId);

  await api.delete('/me');
  await endSession();
  discardPlays(userId);
}
