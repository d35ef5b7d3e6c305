import type { ReactElement } from 'react';
import { StationPicker } from '../station-picker/StationPicker';
import { Dark } from './Dark';
import { Display } from './Display';
import { useStation } from './useStation';

export function KitchenScreen(): ReactElement {
  const { station, stations } = useStation();
  return (
    <Dark>{station ? <Display key={station.id} station={station} stations={stations} /> : <StationPicker />}</Dark>
  );
}
