import type { FloorVisit } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { useCan } from '../../session/useCan';
import { tableText } from '../../text/table';
import { Amount, Button, makeStyles, Rule, size, space, Text } from '../../ui';

interface Props {
  visit: FloorVisit;
  billCount: number;
  onOpenBill: () => void;
}

export function RunningTotal({ visit, billCount, onOpenBill }: Props): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const till = useCan('till');
  const partPaid = visit.remaining !== visit.total;
  return (
    <View>
      <Rule kind="tear" />
      <View style={styles.strip}>
        {(till || billCount > 1) && (
          <Button
            kind="quiet"
            icon={ReceiptText}
            label={billCount > 1 ? tableText.bills(billCount) : tableText.openBill}
            disabled={!online}
            onPress={onOpenBill}
          />
        )}
        <View style={styles.figures}>
          <View style={styles.due}>
            <Text tone="pencil">{partPaid ? tableText.remaining : tableText.total}</Text>
            <Amount variant="title" value={visit.remaining} />
          </View>
          {partPaid && (
            <Text variant="caption" tone="pencil">
              {tableText.total} {formatAmount(visit.total)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.gutter,
    backgroundColor: colors.paper,
  },
  figures: { flexGrow: 1, alignItems: 'flex-end', alignSelf: 'center', paddingVertical: space.xs },
  due: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
}));
