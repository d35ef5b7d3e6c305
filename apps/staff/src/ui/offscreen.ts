import type { ViewStyle } from 'react-native';

/** Native views that are scrolled out of sight cost nothing to draw. */
export const skipOffscreen = (_likelyHeight: number): ViewStyle => ({});
