import { isDeepStrictEqual } from 'node:util';

export function mustHold(holds: unknown, rule: string, evidence: unknown): asserts holds {
  if (!holds) throw new Error(`${rule}\n${JSON.stringify(evidence)}`);
}

export function mustEqual(found: unknown, expected: unknown, rule: string, about?: unknown): void {
  mustHold(isDeepStrictEqual(found, expected), rule, { about, found, expected });
}

/** Compares only the fields that `expected` has. */
export function mustMatch(found: object | undefined, expected: object, rule: string, about?: unknown): void {
  const fields = Object.keys(expected).map((field) => [field, found && Reflect.get(found, field)]);
  mustEqual(Object.fromEntries(fields), expected, rule, about);
}
