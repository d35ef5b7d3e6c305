import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../data/useOnline';
import { useQuery } from '../../data/useQuery';
import { useBack } from '../../navigation/useBack';
import { useSession } from '../../session/useSession';
import { shiftText } from '../../text/shift';
import { BillRow } from '../../till/BillRow';
import { searchBills } from '../../till/billSearch';
import { NotLoaded } from '../../till/NotLoaded';
import { OfflineBanner } from '../../till/OfflineBanner';
import { useToday } from '../../till/useToday';
import { EmptyState, IconButton, Screen } from '../../ui';
import { SearchList } from '../../ui/SearchList';
import { DayBar } from '../reports/DayBar';

const text = shiftText.closedBills;

export function ClosedBillsScreen(): ReactElement {
  const { branch } = useSession();
  const online = useOnline();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [search, setSearch] = useState('');
  const closed = useQuery('bills.closed', { branchId: branch.id, date });
  const bills = closed.data?.bills;

  function nothing(): ReactElement {
    if (!bills) return <NotLoaded remote={closed} />;
    if (bills.length > 0) return <EmptyState icon={ReceiptText} title={text.noMatch} />;
    return <EmptyState icon={ReceiptText} title={text.none} detail={text.noneDetail} />;
  }

  return (
    <Screen
      title={text.title}
      subtitle={branch.name}
      onBack={useBack()}
      actions={<IconButton icon={RefreshCw} label={text.refresh} disabled={!online} onPress={closed.refetch} />}
      banner={
        <>
          <DayBar date={date} today={today} disabled={!online} onChange={setDate} />
          {bills && <OfflineBanner />}
        </>
      }
    >
      <SearchList
        label={text.search}
        search={search}
        onSearch={setSearch}
        items={searchBills(bills ?? [], search)}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={nothing()}
      />
    </Screen>
  );
}
