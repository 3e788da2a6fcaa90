import type { Adapters } from '../../adapters/Adapters';
import { compactDatabase, dropAllTables } from '../../database/repositories/tables';
import { applyMigrations } from '../../database/schema';
import type { ProgressListener } from '../../types/progress';
import { createProgressCounter } from '../../utils/createProgressCounter';
import { resetNotifications } from '../reminders/reconcileReminders';
import { seedDatabase } from '../startup';

/** Returns the database, the notifications and the file cache to a fresh install. A rejection changes nothing. */
export async function eraseAllData(
  adapters: Adapters,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, files, logger } = adapters;
  const cleanupSteps = [
    () => resetNotifications(adapters),
    () => files.clearCache(),
    () => compactDatabase(database),
  ];
  const addProgress = createProgressCounter(1 + cleanupSteps.length, onProgress);

  await database.runTransaction(async transaction => {
    await dropAllTables(transaction);
    await applyMigrations(transaction, 0);
    await seedDatabase(transaction, adapters);
  });
  addProgress(1);

  // The rows are already gone, so a step that fails must not prevent the others.
  for (const runStep of cleanupSteps) {
    await runStep().catch(logger.logError);
    addProgress(1);
  }
}
