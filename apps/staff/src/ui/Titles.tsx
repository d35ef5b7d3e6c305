import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  title: string;
  subtitle?: string | undefined;
}

/** A title over its caption, taking the free width of a row. The other props are the title's. */
export function Titles({ title, subtitle, ...look }: Props): ReactElement {
  return (
    <View style={styles.titles}>
      <Text {...look}>{title}</Text>
      {subtitle ? (
        <Text variant="caption" tone="pencil" numberOfLines={look.numberOfLines}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
