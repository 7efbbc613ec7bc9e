/** Returns why no sound is heard although the listener pressed play, or null. */
export function selectStatusText({ isBuffering, isWaitingForConnection }) {
  if (isWaitingForConnection) {
    return 'Waiting for a connection…';
  }
  return isBuffering ? 'Buffering…' : null;
}
