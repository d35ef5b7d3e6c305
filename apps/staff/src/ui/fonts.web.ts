import type { TextStyle } from 'react-native';

// index.html declares the faces, and the system's font stands in until they arrive.
const fontFamily = 'GarsonSans, system-ui, sans-serif';

export const fonts: Record<'regular' | 'semibold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
};
