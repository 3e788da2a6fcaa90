import {
  countPastReminders,
  findReminder,
  listPastReminders,
  listUpcomingReminders,
  PAST_PAGE_SIZE,
  type PastCursor,
} from '../../database/repositories/reminders';
import {
  deleteReminder,
  disableReminder,
  enableReminder,
  restoreReminder,
  saveReminder,
  type DeletedReminder,
  type EnableResult,
  type SaveResult,
} from '../../services/reminders/reminderCommands';
import type { ListedReminder, Reminder, ReminderInput } from '../../types/reminder';
import { baseApi, createQueryFn } from './baseApi';

export interface ReminderOverview {
  upcoming: ListedReminder[];
  pastCount: number;
}

export const remindersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReminderOverview: build.query<ReminderOverview, void>({
      queryFn: createQueryFn(async ({ clock, database }) => {
        const now = clock.getCurrentTime();
        return {
          upcoming: await listUpcomingReminders(database, now),
          pastCount: await countPastReminders(database, now),
        };
      }),
      providesTags: ['Reminder', 'Note'],
    }),
    listPastReminders: build.infiniteQuery<ListedReminder[], void, PastCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage[PAST_PAGE_SIZE - 1],
      },
      queryFn: createQueryFn(({ clock, database }, { pageParam }) =>
        listPastReminders(database, clock.getCurrentTime(), pageParam),
      ),
      providesTags: ['Reminder', 'Note'],
    }),
    // `routeKey` gives each editor one read of its own, which a save or deletion does not replace.
    loadReminderForEditing: build.query<Reminder | null, { id: string; routeKey: string }>({
      queryFn: createQueryFn(({ database }, { id }) => findReminder(database, id)),
      keepUnusedDataFor: 0,
    }),
    saveReminder: build.mutation<SaveResult, ReminderInput>({
      queryFn: createQueryFn(saveReminder),
      invalidatesTags: ['Reminder', 'NotificationStatus'],
    }),
    enableReminder: build.mutation<EnableResult, Reminder>({
      queryFn: createQueryFn(enableReminder),
      invalidatesTags: ['Reminder', 'NotificationStatus'],
    }),
    disableReminder: build.mutation<void, string>({
      queryFn: createQueryFn(disableReminder),
      invalidatesTags: ['Reminder'],
    }),
    deleteReminder: build.mutation<DeletedReminder | null, string>({
      queryFn: createQueryFn(deleteReminder),
      invalidatesTags: ['Reminder'],
    }),
    restoreReminder: build.mutation<void, DeletedReminder>({
      queryFn: createQueryFn(restoreReminder),
      invalidatesTags: ['Reminder'],
    }),
  }),
});

export const {
  useGetReminderOverviewQuery,
  useListPastRemindersInfiniteQuery,
  useLoadReminderForEditingQuery,
  useSaveReminderMutation,
  useEnableReminderMutation,
  useDisableReminderMutation,
  useDeleteReminderMutation,
  useRestoreReminderMutation,
} = remindersApi;
