import type { SqlExecutor } from '../../adapters/database';
import { toSearchText } from '../../domain/text';
import type { Note, NoteContent } from '../../types/note';
import { updateRow, upsertRow, type SqlRow } from '../sql';

type NoteRow = SqlRow<Omit<Note, 'items'>> & { items: string };

function toNote(row: NoteRow): Note {
  return {
    ...row,
    isChecklist: row.isChecklist === 1,
    pinned: row.pinned === 1,
    items: JSON.parse(row.items),
  };
}

export async function findNote(executor: SqlExecutor, id: string): Promise<Note | null> {
  const [row] = await executor.execute<NoteRow>(
    `SELECT id, title, body, isChecklist, items, pinned, createdAt, updatedAt, deletedAt
     FROM notes WHERE id = ?`,
    [id],
  );
  return row ? toNote(row) : null;
}

export function upsertNote(
  executor: SqlExecutor,
  id: string,
  content: NoteContent,
  now: number,
): Promise<void> {
  const { title, body, isChecklist, items } = content;
  const searchText = toSearchText([title, body, ...items.map(item => item.text)].join('\n'));
  return upsertRow(
    executor,
    'notes',
    { id, title, body, isChecklist, items: JSON.stringify(items), searchText, updatedAt: now },
    { pinned: false, createdAt: now },
  );
}

export async function markItemsExpensed(
  transaction: SqlExecutor,
  noteId: string,
  itemIds: string[],
): Promise<void> {
  const note = await findNote(transaction, noteId);
  if (note !== null) {
    const items = note.items.map(item =>
      itemIds.includes(item.id) ? { ...item, isExpensed: true } : item,
    );
    await updateRow(transaction, 'notes', noteId, { items: JSON.stringify(items) });
  }
}
