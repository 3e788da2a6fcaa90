import type { SqlExecutor } from '../../adapters/database';
import { upsertRow } from '../sql';

/** The category and wallet last used for a QRIS merchant. */
export interface Merchant {
  id: string;
  categoryId: string;
  walletId: string | null;
}

export function upsertMerchant(executor: SqlExecutor, merchant: Merchant): Promise<void> {
  return upsertRow(executor, 'merchants', { ...merchant });
}

export async function findMerchant(executor: SqlExecutor, id: string): Promise<Merchant | null> {
  const [merchant] = await executor.execute<Merchant>(
    'SELECT id, categoryId, walletId FROM merchants WHERE id = ?',
    [id],
  );
  return merchant ?? null;
}
