import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonText } from '../text/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props {
  /** What is counted. It names the two buttons, and is not drawn. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        tone="carbon"
        label={commonText.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="title" center style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        tone="carbon"
        label={commonText.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
  },
  value: { minWidth: 24, flexGrow: 1, fontVariant: ['tabular-nums'] },
}));
