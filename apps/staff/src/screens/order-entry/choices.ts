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
