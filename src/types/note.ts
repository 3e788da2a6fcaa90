export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
  /** Minor units, or null for an item without a price. */
  price: number | null;
  /** The expense that the ticked item was saved in, until the item is unticked. */
  expenseId: string | null;
}

export interface ExpenseLink {
  itemId: string;
  expenseId: string;
}

export interface NoteContent {
  title: string;
  /** Empty in a checklist. */
  body: string;
  isChecklist: boolean;
  /** In a text note, hidden items that hold the prices of its lines for a switch back to a checklist. */
  items: ChecklistItem[];
}

export interface Note extends NoteContent {
  id: string;
  pinned: boolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

/** What a list shows of a note. Its size does not depend on the length of the note. */
export interface NoteSummary extends Pick<Note, 'id' | 'pinned' | 'updatedAt'> {
  /** The title, or else the first line. */
  title: string;
  preview: string;
  /** 0 for a text note. */
  itemCount: number;
  tickedCount: number;
}

export interface DeletedNoteSummary extends NoteSummary {
  deletedAt: number;
}
