// The server enforces these values. The app only displays them.
export const REWARD_MINUTES = 30;
export const AD_OFFER_THRESHOLD_MINUTES = 5;

export function isAdOffered(secondsLeft) {
  return secondsLeft < AD_OFFER_THRESHOLD_MINUTES * 60;
}
