import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space } from './tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, selected, multiple, icon, disabled, style }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onCarbon' : 'ink';
  const choice = multiple ? 'checkbox' : 'radio';
  return (
    <Tap
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <Text tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.barContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.corner,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.carbon, borderColor: colors.carbon },
  disabled: { opacity: 0.4 },
  bar: { backgroundColor: colors.paper, borderBottomWidth: 1, borderColor: colors.rule },
  barContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
