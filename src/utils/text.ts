/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first character of the first and the last word, in upper case. A party's "+2" is not a word. */
export function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .filter(word => !/^\+\d+$/.test(word));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}
