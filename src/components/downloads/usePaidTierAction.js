import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';

/** Returns EmptyState's action props for the account page, or none where purchase links are hidden. */
export function usePaidTierAction() {
  const { showPurchaseLinks } = useMe();
  if (!showPurchaseLinks) {
    return {};
  }
  return {
    actionText: 'Manage on web',
    onAction: () =>
      openScreen('WebPage', { path: '/account', title: 'Your account' }),
  };
}
