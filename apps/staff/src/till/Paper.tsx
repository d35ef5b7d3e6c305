import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../ui';

/** A block of figures on the pad. */
export function Paper({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().paper}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  paper: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
