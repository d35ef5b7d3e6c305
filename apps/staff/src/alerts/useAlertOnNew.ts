import { useEffect, useEffectEvent, useRef } from 'react';
import { deviceText } from '../text/device';
import type { StaffAlert } from './alerter';
import { useAlert } from './useAlert';

/** Alerts when a list gains items. What it held at first is not news, and several at once make one alert. */
export function useAlertOnNew<Item extends { id: string }>(
  items: readonly Item[] | undefined,
  describe: (item: Item) => StaffAlert,
): void {
  const alert = useAlert();
  const known = useRef<Set<string>>(undefined);

  const announce = useEffectEvent(([first, ...others]: Item[]) => {
    if (!first) return;
    const { title, body } = describe(first);
    alert({ title: others.length > 0 ? deviceText.andMore(title, others.length) : title, body });
  });

  useEffect(() => {
    const before = known.current;
    known.current = items && new Set(items.map(({ id }) => id));
    if (before && items) announce(items.filter(({ id }) => !before.has(id)));
  }, [items]);
}
