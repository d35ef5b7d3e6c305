import type { OpenRequest } from '@garson/contract';
import type { RequestType } from '@garson/domain';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hand from 'lucide-react-native/icons/hand';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { useJustMoved } from '../../guests/useJustMoved';
import { Waited } from '../../guests/Waited';
import { guestsText } from '../../text/guests';
import { Button, type Glyph, Icon, makeStyles, Stack, space, Text } from '../../ui';
import { useTableCommand } from '../table/useTableCommand';

const text = guestsText.requests;
const ICONS: Record<RequestType, Glyph> = { waiter: Hand, water: GlassWater, bill: ReceiptText };

interface Props {
  request: OpenRequest;
  position: number;
  /** On its own table's screen, which names the table already. */
  atTable?: boolean;
}

export function RequestRow({ request: { id, tableLabel, type, createdAt }, position, atTable }: Props): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const justMoved = useJustMoved(position);
  const { run, pending } = useTableCommand('requests.handle');
  return (
    <Stack row style={[styles.row, atTable && styles.standingOut]}>
      <Icon icon={ICONS[type]} size={24} tone="waiting" />
      <View style={styles.titles}>
        {!atTable && <Text variant="title">{tableLabel}</Text>}
        <Text bold={atTable}>{text.asks[type]}</Text>
        <Waited since={createdAt} />
      </View>
      <Button
        kind="secondary"
        label={text.handled}
        accessibilityLabel={text.handledOf(tableLabel, type)}
        busy={pending}
        disabled={!online || justMoved}
        onPress={() => void run({ requestId: id })}
      />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  standingOut: { backgroundColor: colors.waitingWash },
  titles: { flex: 1 },
}));
