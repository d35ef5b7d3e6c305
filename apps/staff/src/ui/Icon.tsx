import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { Tone } from './tokens';

/** Import each on its own (`lucide-react-native/icons/bell`): the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({ icon: Drawing, size = 20, tone = 'ink' }: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} />
    </View>
  );
}
