import { openDialog } from '../dialogs.js';
import { callApi } from '../library/api.js';
import { showSnackbar } from '../library/snackbar.js';
import { setFreeTime } from './freeTime.js';
import { uploadPlays } from './playLog.js';

const VERIFY_ATTEMPT_COUNT = 4;
const VERIFY_RETRY_DELAY_MS = 1000;

const dialog = document.querySelector('#ad-gate');
const video = document.querySelector('#ad-video');
const startButton = document.querySelector('#ad-start');
const errorText = document.querySelector('#ad-error');
let networkTxnId = null;

function renderAdGate({
  isPlaying = false,
  isPending = false,
  errorMessage = '',
} = {}) {
  document.querySelector('#ad-player').hidden = !isPlaying;
  startButton.hidden = isPlaying;
  startButton.ariaBusy = isPending ? 'true' : null;
  errorText.textContent = errorMessage;
  errorText.hidden = !errorMessage;
}

function showVideoError() {
  renderAdGate({ errorMessage: 'The video didn’t play. Try again.' });
}

async function startAd() {
  if (startButton.ariaBusy) {
    return;
  }
  renderAdGate({ isPending: true });
  try {
    // The server offers an ad by its own balance, which must include the latest seconds.
    await uploadPlays();
    const view = await callApi('POST', '/ads/views');
    if (dialog.open) {
      networkTxnId = view.networkTxnId;
      document.querySelector('#ad-sponsor').textContent = view.sponsorName;
      document.querySelector('#player-audio').pause();
      renderAdGate({ isPlaying: true });
      video.src = view.videoUrl;
      video.play().catch(showVideoError);
    }
  } catch (error) {
    renderAdGate({ errorMessage: error.message });
  }
}

/** The server rounds the video's duration up, so a first attempt can come too early. */
async function claimReward(attemptNumber = 1) {
  try {
    const { freeSecondsLeft, adMinutesLeft } = await callApi(
      'POST',
      '/ads/verify',
      { networkTxnId },
    );
    setFreeTime(freeSecondsLeft);
    dialog.close('rewarded');
    showSnackbar(`Thanks. You have ${adMinutesLeft} minutes.`);
  } catch (error) {
    const isTemporary = [null, 'ad_not_finished'].includes(error.code);
    if (isTemporary && attemptNumber < VERIFY_ATTEMPT_COUNT) {
      setTimeout(claimReward, VERIFY_RETRY_DELAY_MS, attemptNumber + 1);
    } else {
      renderAdGate({ errorMessage: error.message });
    }
  }
}

/** Resolves to true if the listener has earned more time. */
export async function openAdGate() {
  if (dialog.open) {
    return false;
  }
  renderAdGate();
  const result = await openDialog(dialog);
  video.pause();
  return result === 'rewarded';
}

startButton.addEventListener('click', startAd);
video.addEventListener('ended', () => claimReward());
video.addEventListener('error', showVideoError);
video.addEventListener('timeupdate', () => {
  document.querySelector('#ad-progress').value =
    video.currentTime / video.duration || 0;
});
