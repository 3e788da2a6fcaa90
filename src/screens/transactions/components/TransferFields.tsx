import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormAmountField } from '../../../components/forms/FormAmountField';
import { OptionRow } from '../../../components/forms/OptionRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { toWalletOption } from '../../../components/modals/recordOptions';
import { Banner } from '../../../components/ui/Banner';
import { PALETTE } from '../../../domain/palette';
import { spacing } from '../../../theme';
import type { Wallet } from '../../../types/wallet';
import { resolveDestination, type TransactionDraft } from '../transactionDraft';

export function TransferFields({ wallets }: { wallets: Wallet[] }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TransactionDraft>();
  const [walletId, toWalletId] = useWatch({ control, name: ['walletId', 'toWalletId'] });
  const destination = resolveDestination({ walletId, toWalletId }, wallets);
  if (destination === undefined) {
    return (
      <Banner
        tone="positive"
        icon="swap-horizontal"
        title={t('transactions.secondWalletTitle')}
        message={t('transactions.secondWalletMessage')}
      />
    );
  }

  function setWallets(originId: string, destinationId: string): void {
    setValue('walletId', originId, { shouldDirty: true });
    setValue('toWalletId', destinationId, { shouldDirty: true });
  }

  // Selecting the wallet on the other side swaps the two, so they always differ.
  const options = wallets.map(toWalletOption);
  return (
    <RowGroup>
      <OptionRow
        title={t('transactions.from')}
        icon="arrow-up"
        iconTint={PALETTE.red}
        options={options}
        selectedValue={walletId}
        onSelect={id => setWallets(id, id === destination.id ? walletId : destination.id)}
      />
      <OptionRow
        title={t('transactions.to')}
        icon="arrow-down"
        iconTint={PALETTE.green}
        options={options}
        selectedValue={destination.id}
        onSelect={id => setWallets(id === walletId ? destination.id : walletId, id)}
      />
      <FormAmountField
        control={control}
        name="feeText"
        label={t('transactions.fee')}
        placeholder={t('common.optional')}
        isOptional
        style={styles.fee}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fee: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
});
