import { formatAmount } from '@garson/domain';
import Bell from 'lucide-react-native/icons/bell';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Hand from 'lucide-react-native/icons/hand';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type Place, partyToServe, type Spot } from '../../cart/place';
import { floorText } from '../../text/floor';
import { CountBadge, makeStyles, radius, space, Tap, Text, useColors } from '../../ui';
import { nameOf, stateOf, stateWordOf, type Unsent } from './slips';

const STATE_TONES = { free: 'free', occupied: 'occupied', billRequested: 'waiting' } as const;
const UNSENT_TONES = { draft: 'carbon', queued: 'waiting', refused: 'danger' } as const;

interface Props {
  spot: Spot;
  seated: string | undefined;
  unsent: Unsent | undefined;
  onOpen: (place: Place) => void;
}

/** A spot is built anew at every push, but the table or visit in it stays the same object until it changes. */
function drawsTheSame(a: Props, b: Props): boolean {
  return (
    a.spot.table === b.spot.table &&
    a.spot.visit === b.spot.visit &&
    a.spot.label === b.spot.label &&
    a.spot.openBillIds.length === b.spot.openBillIds.length &&
    a.seated === b.seated &&
    a.unsent === b.unsent &&
    a.onOpen === b.onOpen
  );
}

export const TableSlip = memo(function TableSlip({ spot, seated, unsent, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { place, table, visit } = spot;
  const tone = STATE_TONES[stateOf(spot)];
  const approvals = table?.pendingApprovals ?? 0;
  const requests = table?.openRequests ?? 0;
  const ready = partyToServe(spot)?.readyCount ?? 0;
  const total = visit && spot.openBillIds.length > 0 && formatAmount(visit.total);
  const spoken = [
    spot.label,
    stateWordOf(spot),
    total,
    seated,
    visit?.waiter?.name,
    approvals > 0 && floorText.approvals(approvals),
    requests > 0 && floorText.requests(requests),
    ready > 0 && floorText.ready(ready),
    visit?.holding && floorText.holding,
    unsent && floorText.unsent[unsent],
  ];

  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(place)}
      style={[styles.slip, { backgroundColor: colors[`${tone}Wash`], borderColor: colors[visit ? tone : 'rule'] }]}
    >
      <View style={styles.body}>
        <Text variant="title" numberOfLines={2}>
          {nameOf(spot)}
        </Text>
        <Text variant="caption" bold={visit !== null} tone={tone}>
          {visit?.holding && tone === 'occupied' ? floorText.holding : stateWordOf(spot)}
        </Text>
        {visit && (
          <View style={styles.figures}>
            {total ? (
              <Text bold numberOfLines={1}>
                {total}
              </Text>
            ) : null}
            <Text variant="caption" tone="pencil" numberOfLines={1}>
              {[seated, visit.waiter?.name.split(' ')[0]].filter(Boolean).join(' · ')}
            </Text>
          </View>
        )}
      </View>
      {unsent && (
        <Text
          variant="caption"
          bold
          tone="paper"
          style={[styles.unsent, { backgroundColor: colors[UNSENT_TONES[unsent]] }]}
        >
          {floorText.unsent[unsent]}
        </Text>
      )}
      {approvals + requests + ready > 0 && (
        <View style={styles.badges}>
          <CountBadge icon={Bell} count={approvals} tone="danger" />
          <CountBadge icon={Hand} count={requests} tone="waiting" />
          <CountBadge icon={ConciergeBell} count={ready} tone="ready" />
        </View>
      )}
    </Tap>
  );
}, drawsTheSame);

const useStyles = makeStyles(() => ({
  slip: { flex: 1, minHeight: 104, borderTopWidth: 4, borderRadius: radius.corner },
  body: { flexGrow: 1, paddingHorizontal: space.sm, paddingTop: space.sm, paddingBottom: 6 },
  figures: { marginTop: 'auto' },
  unsent: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderBottomLeftRadius: radius.corner,
    borderBottomRightRadius: radius.corner,
  },
  badges: { position: 'absolute', top: -13, right: -3, flexDirection: 'row', gap: 2 },
}));
