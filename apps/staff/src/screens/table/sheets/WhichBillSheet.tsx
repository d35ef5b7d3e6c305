import type { Visit } from '@garson/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStack } from '../../../navigation/useStack';
import { PrintBillButton } from '../../../printing/PrintButton';
import { useCan } from '../../../session/useCan';
import { tableText } from '../../../text/table';
import { Amount, makeStyles, Row, Sheet } from '../../../ui';
import { openLines } from '../lineState';

const NAMES_SHOWN = 3;

interface Props {
  visit: Visit;
  screen: 'Bill' | 'Payment';
  onClose: () => void;
}

/** A party's open bills. A waiter can read and print them; a cashier goes on to `screen`. */
export function WhichBillSheet({ visit, screen, onClose }: Props): ReactElement {
  const stack = useStack();
  const styles = useStyles();
  const till = useCan('till');
  const open = (billId: string): void => {
    onClose();
    stack.navigate(screen, { billId });
  };
  const lines = openLines(visit);
  const contentsOf = (billId: string): string => {
    const names = [...new Set(lines.filter((line) => line.billId === billId).map(({ name }) => name))];
    return names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? '…' : '');
  };
  return (
    <Sheet title={tableText.whichBill} subtitle={visit.label} onClose={onClose}>
      {visit.bills
        .filter(({ status }) => status === 'open')
        .map(({ id, number, remaining }) => (
          <View key={id} style={styles.bill}>
            <View style={styles.row}>
              <Row
                title={tableText.bill(number)}
                subtitle={contentsOf(id)}
                trailing={<Amount bold value={remaining} />}
                onPress={till ? () => open(id) : undefined}
              />
            </View>
            <View style={styles.print}>
              <PrintBillButton billId={id} />
            </View>
          </View>
        ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  bill: { flexDirection: 'row' },
  row: { flex: 1 },
  print: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.rule },
}));
