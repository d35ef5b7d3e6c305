import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Glyph } from './Icon';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string; icon?: Glyph }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** One choice out of a few, side by side. */
export function Segmented<T extends string | number>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    backgroundColor: colors.edge,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.corner,
  },
  segment: { flex: 1, borderWidth: 0, borderRadius: 0, paddingHorizontal: space.xs },
}));
