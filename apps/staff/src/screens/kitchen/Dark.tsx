import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from '../../ui';

/** The kitchen's screens are dark whatever the device's setting. */
export function Dark({ children }: { children: ReactNode }): ReactElement {
  const inFront = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {inFront && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
