import { refreshMe } from '../api/me';
import { invalidateResources } from '../api/queryClient';
import { subscribeToChannel } from './channels';

// The replies that depend on the tier, Crew access, badges or ad revenue.
const ACCOUNT_RESOURCES = [
  'achievements',
  'albums',
  'artists',
  'crews',
  'ledgers',
];

/** Refetches the user and every reply that depends on their account. */
export function refreshAccount() {
  refreshMe();
  invalidateResources(ACCOUNT_RESOURCES);
}

export function startAccountSync() {
  return subscribeToChannel('account', {
    onSubscribed: refreshMe,
    onEvent: ({ type }) => {
      if (type === 'account.changed') {
        refreshAccount();
      }
    },
  });
}
