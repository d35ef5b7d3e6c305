import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space } from './tokens';

interface ChipProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, detail, onPress, selected, multiple, icon, disabled, style }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onCarbon' : 'ink';
  const choice = multiple ? 'checkbox' : 'radio';
  return (
    <Tap
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.label}>
        <Text tone={tone} center>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone={selected ? tone : 'pencil'} center>
            {detail}
          </Text>
        ) : null}
      </View>
    </Tap>
  );
}

/** One line of chips that scrolls sideways, past a `leading` control that stays. */
export function ChipBar({ leading, children }: { leading?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.barContent, leading ? styles.afterLeading : null]}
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
  leading: { paddingHorizontal: space.xs },
  afterLeading: { paddingLeft: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  barContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
