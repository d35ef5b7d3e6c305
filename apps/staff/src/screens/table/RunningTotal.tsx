import type { FloorVisit } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { useCan } from '../../session/useCan';
import { tableText } from '../../text/table';
import { Amount, Button, makeStyles, Rule, size, space, Text } from '../../ui';

export function RunningTotal({ visit, onOpenBill }: { visit: FloorVisit; onOpenBill: () => void }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const till = useCan('till');
  const partPaid = visit.remaining !== visit.total;
  return (
    <View>
      <Rule kind="tear" />
      <View style={styles.strip}>
        {till && (
          <Button kind="quiet" icon={ReceiptText} label={tableText.openBill} disabled={!online} onPress={onOpenBill} />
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
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.gutter,
    backgroundColor: colors.paper,
  },
  figures: { flexGrow: 1, alignItems: 'flex-end', alignSelf: 'center', paddingVertical: space.md },
  due: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
}));
