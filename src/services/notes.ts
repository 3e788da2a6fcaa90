import type { Adapters } from '../adapters/Adapters';
import {
  findNote,
  listExpenseLinks,
  purgeDeletedNotes,
  setNoteDeletedAt,
  setNotePinned,
  upsertNote,
} from '../database/repositories/notes';
import { linkExpenses } from '../domain/checklist';
import { DAY_MS } from '../domain/localTime';
import { NOTE_RETENTION_DAYS } from '../domain/notes';
import type { ExpenseLink, Note, NoteContent } from '../types/note';

export interface NoteChanges {
  id: string;
  pinned: boolean;
  /** Null when only `pinned` changed, which keeps `updatedAt`. */
  content: NoteContent | null;
  /** The items that the caller last saw stored as expensed. Only their links can be cleared. */
  knownExpensedItemIds: string[];
}

/** Finds a note, in which an item whose expense was deleted counts as not yet saved. */
export async function findNoteForEditing({ database }: Adapters, id: string): Promise<Note | null> {
  const note = await findNote(database, id);
  if (note === null) {
    return null;
  }
  const items = note.items.map(item => ({ ...item, expenseId: null }));
  return linkExpenses<Note>({ ...note, items }, await listExpenseLinks(database, id));
}

/** Saves an editor's changes. Returns the links of the items expensed without its knowledge. */
export function saveNoteChanges(
  { database, clock }: Adapters,
  { id, pinned, content, knownExpensedItemIds }: NoteChanges,
): Promise<ExpenseLink[]> {
  return database.runTransaction(async transaction => {
    const links = await listExpenseLinks(transaction, id);
    const newLinks = links.filter(link => !knownExpensedItemIds.includes(link.itemId));
    if (content) {
      await upsertNote(transaction, id, linkExpenses(content, newLinks), clock.getCurrentTime());
    }
    await setNotePinned(transaction, id, pinned);
    return newLinks;
  });
}

/** Reverts a note to `version` and deletes it, so that restoring it brings that version back. */
export function revertAndDeleteNote({ database, clock }: Adapters, version: Note): Promise<void> {
  return database.runTransaction(async transaction => {
    await upsertNote(transaction, version.id, version, version.updatedAt);
    await setNoteDeletedAt(transaction, version.id, clock.getCurrentTime());
  });
}

/** Returns the number of purged notes. */
export function purgeExpiredNotes({ database, clock }: Adapters): Promise<number> {
  return purgeDeletedNotes(database, clock.getCurrentTime() - NOTE_RETENTION_DAYS * DAY_MS);
}
