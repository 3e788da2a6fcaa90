import { countRecords, findFirstRecordTime } from '../../database/repositories/recordSummary';
import type { RecordCounts } from '../../types/backup';
import { baseApi, createQueryFn } from './baseApi';

const backupApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countRecords: build.query<RecordCounts, void>({
      queryFn: createQueryFn(({ database }) => countRecords(database)),
      providesTags: ['Note', 'Transaction', 'Wallet', 'Reminder', 'Split', 'Scan'],
    }),
    findFirstRecordTime: build.query<number | null, void>({
      queryFn: createQueryFn(({ database }) => findFirstRecordTime(database)),
      providesTags: ['Note', 'Transaction', 'Split'],
    }),
  }),
});

export const { useCountRecordsQuery, useFindFirstRecordTimeQuery } = backupApi;
