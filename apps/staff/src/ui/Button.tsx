import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, size, space } from './tokens';

const labelTones = { primary: 'onCarbon', secondary: 'ink', quiet: 'carbon', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof labelTones;
  icon?: Glyph;
  /** Shown at the far end, such as the amount that the button sends or takes. Not part of its name. */
  detail?: string;
  /** The screen's main action is large. */
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'primary', icon, detail, large, grow, busy = false, disabledReason } = props;
  const styles = useStyles();
  const colors = useColors();
  const disabled = props.disabled === true || disabledReason !== undefined;
  const tone = disabled ? 'pencil' : labelTones[kind];
  const variant = large ? 'title' : 'body';
  return (
    <View style={[styles.frame, grow && styles.grow, props.style]}>
      <Tap
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={busy}
        accessibilityHint={disabledReason}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={[styles.button, styles[kind], large && styles.large, disabled && kind !== 'quiet' && styles.disabled]}
      >
        {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon icon={icon} tone={tone} />}
        <Text variant={variant} bold center={!detail} tone={tone} style={detail ? styles.grow : styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text variant={variant} bold tone={tone}>
            {detail}
          </Text>
        ) : null}
      </Tap>
      {disabledReason ? (
        <Text variant="caption" tone="pencil" center>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { gap: space.xs },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.corner,
    borderWidth: 1,
  },
  large: { minHeight: size.row, paddingHorizontal: space.gutter },
  primary: { backgroundColor: colors.carbon, borderColor: colors.carbon },
  secondary: { backgroundColor: colors.paper, borderColor: colors.edge },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: colors.paper, borderColor: colors.danger },
  disabled: { backgroundColor: colors.freeWash, borderColor: colors.rule },
}));
