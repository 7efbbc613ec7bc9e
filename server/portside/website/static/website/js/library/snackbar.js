import { ApiError } from './api.js';

const DISPLAY_DURATION_MS = 5000;
const snackbar = document.querySelector('#snackbar');
let hideTimer;

export function showSnackbar(text) {
  snackbar.textContent = text;
  snackbar.hidden = false;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => (snackbar.hidden = true), DISPLAY_DURATION_MS);
}

/** Shows an ApiError. Any other error is a defect and is thrown again. */
export function showApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  showSnackbar(error.message);
}
