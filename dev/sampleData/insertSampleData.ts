import type { Adapters } from '../../src/adapters/Adapters';
import { getSettings, updateSettings } from '../../src/database/repositories/settings';
import { DAY_MS } from '../../src/domain/localTime';
import { insertSampleBudgets } from './budgets';
import { insertSampleNotes } from './notes';
import { insertSampleReminders } from './reminders';
import { insertSampleScans } from './scans';
import { insertSampleSplits } from './splits';
import { insertSampleTransactions } from './transactions';
import { insertSampleWallets } from './wallets';

/** Fills a fresh database with seven months of one person's records, ending now. */
export function insertSampleData({ database, clock }: Adapters): Promise<void> {
  return database.runTransaction(async transaction => {
    const { language } = await getSettings(transaction);
    const selectText = (english: string, indonesian: string): string =>
      language === 'id' ? indonesian : english;
    const baseContext = { transaction, now: clock.getCurrentTime(), selectText };
    const context = { ...baseContext, walletIds: await insertSampleWallets(baseContext) };

    await insertSampleTransactions(context);
    await insertSampleBudgets(context);
    await insertSampleNotes(context);
    await insertSampleReminders(context);
    await insertSampleSplits(context);
    await insertSampleScans(context);
    await updateSettings(transaction, { lastBackupAt: context.now - 3 * DAY_MS });
  });
}
