import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect, useState } from 'react';
import { useOnline } from '../data/useOnline';
import { deviceText } from '../text/device';
import { Banner } from '../ui';

/** A download can fail on a weak signal, and a kitchen display may never reconnect or reload. */
const LOOK_AGAIN_MS = 5 * 60_000;

/** Installs the offline copy of the app, and brings in a new release without interrupting anyone. */
export function UpdatePrompt(): ReactElement | null {
  const [ready, setReady] = useState(false);
  const online = useOnline();
  // There are no service workers on plain http, and the development server has no release to keep.
  const workers = __DEV__ || !isSecureContext ? undefined : navigator.serviceWorker;

  // A server is upgraded by restarting it, so every reconnect is the moment to look.
  useEffect(() => {
    if (!online || !workers) return undefined;
    const look = (): Promise<unknown> =>
      workers
        .register('/sw.js')
        .then((registration) => registration.update())
        .catch(() => undefined);
    void look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [workers, online]);

  useEffect(() => {
    if (!workers) return undefined;
    let hadRelease = workers.controller !== null;
    const onRelease = (): void => {
      if (!hadRelease) hadRelease = true;
      else if (navigator.userActivation?.hasBeenActive === false) location.reload();
      else setReady(true);
    };
    workers.addEventListener('controllerchange', onRelease);
    return () => workers.removeEventListener('controllerchange', onRelease);
  }, [workers]);

  if (!ready) return null;
  const action = { label: deviceText.reload, onPress: () => location.reload() };
  return <Banner tone="carbon" icon={RefreshCw} title={deviceText.newRelease} action={action} />;
}
