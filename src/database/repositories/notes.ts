import type { SqlExecutor } from '../../adapters/database';
import { linkExpenses } from '../../domain/checklist';
import {
  getSearchableText,
  MAX_NOTE_TITLE_LENGTH,
  NOTE_PREVIEW_LENGTH,
  summarizeContent,
} from '../../domain/notes';
import { splitSearchTerms, toSearchText } from '../../domain/text';
import type {
  DeletedNoteSummary,
  ExpenseLink,
  Note,
  NoteContent,
  NoteSummary,
} from '../../types/note';
import { joinConditions, updateRow, upsertRow, type SqlFragment, type SqlRow } from '../sql';

/** The sort key of the last row of the previous page. */
export type NoteCursor = Pick<NoteSummary, 'pinned' | 'updatedAt' | 'id'>;
export type DeletedNoteCursor = Pick<DeletedNoteSummary, 'deletedAt' | 'id'>;

type NoteRow = SqlRow<Omit<Note, 'items'>> & { items: string };

const COLUMNS_WITHOUT_BODY =
  'id, title, isChecklist, items, pinned, createdAt, updatedAt, deletedAt';

/** Reads only as much of the body as can fill the title and the preview. */
const SUMMARY_COLUMNS = `${COLUMNS_WITHOUT_BODY},
  substr(ltrim(body, char(9, 10, 13, 32)), 1, ${MAX_NOTE_TITLE_LENGTH + NOTE_PREVIEW_LENGTH}) AS body`;

function toNote(row: NoteRow): Note {
  return {
    ...row,
    isChecklist: row.isChecklist === 1,
    pinned: row.pinned === 1,
    items: JSON.parse(row.items),
  };
}

function toSummary(row: NoteRow): NoteSummary {
  const note = toNote(row);
  return { id: note.id, pinned: note.pinned, updatedAt: note.updatedAt, ...summarizeContent(note) };
}

/** Also finds a note in "Recently deleted". */
export async function findNote(executor: SqlExecutor, id: string): Promise<Note | null> {
  const [row] = await executor.execute<NoteRow>(
    `SELECT ${COLUMNS_WITHOUT_BODY}, body FROM notes WHERE id = ?`,
    [id],
  );
  return row ? toNote(row) : null;
}

/** Lists up to `pageSize` matching notes after `cursor`: pinned first, then by last change. */
export async function listNotePage(
  executor: SqlExecutor,
  searchQuery: string,
  cursor: NoteCursor | null,
  pageSize: number,
): Promise<NoteSummary[]> {
  const conditions: SqlFragment[] = splitSearchTerms(searchQuery).map(term => ({
    sql: 'instr(searchText, ?) > 0',
    parameters: [term],
  }));
  if (cursor) {
    conditions.push({
      sql: '(pinned, updatedAt, id) < (?, ?, ?)',
      parameters: [Number(cursor.pinned), cursor.updatedAt, cursor.id],
    });
  }
  const where = joinConditions(conditions);
  const rows = await executor.execute<NoteRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM notes WHERE deletedAt IS NULL AND ${where.sql}
     ORDER BY pinned DESC, updatedAt DESC, id DESC LIMIT ?`,
    [...where.parameters, pageSize],
  );
  return rows.map(toSummary);
}

/** Lists up to `pageSize` deleted notes after `cursor`, the last deleted first. */
export async function listDeletedNotePage(
  executor: SqlExecutor,
  cursor: DeletedNoteCursor | null,
  pageSize: number,
): Promise<DeletedNoteSummary[]> {
  const where = joinConditions(
    cursor ? [{ sql: '(deletedAt, id) < (?, ?)', parameters: [cursor.deletedAt, cursor.id] }] : [],
  );
  const rows = await executor.execute<NoteRow & { deletedAt: number }>(
    `SELECT ${SUMMARY_COLUMNS} FROM notes WHERE deletedAt IS NOT NULL AND ${where.sql}
     ORDER BY deletedAt DESC, id DESC LIMIT ?`,
    [...where.parameters, pageSize],
  );
  return rows.map(row => ({ ...toSummary(row), deletedAt: row.deletedAt }));
}

export function upsertNote(
  executor: SqlExecutor,
  id: string,
  content: NoteContent,
  now: number,
): Promise<void> {
  const { title, body, isChecklist, items } = content;
  const searchText = toSearchText(getSearchableText(content));
  return upsertRow(
    executor,
    'notes',
    { id, title, body, isChecklist, items: JSON.stringify(items), searchText, updatedAt: now },
    { pinned: false, createdAt: now },
  );
}

export function setNotePinned(executor: SqlExecutor, id: string, pinned: boolean): Promise<void> {
  return updateRow(executor, 'notes', id, { pinned });
}

/** Moves a note to "Recently deleted", or back when `deletedAt` is null. */
export function setNoteDeletedAt(
  executor: SqlExecutor,
  id: string,
  deletedAt: number | null,
): Promise<void> {
  return updateRow(executor, 'notes', id, { deletedAt });
}

export async function purgeNote(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM notes WHERE id = ?', [id]);
}

/** Purges the notes deleted before `cutoffTime`, by default all deleted notes, and returns their count. */
export async function purgeDeletedNotes(
  executor: SqlExecutor,
  cutoffTime: number = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const rows = await executor.execute('DELETE FROM notes WHERE deletedAt < ? RETURNING id', [
    cutoffTime,
  ]);
  return rows.length;
}

export async function markItemsExpensed(
  transaction: SqlExecutor,
  noteId: string,
  itemIds: string[],
  expenseId: string,
): Promise<void> {
  const note = await findNote(transaction, noteId);
  if (note !== null) {
    const links = itemIds.map(itemId => ({ itemId, expenseId }));
    const { items } = linkExpenses(note, links);
    await updateRow(transaction, 'notes', noteId, { items: JSON.stringify(items) });
  }
}

/** Omits the links to deleted expenses. Items keep those, so that undoing the deletion restores them. */
export function listExpenseLinks(executor: SqlExecutor, noteId: string): Promise<ExpenseLink[]> {
  return executor.execute<ExpenseLink>(
    `SELECT json_extract(item.value, '$.id') AS itemId, json_extract(item.value, '$.expenseId') AS expenseId
     FROM notes, json_each(notes.items) item
     WHERE notes.id = ? AND EXISTS (SELECT 1 FROM transactions WHERE transactions.id = expenseId)`,
    [noteId],
  );
}
