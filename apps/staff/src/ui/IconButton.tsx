import type { ReactElement } from 'react';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { makeStyles } from './theme';
import { radius, size, type Tone } from './tokens';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
      pressedStyle={styles.pressed}
    >
      <Icon icon={icon} size={24} tone={tone} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.corner,
  },
  pressed: { backgroundColor: colors.carbonWash },
  disabled: { opacity: 0.35 },
}));
