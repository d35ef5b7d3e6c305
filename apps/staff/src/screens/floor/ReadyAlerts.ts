import { useEffect, useRef } from 'react';
import { useAlert } from '../../alerts/useAlert';
import { partyToServe, spotsOf } from '../../cart/place';
import { useSession } from '../../session/useSession';
import { floorText } from '../../text/floor';
import { useFloor } from './useFloor';

/** Tells a waiter when more food is ready for one of their parties than there was. */
export function ReadyAlerts(): null {
  const userId = useSession().user.id;
  const { data: floor } = useFloor();
  const alert = useAlert();
  const known = useRef<Map<string, number> | null>(null);

  useEffect(() => {
    if (!floor) return;
    const mine = spotsOf(floor).flatMap((spot) => {
      const visit = partyToServe(spot);
      return visit?.waiter?.id === userId ? [{ label: spot.label, visit }] : [];
    });
    const before = known.current;
    known.current = new Map(mine.map(({ visit }) => [visit.id, visit.readyCount]));
    const readied = before ? mine.filter(({ visit }) => visit.readyCount > (before.get(visit.id) ?? 0)) : [];
    if (readied.length === 0) return;
    const units = readied.reduce((count, { visit }) => count + visit.readyCount, 0);
    alert({
      title: floorText.readyAlert(readied.map(({ label }) => label).join(', ')),
      body: floorText.readyUnits(units),
    });
  }, [floor, userId, alert]);

  return null;
}
