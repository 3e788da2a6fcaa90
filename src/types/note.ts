export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
  /** Minor units, or null for an item without a price. */
  price: number | null;
  /** True from the moment the ticked item is saved as an expense until it is unticked. */
  isExpensed: boolean;
}

export interface NoteContent {
  title: string;
  body: string;
  isChecklist: boolean;
  items: ChecklistItem[];
}

export interface Note extends NoteContent {
  id: string;
  pinned: boolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}
