import { findMerchant, type Merchant } from '../../database/repositories/merchants';
import {
  deleteAllScans,
  deleteScan,
  insertScan,
  listRecentScans,
} from '../../database/repositories/scans';
import type { ScanRecord } from '../../types/scan';
import { baseApi, createQueryFn } from './baseApi';

export const scansApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecentScans: build.query<ScanRecord[], number>({
      queryFn: createQueryFn(({ database }, count) => listRecentScans(database, count)),
      providesTags: ['Scan'],
    }),
    findMerchant: build.query<Merchant | null, string>({
      queryFn: createQueryFn(({ database }, merchantKey) => findMerchant(database, merchantKey)),
      providesTags: ['Transaction', 'Category', 'Wallet'],
    }),
    saveScan: build.mutation<void, ScanRecord>({
      queryFn: createQueryFn(({ database }, scan) =>
        database.runTransaction(transaction => insertScan(transaction, scan)),
      ),
      invalidatesTags: ['Scan'],
    }),
    deleteScan: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => deleteScan(database, id)),
      invalidatesTags: ['Scan'],
    }),
    deleteAllScans: build.mutation<void, void>({
      queryFn: createQueryFn(({ database }) => deleteAllScans(database)),
      invalidatesTags: ['Scan'],
    }),
  }),
});

export const {
  useListRecentScansQuery,
  useLazyFindMerchantQuery,
  useSaveScanMutation,
  useDeleteScanMutation,
  useDeleteAllScansMutation,
} = scansApi;
