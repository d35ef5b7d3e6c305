import { toUpper } from '@garson/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A column head of the pad, above its rows. */
export function Section({ title, trailing, children }: Props): ReactElement {
  return (
    <View>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} aria-label={title} variant="label" tone="pencil" style={styles.title}>
          {toUpper(title)}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
});
