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
