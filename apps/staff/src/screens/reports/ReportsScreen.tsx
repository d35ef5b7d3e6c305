import { businessDateOf, MINUTE_MS } from '@garson/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { useQuery } from '../../data/useQuery';
import { useServerNow } from '../../data/useServerNow';
import { useBack } from '../../navigation/useBack';
import { PrintDayButton } from '../../printing/PrintButton';
import { useSession } from '../../session/useSession';
import { reportsText as text } from '../../text/reports';
import { Banner, EmptyState, ErrorState, IconButton, LoadingState, Panes, Screen, space, useTwoPanes } from '../../ui';
import { DayBar } from './DayBar';
import { DayDetails } from './DayDetails';
import { DaySlip } from './DaySlip';

const DETAILS_SHARE = 0.62;

function Pane({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.pane}>
      {children}
    </ScrollView>
  );
}

export function ReportsScreen(): ReactElement {
  const { branch, business } = useSession();
  const isOnline = useOnline();
  const twoPanes = useTwoPanes();
  const { width } = useWindowDimensions();
  const today = businessDateOf(useServerNow(MINUTE_MS), business.utcOffsetMinutes, branch.dayStartMinutes);
  const [date, setDate] = useState(today);
  const { data: report, error, refetch } = useQuery('reports.daily', { branchId: branch.id, date });

  function body(): ReactElement {
    if (!report) {
      if (!isOnline) return <EmptyState icon={WifiOff} title={text.offline} detail={text.offlineDetail} />;
      return error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />;
    }
    const slip = <DaySlip report={report} />;
    const details = <DayDetails report={report} />;
    if (twoPanes) {
      return <Panes main={<Pane>{slip}</Pane>} side={<Pane>{details}</Pane>} sideWidth={width * DETAILS_SHARE} />;
    }
    return (
      <Pane>
        {slip}
        {details}
      </Pane>
    );
  }

  const staleCause = isOnline ? error?.message : text.offlineDetail;
  return (
    <Screen
      title={text.title}
      subtitle={branch.name}
      onBack={useBack()}
      actions={
        <>
          <PrintDayButton date={date} />
          <IconButton icon={RefreshCw} label={text.refresh} disabled={!isOnline} onPress={refetch} />
        </>
      }
      banner={
        <>
          <DayBar date={date} today={today} disabled={!isOnline} onChange={setDate} />
          {report && staleCause ? <Banner tone="waiting" title={text.stale} detail={staleCause} /> : null}
        </>
      }
    >
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { flexGrow: 1, paddingBottom: space.lg } });
