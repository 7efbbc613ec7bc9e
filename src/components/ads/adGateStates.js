import Play from 'lucide-react-native/icons/play';
import { AD_OFFER_THRESHOLD_MINUTES, REWARD_MINUTES } from '../../ads/rules';

const RETRY_BUTTON = { action: 'retry', text: 'Try again' };
const RESUME_BUTTON = { action: 'resume', text: 'Keep listening' };

/** The Ad Gate's text by state. The server's reason codes are among the keys. */
export const AD_GATE_STATES = {
  available: {
    title: 'Keep the music going',
    message: `Watch one short video for ${REWARD_MINUTES} more minutes.`,
    button: { action: 'watch', text: 'Watch video', icon: Play },
    closeText: 'Not now',
    offersPaidTier: true,
  },
  no_ad: {
    title: 'Keep the music going',
    message: 'No ad right now — try again shortly',
    button: RETRY_BUTTON,
    offersPaidTier: true,
  },
  daily_limit: {
    title: "That's all the ads for today",
    message: "You've reached the daily limit. Try again later.",
    offersPaidTier: true,
  },
  balance_sufficient: {
    title: "You've got time",
    message: `You can watch another video once you're under ${AD_OFFER_THRESHOLD_MINUTES} minutes.`,
    button: RESUME_BUTTON,
    offersPaidTier: true,
  },
  paid_tier: {
    title: 'Listen without limits',
    message: 'Your subscription has no ads.',
    button: RESUME_BUTTON,
  },
  verifying: {
    title: 'Thanks for watching',
    message: `Your ${REWARD_MINUTES} minutes are on their way.`,
    button: { action: 'wait', text: 'Adding your minutes' },
  },
  reward_saved: {
    title: 'Your reward is saved',
    message: `Your ${REWARD_MINUTES} minutes arrive once you're online.`,
  },
  offline: {
    title: "You're offline",
    message: 'Reconnect to watch a video for more minutes.',
  },
  check_failed: {
    title: "Couldn't check for a video",
    message: 'Check your connection and try again.',
    button: RETRY_BUTTON,
  },
};
