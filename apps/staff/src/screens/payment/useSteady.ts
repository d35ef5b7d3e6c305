import { useEffect, useState } from 'react';

const STEADY_MS = 500;

/** False for a moment after `subject` appears or changes, so that the second half of a double tap does not act on it. */
export function useSteady(subject: unknown): boolean {
  const [steady, setSteady] = useState<{ subject: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSteady({ subject }), STEADY_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return steady !== undefined && steady.subject === subject;
}
