import type { Menu } from '@garson/contract';
import type { Remote } from '../../data/remote';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { useStored } from '../../storage/useStored';
import { kitchenText } from '../../text/kitchen';

export interface Station {
  id: string;
  name: string;
}

/** The pass, which sees every station's cards. */
export const PASS: Station = { id: 'all', name: kitchenText.station.all };

interface StationChoice {
  menu: Remote<Menu>;
  /** Those with a screen. */
  stations: Station[];
  /** Nothing until one is chosen, or once it has been removed. */
  station: Station | undefined;
  choose(station: Station): void;
}

/** The station that this device shows in this branch. */
export function useStation(): StationChoice {
  const branchId = useSession().branch.id;
  const menu = useLive('menu.get', { branchId });
  const [chosenId, setChosenId] = useStored<string>(`station:${branchId}`);
  const stations = menu.data?.stations.filter(({ hasScreen }) => hasScreen) ?? [];
  return {
    menu,
    stations,
    station: [...stations, PASS].find(({ id }) => id === chosenId),
    choose: ({ id }) => void setChosenId(id),
  };
}
