import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuAction } from '../../../components/modals/MenuSheet';
import {
  showSuccessToast,
  showUndoToast,
  showWarningToast,
} from '../../../components/modals/toasts';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import {
  useArchiveWalletMutation,
  useDeleteWalletMutation,
  useRestoreWalletMutation,
  useUnarchiveWalletMutation,
} from '../../../state/api/walletsApi';
import type { WalletWithBalance } from '../../../types/wallet';

interface WalletMenuProps extends OverlayProps {
  wallet: WalletWithBalance;
  onCorrectBalance(): void;
}

export function WalletMenu({
  wallet,
  onCorrectBalance,
  ...sheetProps
}: WalletMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [archiveWallet] = useArchiveWalletMutation();
  const [unarchiveWallet] = useUnarchiveWalletMutation();
  const [deleteWallet] = useDeleteWalletMutation();
  const [restoreWallet] = useRestoreWalletMutation();
  const walletId = wallet.id;

  async function handleArchive(): Promise<void> {
    const { data: status } = await archiveWallet(walletId);
    if (status === 'lastActive') {
      showWarningToast(t('wallet.lastActive'));
    } else if (status === 'archived') {
      showSuccessToast(t('wallet.archivedMessage'));
    }
  }

  async function handleUnarchive(): Promise<void> {
    const { error } = await unarchiveWallet(walletId);
    if (!error) {
      showSuccessToast(t('wallet.restoredMessage'));
    }
  }

  async function handleDelete(): Promise<void> {
    const { data: result } = await deleteWallet(walletId);
    if (result === 'lastActive') {
      showWarningToast(t('wallet.lastActive'));
    } else if (result) {
      showUndoToast(t('wallet.deleted'), () => restoreWallet(result));
    }
  }

  const actions: MenuAction[] = [
    {
      title: t('wallet.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('WalletEditor', { walletId }),
    },
    {
      title: t('wallet.seeTransactions'),
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('History', { filter: { walletId } }),
    },
    {
      title: t('wallet.correction.title'),
      subtitle: t('wallet.correction.hint'),
      icon: 'calculator-outline',
      onPress: onCorrectBalance,
    },
    wallet.archived
      ? {
          title: t('wallet.restore'),
          subtitle: t('wallet.restoreHint'),
          icon: 'arrow-undo-outline',
          onPress: handleUnarchive,
        }
      : {
          title: t('wallet.archive'),
          subtitle: t(wallet.hasTransactions ? 'wallet.archiveOnlyHint' : 'wallet.archiveHint'),
          icon: 'archive-outline',
          onPress: handleArchive,
        },
  ];
  if (!wallet.hasTransactions) {
    actions.push({
      title: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: handleDelete,
    });
  }

  return <MenuSheet {...sheetProps} title={wallet.name} actions={actions} />;
}
