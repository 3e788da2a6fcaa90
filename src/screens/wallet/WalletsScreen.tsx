import partition from 'lodash-es/partition';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/layout/FormContent';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { FormSheet } from '../../components/modals/FormSheet';
import { Button } from '../../components/ui/Button';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useListWalletBalancesQuery } from '../../state/api/walletsApi';
import type { ScreenProps } from '../../types/navigation';
import type { WalletWithBalance } from '../../types/wallet';
import { AmountMaskScope } from './components/AmountMaskScope';
import { BalanceCorrectionForm } from './components/BalanceCorrectionForm';
import { TotalBalance } from './components/TotalBalance';
import { WalletMenu } from './components/WalletMenu';
import { WalletRows } from './components/WalletRows';

export function WalletsScreen({ navigation }: ScreenProps<'Wallets'>): ReactElement {
  const { t } = useTranslation();
  const walletsQuery = useListWalletBalancesQuery();
  const menu = useDisclosure();
  const correctionSheet = useDisclosure();
  // A copy of the row, so that a sheet keeps its content during its exit animation.
  const [selectedWallet, setSelectedWallet] = useState<WalletWithBalance>();
  const [archivedWallets, activeWallets] = partition(walletsQuery.data, 'archived');

  function openMenu(wallet: WalletWithBalance): void {
    setSelectedWallet(wallet);
    menu.open();
  }

  return (
    <Screen>
      <AmountMaskScope>
        <ScreenHeader title={t('wallet.wallets')}>
          <TotalBalance align="center" />
        </ScreenHeader>
        <FormContent
          footer={
            <Button
              icon="add"
              label={t('wallet.new')}
              onPress={() => navigation.navigate('WalletEditor')}
            />
          }
        >
          {walletsQuery.data && !walletsQuery.isError ? (
            <>
              <WalletRows wallets={activeWallets} onPress={openMenu} />
              {archivedWallets.length > 0 && (
                <>
                  <SectionTitle title={t('wallet.archived')} />
                  <WalletRows wallets={archivedWallets} onPress={openMenu} />
                </>
              )}
            </>
          ) : (
            <QueryFallback queries={[walletsQuery]} />
          )}
        </FormContent>
      </AmountMaskScope>
      {selectedWallet && (
        <>
          <WalletMenu
            {...menu.props}
            wallet={selectedWallet}
            onCorrectBalance={correctionSheet.open}
          />
          <FormSheet {...correctionSheet.props} title={t('wallet.correction.title')}>
            <BalanceCorrectionForm
              wallet={selectedWallet}
              onSaved={correctionSheet.props.onClose}
            />
          </FormSheet>
        </>
      )}
    </Screen>
  );
}
