import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type StateTone, space } from './tokens';

interface Props {
  title: string;
  detail?: string;
  tone?: StateTone;
  icon?: Glyph;
  action?: { label: string; onPress: () => void; disabled?: boolean; accessibilityLabel?: string };
}

/** A message that stays while its cause does. Red by default, for a refusal or a failure. */
export function Banner({ title, detail, tone = 'danger', icon = CircleAlert, action }: Props): ReactElement {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} />
      <View style={styles.message}>
        <Text bold tone={tone}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  message: { flex: 1 },
});
