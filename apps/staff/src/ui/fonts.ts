import type { TextStyle } from 'react-native';

// The files are embedded at build time. Android names a face by its file and iOS by its PostScript name: the same here.
export const fonts: Record<'regular' | 'semibold', TextStyle> = {
  regular: { fontFamily: 'GarsonSans-Regular' },
  semibold: { fontFamily: 'GarsonSans-SemiBold' },
};
