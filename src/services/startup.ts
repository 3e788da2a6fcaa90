import type { Adapters } from '../adapters/Adapters';
import type { SqlExecutor } from '../adapters/database';
import { insertSettings } from '../database/repositories/settings';
import { insertStarterCategory } from '../database/repositories/starterCategories';
import { upsertWallet } from '../database/repositories/wallets';
import { applyMigrations, connectDatabase, getSchemaVersion } from '../database/schema';
import { PALETTE } from '../domain/palette';
import { STARTER_KEYS } from '../domain/starterCategories';
import { createId } from '../utils/createId';

/** Inserts the rows of a fresh install: default settings, the wallet "Cash" and the starter categories. */
export async function seedDatabase(
  transaction: SqlExecutor,
  { clock, locale }: Pick<Adapters, 'clock' | 'locale'>,
): Promise<void> {
  const language = locale.getDeviceLanguage();
  await insertSettings(transaction, {
    currencySymbol: 'Rp',
    decimals: 0,
    lockEnabled: false,
    language,
    monthStartDay: 1,
    lastBackupAt: null,
  });
  await upsertWallet(
    transaction,
    { id: createId(), name: 'Cash', type: 'cash', openingBalance: 0, color: PALETTE.green },
    clock.getCurrentTime(),
  );
  for (const starterKey of STARTER_KEYS) {
    await insertStarterCategory(transaction, starterKey, language);
  }
}

/** Opens and migrates the database. Only a database that has no schema yet is seeded. Idempotent. */
export async function prepareDatabase(
  adapters: Pick<Adapters, 'clock' | 'database' | 'locale'>,
): Promise<void> {
  await connectDatabase(adapters.database);
  await adapters.database.runTransaction(async transaction => {
    const userVersion = await getSchemaVersion(transaction);
    await applyMigrations(transaction, userVersion);
    if (userVersion === 0) {
      await seedDatabase(transaction, adapters);
    }
  });
}
