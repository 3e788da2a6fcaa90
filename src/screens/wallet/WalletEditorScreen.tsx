import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useListWalletsQuery } from '../../state/api/walletsApi';
import type { ScreenProps } from '../../types/navigation';
import { WalletEditor } from './components/WalletEditor';

export function WalletEditorScreen({ route }: ScreenProps<'WalletEditor'>): ReactElement {
  const { t } = useTranslation();
  const walletId = route.params?.walletId;
  const walletsQuery = useListWalletsQuery();
  return (
    <Screen>
      <ScreenHeader exit="close" title={t(walletId ? 'wallet.edit' : 'wallet.new')} />
      {walletsQuery.data ? (
        <WalletEditor wallets={walletsQuery.data} walletId={walletId} />
      ) : (
        <QueryFallback queries={[walletsQuery]} />
      )}
    </Screen>
  );
}
