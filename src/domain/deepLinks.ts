export type DeepLink =
  { kind: 'newNote'; text?: string } | { kind: 'newExpense' } | { kind: 'scan' };

const NEW_NOTE_WITH_TEXT = /^bekal:\/\/note\/new\?text=([^&#]*)$/;

const FIXED_LINKS = new Map<string, DeepLink>([
  ['bekal://note/new', { kind: 'newNote' }],
  ['bekal://expense/new', { kind: 'newExpense' }],
  ['bekal://scan', { kind: 'scan' }],
]);

/** Returns null for any link other than the documented ones. */
export function parseDeepLink(url: string): DeepLink | null {
  const encodedText = NEW_NOTE_WITH_TEXT.exec(url)?.[1];
  if (encodedText === undefined) {
    return FIXED_LINKS.get(url) ?? null;
  }
  try {
    return { kind: 'newNote', text: decodeURIComponent(encodedText) };
  } catch {
    return null;
  }
}
