import type { NoteContent, NoteSummary } from '../types/note';
import { formatLines, formatMarkedLine, hasText, splitLines } from './checklist';
import { MAX_TRANSACTION_NOTE_LENGTH } from './limits';
import { DAY_MS } from './localTime';
import { countCharacters, truncateText } from './text';

export const MAX_NOTE_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 100_000;
export const MAX_CHECKLIST_ITEM_COUNT = 500;
export const NOTE_PREVIEW_LENGTH = 200;
export const NOTE_RETENTION_DAYS = 30;

export interface LengthViolation {
  field: 'title' | 'body';
  maxLength: number;
  excessLength: number;
}

export function createTextContent(body: string): NoteContent {
  return { title: '', body, isChecklist: false, items: [] };
}

function listLines({ isChecklist, items, body }: NoteContent): string[] {
  return isChecklist ? items.filter(hasText).map(item => item.text.trim()) : splitLines(body);
}

export function isNoteEmpty({ title, body, isChecklist, items }: NoteContent): boolean {
  return title.trim() === '' && (isChecklist ? !items.some(hasText) : body.trim() === '');
}

/** Returns the title, or else the first line. */
export function getNoteTitle(content: NoteContent): string {
  return truncateText(content.title.trim() || (listLines(content)[0] ?? ''), MAX_NOTE_TITLE_LENGTH);
}

/** The preview omits a first line that serves as the title, and ticked items while others remain. */
export function summarizeContent(
  content: NoteContent,
): Pick<NoteSummary, 'title' | 'preview' | 'itemCount' | 'tickedCount'> {
  const startIndex = content.title.trim() === '' ? 1 : 0;
  const items = content.isChecklist ? content.items.filter(hasText) : [];
  const tickedCount = items.filter(item => item.done).length;
  const preview = content.isChecklist
    ? items
        .slice(startIndex)
        .filter(item => !item.done || tickedCount === items.length)
        .map(item => item.text.trim())
        .join(' · ')
    : splitLines(content.body).slice(startIndex).join('\n');
  return {
    title: getNoteTitle(content),
    preview: truncateText(preview, NOTE_PREVIEW_LENGTH),
    itemCount: items.length,
    tickedCount,
  };
}

/** Returns the text that search matches: no tick marker, and no hidden item. */
export function getSearchableText(content: NoteContent): string {
  return [content.title, ...listLines(content)].join('\n');
}

function checkLength(
  field: LengthViolation['field'],
  text: string,
  maxLength: number,
): LengthViolation | null {
  // This runs on each key press, and `length` is an upper bound of the slower code point count.
  const excessLength = text.length > maxLength ? countCharacters(text) - maxLength : 0;
  return excessLength > 0 ? { field, maxLength, excessLength } : null;
}

export function findLengthViolation(content: NoteContent): LengthViolation | null {
  const body = content.isChecklist ? formatLines(content.items) : content.body;
  return (
    checkLength('title', content.title, MAX_NOTE_TITLE_LENGTH) ??
    checkLength('body', body, MAX_NOTE_LENGTH)
  );
}

export function formatSharedNote(
  { title, body, isChecklist, items }: NoteContent,
  formatMoney: (amount: number) => string,
): string {
  const itemLines = items
    .filter(hasText)
    .map(
      item => formatMarkedLine(item) + (item.price === null ? '' : ` – ${formatMoney(item.price)}`),
    );
  return [title, isChecklist ? itemLines.join('\n') : body]
    .map(part => part.trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Describes an expense by the title of its checklist, or else by the items in `itemIds`. */
export function getExpenseNote({ title, items }: NoteContent, itemIds: string[]): string {
  const itemTexts = items
    .filter(item => itemIds.includes(item.id) && hasText(item))
    .map(item => item.text.trim());
  return truncateText(title.trim() || itemTexts.join(', '), MAX_TRANSACTION_NOTE_LENGTH);
}

/** Returns the days until a deleted note is purged. An overdue note waits for the next launch. */
export function getRemainingDays(deletedAt: number, now: number): number {
  const elapsedDays = Math.max(Math.floor((now - deletedAt) / DAY_MS), 0);
  return Math.max(NOTE_RETENTION_DAYS - elapsedDays, 1);
}
