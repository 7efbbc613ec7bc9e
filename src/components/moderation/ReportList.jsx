import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useModerationQueue } from '../../api/moderation';
import { showSnackbar } from '../../utils/snackbar';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { CardsSkeleton } from './CardsSkeleton';
import { ReportSummary } from './ReportSummary';
import { TargetCard } from './TargetCard';
import { getTargetKey } from './targets';

function renderQueueItem({ item: { target, availableActions, ...reports } }) {
  return (
    <TargetCard target={target} availableActions={availableActions}>
      <ReportSummary {...reports} />
    </TargetCard>
  );
}

export function ReportList() {
  const query = useModerationQueue();

  async function refetchQueue() {
    const { isSuccess, data } = await query.refetch();
    if (isSuccess && data.length === 0) {
      showSnackbar('Nothing new.');
    }
  }

  return (
    <QueryList
      query={query}
      subject="the reports"
      skeleton={<CardsSkeleton height={230} />}
      keyExtractor={getTargetKey}
      renderItem={renderQueueItem}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title="No open reports"
          message="New reports appear here, oldest first."
          actionText="Check again"
          onAction={refetchQueue}
        />
      }
    />
  );
}
