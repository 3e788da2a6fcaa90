import type { SqlExecutor } from '../../adapters/database';
import { STARTER_CATEGORIES, STARTER_KEYS, type StarterKey } from '../../domain/starterCategories';
import { toNameKey, toSearchText } from '../../domain/text';
import type { Language } from '../../types/settings';
import { createId } from '../../utils/createId';
import { findCategoryIdByName, insertCategory } from './categories';
import { getSettings } from './settings';

export async function insertStarterCategory(
  transaction: SqlExecutor,
  starterKey: StarterKey,
  language: Language,
): Promise<string> {
  const { kind, color, icon, [language]: name } = STARTER_CATEGORIES[starterKey];
  const id = createId();
  await insertCategory(transaction, { id, name, kind, color, icon }, starterKey);
  return id;
}

/** Returns the id of a starter category or of its namesake, and creates it again if neither exists. */
export async function ensureStarterCategory(
  transaction: SqlExecutor,
  starterKey: StarterKey,
): Promise<string> {
  const [row] = await transaction.execute<{ id: string }>(
    'SELECT id FROM categories WHERE starterKey = ?',
    [starterKey],
  );
  if (row) {
    return row.id;
  }
  const { language } = await getSettings(transaction);
  const starter = STARTER_CATEGORIES[starterKey];
  const namesakeId = await findCategoryIdByName(transaction, starter.kind, starter[language]);
  return namesakeId ?? insertStarterCategory(transaction, starterKey, language);
}

/** Translates the starter categories that the user has not renamed, except where the name is taken. */
export async function translateStarterCategories(
  transaction: SqlExecutor,
  language: Language,
): Promise<void> {
  for (const starterKey of STARTER_KEYS) {
    const name = STARTER_CATEGORIES[starterKey][language];
    await transaction.execute(
      `UPDATE OR IGNORE categories SET name = ?, nameKey = ?, searchText = ?
       WHERE starterKey = ? AND hasCustomName = 0`,
      [name, toNameKey(name), toSearchText(name), starterKey],
    );
  }
}
