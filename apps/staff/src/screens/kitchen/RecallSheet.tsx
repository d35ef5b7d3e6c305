import type { Ticket } from '@garson/contract';
import { formatTime } from '@garson/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { dishList } from '../../text/dishes';
import { kitchenText } from '../../text/kitchen';
import { NotLoaded } from '../../till/NotLoaded';
import { EmptyState, makeStyles, Sheet, Stack, space, Tap, Text } from '../../ui';
import type { Station } from './useStation';

const text = kitchenText.recall;

interface Props {
  /** Every station's cards without it. */
  stationId: string | undefined;
  /** Each card names its station if it is one of these. */
  named: readonly Station[];
  onRecall: (ticket: Ticket) => void;
  onClose: () => void;
}

export function RecallSheet({ stationId, named, onRecall, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { branch, business } = useSession();
  const finished = useLive('kds.finished', { branchId: branch.id, stationId });
  return (
    <Sheet title={text.title} subtitle={text.hint} onClose={onClose}>
      {!finished.data && <NotLoaded remote={finished} />}
      {finished.data?.tickets.length === 0 && <EmptyState icon={Undo2} title={text.none} />}
      {finished.data?.tickets.map((ticket) => (
        <Tap key={ticket.id} onPress={() => onRecall(ticket)} style={styles.row}>
          <Stack row>
            <Text variant="heading" style={styles.label}>
              {ticket.tableLabel}
            </Text>
            <Text variant="kitchen" tone="pencil">
              {[
                named.find(({ id }) => id === ticket.stationId)?.name,
                ticket.doneAt !== null && formatTime(ticket.doneAt, business.utcOffsetMinutes),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
          <Text variant="kitchen" numberOfLines={2}>
            {dishList(ticket.lines)}
          </Text>
        </Tap>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  label: { flex: 1 },
}));
