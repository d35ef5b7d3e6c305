import type { BillSummary } from '@garson/contract';
import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLive } from '../../data/useLive';
import { useStack } from '../../navigation/useStack';
import { SwitchUserButton } from '../../session/SwitchUserButton';
import { useCan } from '../../session/useCan';
import { useSession } from '../../session/useSession';
import { shiftText as text } from '../../text/shift';
import { BillRow } from '../../till/BillRow';
import { searchBills } from '../../till/billSearch';
import { NotLoaded } from '../../till/NotLoaded';
import { OfflineBanner } from '../../till/OfflineBanner';
import { Panes, Row, Screen, SEARCH_FROM, SearchField, Section, space, useFirstFew, useTwoPanes } from '../../ui';
import { Shifts } from '../shift/Shifts';

const SHIFT_WIDTH = 460;

function Records(): ReactElement {
  const stack = useStack();
  const manages = useCan('manage');
  return (
    <Section title={text.records}>
      <Row chevron icon={ReceiptText} title={text.closedBills.title} onPress={() => stack.navigate('ClosedBills')} />
      {manages && <Row chevron icon={ChartColumn} title={text.reports} onPress={() => stack.navigate('Reports')} />}
    </Section>
  );
}

function BillRows({ bills }: { bills: readonly BillSummary[] }): ReactElement[] {
  return useFirstFew(bills, 12).map((bill) => <BillRow key={bill.id} bill={bill} />);
}

function OpenBills(): ReactElement {
  const open = useLive('bills.open', { branchId: useSession().branch.id });
  const [search, setSearch] = useState('');
  const bills = open.data?.bills ?? [];
  const shown = searchBills(bills, search);
  return (
    <Section title={text.openBills}>
      {(bills.length >= SEARCH_FROM || search !== '') && (
        <View style={styles.search}>
          <SearchField label={text.closedBills.search} value={search} onChange={setSearch} />
        </View>
      )}
      {!open.data && <NotLoaded remote={open} />}
      {open.data && shown.length === 0 && (
        <Row tone="pencil" title={search ? text.closedBills.noMatch : text.noOpenBills} />
      )}
      {shown.length > 0 && <BillRows bills={shown} />}
    </Section>
  );
}

export function TillScreen(): ReactElement {
  const { user, branch } = useSession();
  const twoPanes = useTwoPanes();
  // A tab stays mounted, and this list changes with every order in the branch.
  const inFront = useIsFocused();
  const bills = (
    <>
      <Records />
      {inFront && <OpenBills />}
    </>
  );
  return (
    <Screen
      scroll={!twoPanes}
      title={text.title}
      subtitle={`${user.name} · ${branch.name}`}
      actions={<SwitchUserButton />}
      banner={<OfflineBanner />}
    >
      {twoPanes ? (
        <Panes
          main={
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              {bills}
            </ScrollView>
          }
          side={
            <ScrollView tabIndex={0}>
              <Shifts />
            </ScrollView>
          }
          sideWidth={SHIFT_WIDTH}
        />
      ) : (
        <>
          <Shifts />
          {bills}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.md } });
