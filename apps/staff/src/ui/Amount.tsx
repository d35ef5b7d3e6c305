import { formatAmount, type Kurus } from '@garson/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

export function Amount({ value, style, ...rest }: { value: Kurus } & Omit<TextProps, 'children'>): ReactElement {
  return (
    <Text numberOfLines={1} {...rest} style={[styles.amount, style]}>
      {formatAmount(value)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
});
