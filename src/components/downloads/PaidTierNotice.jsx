import Download from 'lucide-react-native/icons/download';
import { EmptyState } from '../ui/EmptyState';
import { usePaidTierAction } from './usePaidTierAction';

export function PaidTierNotice() {
  return (
    <EmptyState
      icon={Download}
      title="Downloads need the paid tier"
      message="Take your music offline, with no ads. 70% of what you pay goes to the artists you play."
      {...usePaidTierAction()}
    />
  );
}
