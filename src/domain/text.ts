/** Folds case and accents, for the `searchText` columns and for the terms matched against them. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchTerms(searchQuery: string): string[] {
  return toSearchText(searchQuery).split(/\s+/).filter(Boolean);
}

/** Returns the key under which a name is unique. SQLite's NOCASE folds ASCII only. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
