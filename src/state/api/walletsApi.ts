import { listWalletBalances, listWallets } from '../../database/repositories/wallets';
import type { Wallet, WalletWithBalance } from '../../types/wallet';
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
  }),
});

export const { useListWalletsQuery, useListWalletBalancesQuery } = walletsApi;
