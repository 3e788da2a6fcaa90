import {
  listWalletBalances,
  listWallets,
  restoreWalletRow,
  updateWalletArchived,
  type DeletedWallet,
} from '../../database/repositories/wallets';
import {
  archiveWallet,
  correctBalance,
  deleteWallet,
  saveWallet,
  type BalanceCorrection,
  type CorrectionStatus,
} from '../../services/wallets';
import type { Wallet, WalletInput, WalletWithBalance } from '../../types/wallet';
import { baseApi, createQueryFn } from './baseApi';

export const walletsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listWallets: build.query<Wallet[], void>({
      queryFn: createQueryFn(({ database }) => listWallets(database)),
      providesTags: ['Wallet'],
    }),
    listWalletBalances: build.query<WalletWithBalance[], void>({
      queryFn: createQueryFn(({ database }) => listWalletBalances(database)),
      providesTags: ['Wallet', 'Transaction'],
    }),
    saveWallet: build.mutation<'saved' | 'duplicateName', WalletInput>({
      queryFn: createQueryFn(saveWallet),
      invalidatesTags: ['Wallet'],
    }),
    archiveWallet: build.mutation<'archived' | 'lastActive', string>({
      queryFn: createQueryFn(archiveWallet),
      invalidatesTags: ['Wallet'],
    }),
    unarchiveWallet: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => updateWalletArchived(database, id, false)),
      invalidatesTags: ['Wallet'],
    }),
    deleteWallet: build.mutation<DeletedWallet | 'lastActive', string>({
      queryFn: createQueryFn(deleteWallet),
      invalidatesTags: ['Wallet', 'Reminder'],
    }),
    restoreWallet: build.mutation<void, DeletedWallet>({
      queryFn: createQueryFn(({ database }, deletedWallet) =>
        database.runTransaction(transaction => restoreWalletRow(transaction, deletedWallet)),
      ),
      invalidatesTags: ['Wallet', 'Reminder'],
    }),
    correctBalance: build.mutation<CorrectionStatus, BalanceCorrection>({
      queryFn: createQueryFn(correctBalance),
      // A correction creates the category Other again if it was deleted.
      invalidatesTags: ['Transaction', 'Category'],
    }),
  }),
});

export const {
  useListWalletsQuery,
  useListWalletBalancesQuery,
  useSaveWalletMutation,
  useArchiveWalletMutation,
  useUnarchiveWalletMutation,
  useDeleteWalletMutation,
  useRestoreWalletMutation,
  useCorrectBalanceMutation,
} = walletsApi;
