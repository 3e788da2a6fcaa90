import { listWallets, upsertWallet } from '../../src/database/repositories/wallets';
import { toMinorUnits } from '../../src/domain/money';
import { PALETTE } from '../../src/domain/palette';
import { createId } from '../../src/utils/createId';
import type { SampleContext } from './SampleContext';

export async function insertSampleWallets({
  transaction,
  now,
  selectText,
}: Omit<SampleContext, 'walletIds'>): Promise<SampleContext['walletIds']> {
  const [cashWallet] = await listWallets(transaction);
  const walletIds = {
    cash: cashWallet!.id,
    bank: createId(),
    savings: createId(),
    ewallet: createId(),
  };
  const wallets = [
    { type: 'cash', name: 'Cash', color: PALETTE.green, units: 900_000 },
    { type: 'bank', name: 'Bank', color: PALETTE.blue, units: 8_200_000 },
    {
      type: 'savings',
      name: selectText('Savings', 'Tabungan'),
      color: PALETTE.violet,
      units: 5_000_000,
    },
    { type: 'ewallet', name: 'E-wallet', color: PALETTE.cyan, units: 450_000 },
  ] as const;

  for (const { units, ...wallet } of wallets) {
    await upsertWallet(
      transaction,
      { ...wallet, id: walletIds[wallet.type], openingBalance: toMinorUnits(units) },
      now,
    );
  }
  return walletIds;
}
