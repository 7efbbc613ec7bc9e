import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { getCurrentMonth } from '../../api/ledgers';
import { useMe } from '../../api/me';
import { openTab } from '../../navigation/actions';
import { formatCents } from '../../utils/format';
import { EmptyState } from '../ui/EmptyState';
import { formatFollowingMonth, formatMonth } from './formatLedger';

function describePastMonth({ month, carryOutCents }) {
  return carryOutCents > 0
    ? `Your ${formatCents(carryOutCents)} carried into ${formatFollowingMonth(
        month,
      )}, for the artists you play next.`
    : 'There was nothing to split.';
}

function describeCurrentMonth({ month, carryOutCents }, tier) {
  if (carryOutCents > 0) {
    return `Play 30 seconds of any track. If you play nothing, your ${formatCents(
      carryOutCents,
    )} carries into ${formatFollowingMonth(month)}.`;
  }
  const source = tier === 'paid' ? 'your subscription' : 'what your ads earn';
  return `Play 30 seconds of any track. 70% of ${source} goes to the artists you play.`;
}

/** A month with no counted play. */
export function LedgerEmptyState({ ledger }) {
  const { tier } = useMe();
  if (ledger.month !== getCurrentMonth()) {
    return (
      <EmptyState
        icon={CalendarArrowUp}
        title={`No plays in ${formatMonth(ledger.month)}`}
        message={describePastMonth(ledger)}
      />
    );
  }
  return (
    <EmptyState
      icon={HandCoins}
      title="No plays yet this month"
      message={describeCurrentMonth(ledger, tier)}
      actionText="Find something to play"
      onAction={() => openTab('Home')}
    />
  );
}
