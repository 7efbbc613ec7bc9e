import { getBackoffDelay } from '../utils/backoff';
import { selectIsOnline, useConnectionStore } from './connectionStore';

/**
 * Sends the jobs of store one at a time. A rejected job is retried with
 * backoff, and at once after a reconnect. Returns a stop function.
 *
 * @param {object} options.store A Zustand store. Each change can add a job.
 * @param {Function} options.getNextJob Returns a job, or a falsy value if none is waiting.
 * @param {Function} options.sendJob Resolves to a reply, which must be an object.
 * @param {Function} options.onReply Receives (job, reply), and must remove job from store.
 */
export function startRetryingWorker({ store, getNextJob, sendJob, onReply }) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer = null;

  async function sendNextJob() {
    const job = getNextJob();
    if (isStopped || isSending || retryTimer || !job) {
      return;
    }
    isSending = true;
    const reply = await sendJob(job).catch(() => null);
    if (isStopped) {
      return;
    }
    if (reply) {
      failureCount = 0;
      onReply(job, reply);
    } else {
      retryTimer = setTimeout(retryJob, getBackoffDelay(failureCount++));
    }
    isSending = false;
    sendNextJob();
  }

  function retryJob() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextJob();
  }

  const unsubscribeFromStore = store.subscribe(sendNextJob);
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    (state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        retryJob();
      }
    },
  );
  sendNextJob();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromConnection();
  };
}
