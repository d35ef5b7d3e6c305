import type { ReactElement } from 'react';

/** The native app is updated by its store. */
export function UpdatePrompt(): ReactElement | null {
  return null;
}
