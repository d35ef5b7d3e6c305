import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles } from './theme';
import { size, space, type Tone } from './tokens';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** Says that the row leads to another screen. */
  chevron?: boolean;
  disabled?: boolean;
  /** Disables the row and says why in place of its subtitle. */
  disabledReason?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  accessibilityLabel?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, icon, leading, trailing, onPress, chevron, disabledReason, role = 'button', checked } = props;
  const styles = useStyles();
  const disabled = props.disabled === true || disabledReason !== undefined;
  const tone = disabled ? 'pencil' : props.tone;
  const subtitle = disabledReason ?? props.subtitle;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={24} tone={tone ?? 'pencil'} />}
      <View style={styles.titles}>
        <Text tone={tone} bold={!disabled && subtitle !== undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="pencil">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="pencil" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap
      role={role}
      aria-checked={checked}
      aria-label={props.accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, checked && role !== 'switch' && styles.selected]}
      pressedStyle={styles.selected}
    >
      {content}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  titles: { flex: 1 },
  selected: { backgroundColor: colors.carbonWash },
}));
