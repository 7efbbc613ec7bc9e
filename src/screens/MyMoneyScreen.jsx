import { useState } from 'react';
import { getCurrentMonth, useLedger } from '../api/ledgers';
import { LedgerEmptyState } from '../components/money/LedgerEmptyState';
import { LedgerFooter } from '../components/money/LedgerFooter';
import { LedgerHeader } from '../components/money/LedgerHeader';
import { LedgerSkeleton } from '../components/money/LedgerSkeleton';
import { MonthPicker } from '../components/money/MonthPicker';
import { PayoutLineItem } from '../components/money/PayoutLineItem';
import { DetailScreen } from '../components/nav/DetailScreen';
import { QueryList } from '../components/ui/QueryList';
import { hasReadableData } from '../components/ui/QueryView';

function LedgerList({ month }) {
  const query = useLedger(month);
  const ledger = hasReadableData(query) ? query.data : null;
  return (
    <QueryList
      query={query}
      items={ledger?.lines}
      subject="this month's split"
      skeleton={<LedgerSkeleton />}
      empty={ledger && <LedgerEmptyState ledger={ledger} />}
      keyExtractor={line => line.artist.id}
      renderItem={({ item, index }) => (
        <PayoutLineItem
          line={item}
          index={index}
          largestShareRatio={ledger.lines[0].shareRatio}
        />
      )}
      ListHeaderComponent={ledger && <LedgerHeader ledger={ledger} />}
      ListFooterComponent={ledger && <LedgerFooter ledger={ledger} />}
    />
  );
}

export function MyMoneyScreen() {
  const [month, setMonth] = useState(getCurrentMonth);
  return (
    <DetailScreen
      title="My Money"
      actions={<MonthPicker month={month} onChange={setMonth} />}
    >
      <LedgerList key={month} month={month} />
    </DetailScreen>
  );
}
