import { type ReactNode, useEffect } from 'react';
import type { TouchSensorProps } from './TouchSensor';

const EVENTS = ['pointerdown', 'keydown', 'wheel'];

/** A till with a mouse and a keyboard is in use too. */
export function TouchSensor({ onTouch, children }: TouchSensorProps): ReactNode {
  useEffect(() => {
    for (const event of EVENTS) addEventListener(event, onTouch, { capture: true, passive: true });
    return () => {
      for (const event of EVENTS) removeEventListener(event, onTouch, { capture: true });
    };
  }, [onTouch]);
  return children;
}
