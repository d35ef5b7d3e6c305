import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonText } from '../text/common';
import { Icon } from './Icon';
import { KEYPAD_ROWS, type KeypadKey } from './keypadText';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size } from './tokens';

const keyNames: Partial<Record<KeypadKey, string>> = { ',': commonText.keypad.comma, erase: commonText.keypad.erase };

/** The large keys under an amount or a PIN. */
export function KeyGrid({
  digitsOnly,
  onKey,
}: {
  digitsOnly?: boolean;
  onKey: (key: KeypadKey) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {KEYPAD_ROWS.map((row) => (
        <View key={row[0]} style={styles.keyRow}>
          {row.map((key) =>
            digitsOnly && key === ',' ? (
              <View key={key} style={styles.key} />
            ) : (
              <Tap
                key={key}
                aria-label={keyNames[key] ?? key}
                onPress={() => onKey(key)}
                style={styles.key}
                pressedStyle={styles.pressed}
              >
                {key === 'erase' ? <Icon icon={Delete} size={24} /> : <Text variant="heading">{key}</Text>}
              </Tap>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  keys: {
    gap: 1,
    overflow: 'hidden',
    backgroundColor: colors.rule,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
  },
  keyRow: { flexDirection: 'row', gap: 1 },
  key: { flex: 1, minHeight: size.row, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.paper },
  pressed: { backgroundColor: colors.carbonWash },
}));
