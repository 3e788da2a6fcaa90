import type { Adapters } from '../adapters/Adapters';
import {
  listExpensedItemIds,
  purgeDeletedNotes,
  setNoteDeletedAt,
  setNotePinned,
  upsertNote,
} from '../database/repositories/notes';
import { flagExpensedItems } from '../domain/checklist';
import { DAY_MS } from '../domain/localTime';
import { NOTE_RETENTION_DAYS } from '../domain/notes';
import type { Note, NoteContent } from '../types/note';

export interface NoteChanges {
  id: string;
  pinned: boolean;
  /** Null when only `pinned` changed, which keeps `updatedAt`. */
  content: NoteContent | null;
  /** The items that the caller last saw stored as expensed. Only their flags can be cleared. */
  knownExpensedItemIds: string[];
}

/** Saves an editor's changes. Returns the ids of the items expensed without its knowledge. */
export function saveNoteChanges(
  { database, clock }: Adapters,
  { id, pinned, content, knownExpensedItemIds }: NoteChanges,
): Promise<string[]> {
  return database.runTransaction(async transaction => {
    const expensedItemIds = await listExpensedItemIds(transaction, id);
    const newItemIds = expensedItemIds.filter(itemId => !knownExpensedItemIds.includes(itemId));
    if (content) {
      const items = flagExpensedItems(content.items, newItemIds);
      await upsertNote(transaction, id, { ...content, items }, clock.getCurrentTime());
    }
    await setNotePinned(transaction, id, pinned);
    return newItemIds;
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
