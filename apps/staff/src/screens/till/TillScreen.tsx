import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useLive } from '../../data/useLive';
import { useStack } from '../../navigation/useStack';
import { SwitchUserButton } from '../../session/SwitchUserButton';
import { useCan } from '../../session/useCan';
import { useSession } from '../../session/useSession';
import { shiftText as text } from '../../text/shift';
import { BillRow } from '../../till/BillRow';
import { NotLoaded } from '../../till/NotLoaded';
import { OfflineBanner } from '../../till/OfflineBanner';
import { Panes, Row, Screen, Section, useTwoPanes } from '../../ui';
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

function OpenBills(): ReactElement {
  const open = useLive('bills.open', { branchId: useSession().branch.id });
  return (
    <Section title={text.openBills}>
      {!open.data && <NotLoaded remote={open} />}
      {open.data?.bills.length === 0 && <Row tone="pencil" title={text.noOpenBills} />}
      {open.data?.bills.map((bill) => (
        <BillRow key={bill.id} bill={bill} />
      ))}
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
          main={<ScrollView tabIndex={0}>{bills}</ScrollView>}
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
