import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { fonts } from './fonts';
import { useColors } from './theme';
import type { Tone } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  bold?: boolean;
  struck?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  bold,
  struck,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[variants[variant], bold && marks.bold, struck && marks.struck, center && marks.center, { color }, style]}
    />
  );
}

const variants = StyleSheet.create({
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { ...fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.6 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  title: { ...fonts.semibold, fontSize: 18, lineHeight: 24 },
  kitchen: { ...fonts.regular, fontSize: 20, lineHeight: 26 },
  heading: { ...fonts.semibold, fontSize: 22, lineHeight: 28 },
  figure: { ...fonts.semibold, fontSize: 32, lineHeight: 40 },
});

const marks = StyleSheet.create({
  bold: fonts.semibold,
  struck: { textDecorationLine: 'line-through' },
  center: { textAlign: 'center' },
});
