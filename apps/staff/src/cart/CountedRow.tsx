import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, Stepper, size, space, Tap, Text } from '../ui';

interface Props {
  title: string;
  detail: string;
  problem?: string | null | undefined;
  /** What a tap on the words does. */
  action: { label: string; onPress: () => void };
  stepper: ComponentProps<typeof Stepper>;
}

/** A line with a stepper beside it. It is tinted while its count is above zero, and red with a problem. */
export function CountedRow({ title, detail, problem, action, stepper }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, stepper.value > 0 && styles.counted, problem ? styles.flagged : null]}>
      <Tap aria-label={action.label} onPress={() => action.onPress()} style={styles.words}>
        <Text bold>{title}</Text>
        <Text variant="caption" tone="pencil">
          {detail}
        </Text>
        {problem ? (
          <Text variant="caption" bold tone="danger">
            {problem}
          </Text>
        ) : null}
      </Tap>
      <Stepper {...stepper} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.gutter,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  counted: { backgroundColor: colors.carbonWash },
  flagged: { backgroundColor: colors.dangerWash },
  words: {
    flex: 1,
    minHeight: size.row + space.xs,
    justifyContent: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
}));
