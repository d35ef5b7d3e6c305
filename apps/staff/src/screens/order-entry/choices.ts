import type { OptionGroup } from '@garson/domain';

/** In a group of one choice, a new choice replaces the old. A required choice cannot be tapped away. */
export function toggleOption(chosen: readonly string[], group: OptionGroup, optionId: string): string[] {
  const single = group.max === 1;
  if (chosen.includes(optionId)) return chosen.filter((id) => id !== optionId || (single && group.min > 0));
  const kept = single ? chosen.filter((id) => !group.options.some((option) => option.id === id)) : chosen;
  return [...kept, optionId];
}

function phrasesOf(note: string): string[] {
  return note.split(/,\s/).flatMap((phrase) => phrase.trim() || []);
}

export function hasPhrase(note: string, phrase: string): boolean {
  return phrasesOf(note).includes(phrase);
}

/** Adds a quick note to what is typed, or takes it out again. */
export function togglePhrase(note: string, phrase: string): string {
  const phrases = phrasesOf(note);
  return (phrases.includes(phrase) ? phrases.filter((other) => other !== phrase) : [...phrases, phrase]).join(', ');
}
