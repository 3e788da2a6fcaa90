import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { toWalletOption } from '../../../components/modals/recordOptions';
import { Chip } from '../../../components/ui/Chip';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Wallet } from '../../../types/wallet';
import type { TransactionDraft } from '../transactionDraft';

export function WalletChip({ wallets }: { wallets: Wallet[] }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field } = useController<TransactionDraft, 'walletId'>({ name: 'walletId' });
  const options = wallets.map(toWalletOption);
  const { title = '', icon, iconTint } = options.find(option => option.value === field.value) ?? {};
  return (
    <>
      <Chip
        label={title}
        accessibilityLabel={`${t('common.wallet')}, ${title}`}
        icon={icon}
        iconTint={iconTint}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('common.wallet')}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
