import '@fontsource/ibm-plex-sans/400.css';
import '@fontsource/ibm-plex-sans/600.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import type { SignedIn } from '@garson/contract';
import { type CSSVariablesResolver, colorsTuple, createTheme, MantineProvider, virtualColor } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { type ReactElement, useCallback, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Shell } from './shell/Shell';
import { SignIn } from './shell/SignIn';

const theme = createTheme({
  fontFamily: '"IBM Plex Sans", sans-serif',
  headings: { fontWeight: '600', sizes: { h1: { fontSize: '1.375rem' } } },
  defaultRadius: 4,
  primaryColor: 'carbon',
  colors: { carbon: virtualColor({ name: 'carbon', light: 'ink', dark: 'violet' }), ink: colorsTuple('#3D2C8D') },
});

const contrast: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--mantine-color-dimmed': '#5A5966',
    '--mantine-color-error': '#B0201A',
    '--mantine-color-carbon-light': '#EDEAFA',
  },
  dark: { '--mantine-color-dimmed': '#AEADBB', '--mantine-color-error': '#FF9D96' },
});

/** The token is kept in memory only, so a laptop left in the restaurant is signed out with its tab. */
function Panel(): ReactElement {
  const [session, setSession] = useState<SignedIn>();
  const end = useCallback(() => setSession(undefined), []);
  return session ? <Shell session={session} onSignedOut={end} /> : <SignIn onSignedIn={setSession} />;
}

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(
    <MantineProvider theme={theme} cssVariablesResolver={contrast} defaultColorScheme="auto">
      <Notifications />
      <Panel />
    </MantineProvider>,
  );
}
