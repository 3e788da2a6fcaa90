import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { WALLET_TYPE_ICONS } from '../../../components/modals/recordOptions';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { WalletWithBalance } from '../../../types/wallet';

interface WalletRowsProps {
  wallets: WalletWithBalance[];
  onPress(wallet: WalletWithBalance): void;
}

export function WalletRows({ wallets, onPress }: WalletRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function getSubtitle({ name, type }: WalletWithBalance): string | undefined {
    const typeName = t(`wallet.types.${type}`);
    return typeName === name ? undefined : typeName;
  }

  return (
    <RowGroup>
      {wallets.map(wallet => (
        <ListRow
          key={wallet.id}
          title={wallet.name}
          subtitle={getSubtitle(wallet)}
          icon={WALLET_TYPE_ICONS[wallet.type]}
          iconTint={wallet.color}
          amount={formatMoney(wallet.balance)}
          amountColor={wallet.balance < 0 ? 'expense' : 'text'}
          hasChevron
          onPress={() => onPress(wallet)}
        />
      ))}
    </RowGroup>
  );
}
