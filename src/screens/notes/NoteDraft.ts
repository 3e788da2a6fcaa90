import type { Note, NoteContent } from '../../types/note';

/** An empty note is never saved: it is "blank" before its first save, and "emptied" after it. */
export type SaveStatus = 'blank' | 'emptied' | 'pending' | 'saved' | 'failed' | 'deleted';

/** A "deleted" note can be restored; a "discarded" draft leaves no row. */
export type DeletionOutcome = 'deleted' | 'discarded' | 'failed';

export interface NoteDraftState {
  content: NoteContent;
  isPinned: boolean;
  saveStatus: SaveStatus;
}

/** The autosaving state of a note that is open in one or more editors. */
export interface NoteDraft {
  id: string;
  getState(): NoteDraftState;
  subscribe(listener: () => void): () => void;
  /** Returns false and changes nothing for content past a length limit, which could not be saved. */
  setContent(content: NoteContent): boolean;
  setPinned(isPinned: boolean): void;
  /** Starts the autosave delay, as each edit does. */
  scheduleSave(): void;
  /** Saves at once and reloads the lists. */
  flushChanges(): Promise<SaveStatus>;
  /** Reads each `expenseId` that saving an expense has set in the database. */
  refreshExpensedItems(): Promise<void>;
  /** Returns to the last saved version. */
  discardChanges(): void;
  /** An emptied note reverts to `openedNote` first, or is discarded when it was opened as new. */
  deleteNote(openedNote: Note | null): Promise<DeletionOutcome>;
}
