import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, palettes, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

/** Follows the device, unless `scheme` forces one on what is inside, as the kitchen display does. */
export function ThemeProvider({ scheme, children }: { scheme?: Scheme; children: ReactNode }): ReactElement {
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme ?? device}>{children}</SchemeContext>;
}

function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
