import type { ReactElement } from 'react';
import { useLive } from '../../data/useLive';
import { ServiceCalls } from './ServiceCalls';

/** The table is free, but the party that paid here is still waiting for food. */
export function PaidPartyCalls({ visitId }: { visitId: string }): ReactElement | null {
  const { data: visit } = useLive('visits.get', { visitId });
  return visit ? <ServiceCalls visit={visit} /> : null;
}
