import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, type StateTone, space } from './tokens';

/** A state in a word. */
export function Badge({ label, tone, icon }: { label: string; tone: StateTone; icon?: Glyph }): ReactElement {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="caption" bold tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface CountProps {
  count: number;
  tone?: StateTone;
  icon?: Glyph;
}

/** A round count, or nothing at zero. The control that holds it must say the count in its own name. */
export function CountBadge({ count, tone = 'carbon', icon }: CountProps): ReactElement | null {
  const backgroundColor = useColors()[tone];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, styles.count, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} tone="paper" />}
      <Text variant="caption" bold tone="paper">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.corner,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 22, gap: 2, justifyContent: 'center', borderRadius: radius.round },
});
