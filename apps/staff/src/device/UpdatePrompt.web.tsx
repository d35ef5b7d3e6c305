import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useState } from 'react';
import { useOnline } from '../data/useOnline';
import { deviceText } from '../text/device';
import { Banner } from '../ui';

/** A download can fail on a weak signal, and a kitchen display may never reconnect or reload. */
const LOOK_AGAIN_MS = 5 * 60_000;

const scriptsOf = ({ scripts }: Document): (string | null)[] =>
  [...scripts].map((script) => script.getAttribute('src'));

/**
 * Whether reloading would run other code. The worker answers where there is one, and the server elsewhere. Counting
 * the worker's changes would not do: one can come before the app listens, and the first may bring a new release too.
 */
async function isOutdated(): Promise<boolean> {
  const response = await fetch('/', { cache: 'no-cache' });
  const next = new DOMParser().parseFromString(await response.text(), 'text/html');
  // A proxy's error page, or a Wi-Fi sign-in page, is no release.
  if (!response.ok || !next.querySelector('link[href="/manifest.webmanifest"]')) return false;
  return scriptsOf(next).some((script) => !scriptsOf(document).includes(script));
}

/** Installs the offline copy of the app, and brings in a new release without interrupting anyone. */
export function UpdatePrompt(): ReactElement | null {
  const [ready, setReady] = useState(false);
  const online = useOnline();

  // A server is upgraded by restarting it, so every reconnect is the moment to look.
  useEffect(() => {
    // The development server has no release to keep.
    if (!online || __DEV__) return undefined;
    // There are no service workers on plain http.
    const workers = isSecureContext ? navigator.serviceWorker : undefined;

    async function compare(): Promise<void> {
      if (!(await isOutdated().catch(() => false))) return;
      if (navigator.userActivation?.hasBeenActive === false) location.reload();
      else setReady(true);
    }
    function look(): void {
      workers
        ?.register('/sw.js')
        .then((registration) => registration.update())
        .catch(() => undefined);
      void compare();
    }

    look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    workers?.addEventListener('controllerchange', compare);
    return () => {
      clearInterval(timer);
      workers?.removeEventListener('controllerchange', compare);
    };
  }, [online]);

  if (!ready) return null;
  const action = { label: deviceText.reload, onPress: () => location.reload() };
  return <Banner tone="carbon" icon={RefreshCw} title={deviceText.newRelease} action={action} />;
}
