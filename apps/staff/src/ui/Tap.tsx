import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button by default, and visibly pressed. */
export function Tap({ style, pressedStyle = styles.pressed, ...rest }: Props): ReactElement {
  return <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
