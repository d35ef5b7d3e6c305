import { useState } from 'react';
import { useSteady } from '../screens/payment/useSteady';

/** An answered row leaves and the next slides under the finger, where the rest of a double tap must not answer it too. */
export function useJustMoved(position: number): boolean {
  const [first] = useState(position);
  const [moved, setMoved] = useState(false);
  if (!moved && position !== first) setMoved(true);
  const steady = useSteady(position);
  return moved && !steady;
}
