import type { SqlExecutor } from '../../adapters/database';
import type { SplitRecord } from '../../types/split';
import { joinConditions, upsertRow } from '../sql';

type JsonColumn = 'people' | 'items' | 'shares';
type SplitTableRow = Omit<SplitRecord, JsonColumn> & Record<JsonColumn, string>;

/** The sort key of the last row of the previous page. */
export type SplitCursor = Pick<SplitRecord, 'createdAt' | 'id'>;

export interface SharePayment {
  splitId: string;
  shareIndex: number;
  paidAmount: number;
}

function toSplitRecord(row: SplitTableRow): SplitRecord {
  return {
    ...row,
    people: JSON.parse(row.people),
    items: JSON.parse(row.items),
    shares: JSON.parse(row.shares),
  };
}

export async function findSplit(executor: SqlExecutor, id: string): Promise<SplitRecord | null> {
  const [row] = await executor.execute<SplitTableRow>('SELECT * FROM splits WHERE id = ?', [id]);
  return row ? toSplitRecord(row) : null;
}

/** Lists up to `pageSize` splits after `cursor`, newest first. */
export async function listSplitPage(
  executor: SqlExecutor,
  cursor: SplitCursor | null,
  pageSize: number,
): Promise<SplitRecord[]> {
  const where = joinConditions(
    cursor ? [{ sql: '(createdAt, id) < (?, ?)', parameters: [cursor.createdAt, cursor.id] }] : [],
  );
  const rows = await executor.execute<SplitTableRow>(
    `SELECT * FROM splits WHERE ${where.sql} ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...where.parameters, pageSize],
  );
  return rows.map(toSplitRecord);
}

export function upsertSplit(executor: SqlExecutor, split: SplitRecord): Promise<void> {
  return upsertRow(executor, 'splits', {
    ...split,
    people: JSON.stringify(split.people),
    items: JSON.stringify(split.items),
    shares: JSON.stringify(split.shares),
  });
}

/** Changes one share in place, so that two ticks in quick succession both persist. */
export async function updateSharePayment(
  executor: SqlExecutor,
  { splitId, shareIndex, paidAmount }: SharePayment,
): Promise<void> {
  await executor.execute(
    'UPDATE splits SET shares = json_set(shares, ?, CAST(? AS INTEGER)) WHERE id = ?',
    [`$[${shareIndex}].paidAmount`, paidAmount, splitId],
  );
}

export async function deleteSplit(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM splits WHERE id = ?', [id]);
}
