import type { Category } from '../../types/category';
import type { CategoryIdentity } from '../../types/csv';
import { LANGUAGES } from '../../types/settings';
import type { WalletInput, WalletType } from '../../types/wallet';
import { createId } from '../../utils/createId';
import { PALETTE } from '../palette';
import { STARTER_CATEGORIES, type StarterKey } from '../starterCategories';

const WALLET_NAME_PATTERNS: [WalletType, RegExp][] = [
  ['savings', /saving|tabungan|deposito|darurat/i],
  ['ewallet', /pay\b|\b(ovo|dana|linkaja|e-?wallet|e-?money)\b/i],
  ['cash', /cash|tunai|dompet|wallet/i],
];

function getPaletteColor(index: number): string {
  const colors = Object.values(PALETTE);
  return colors[index % colors.length] ?? PALETTE.grey;
}

/** Finds the starter category that has `name` in either language. */
export function findStarterByName(
  name: string,
): (typeof STARTER_CATEGORIES)[StarterKey] | undefined {
  const lowerCaseName = name.toLowerCase();
  return Object.values(STARTER_CATEGORIES).find(starter =>
    LANGUAGES.some(language => starter[language].toLowerCase() === lowerCaseName),
  );
}

export function buildImportedWallet(name: string, colorIndex: number): WalletInput {
  const type = WALLET_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'bank';
  return { id: createId(), name, type, openingBalance: 0, color: getPaletteColor(colorIndex) };
}

export function buildImportedCategory(identity: CategoryIdentity, colorIndex: number): Category {
  const starter = findStarterByName(identity.name);
  return {
    ...identity,
    id: createId(),
    icon: starter?.icon ?? 'pricetag',
    color: starter?.color ?? getPaletteColor(colorIndex),
  };
}
