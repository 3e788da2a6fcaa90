import type { Adapters } from '../adapters/Adapters';
import { updateSettings } from '../database/repositories/settings';
import { translateStarterCategories } from '../database/repositories/starterCategories';
import type { Settings } from '../types/settings';

export function saveSettings({ database }: Adapters, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async transaction => {
    await updateSettings(transaction, changes);
    if (changes.language) {
      await translateStarterCategories(transaction, changes.language);
    }
  });
}
