import type { NotificationStatus } from '../../adapters/notifications';
import { ensurePermission } from '../../services/reminders/permission';
import { reconcileReminders } from '../../services/reminders/reconcileReminders';
import { scheduleTestNotification } from '../../services/reminders/testNotification';
import type { SchedulingResult } from '../../types/reminder';
import { baseApi, createQueryFn } from './baseApi';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotificationStatus: build.query<NotificationStatus, void>({
      queryFn: createQueryFn(({ notifications }) => notifications.getStatus()),
      providesTags: ['NotificationStatus'],
    }),
    requestNotificationPermission: build.mutation<void, void>({
      queryFn: createQueryFn(async adapters => {
        await ensurePermission(adapters);
        await reconcileReminders(adapters);
      }),
      invalidatesTags: ['NotificationStatus', 'Reminder'],
    }),
    scheduleTestNotification: build.mutation<SchedulingResult, void>({
      queryFn: createQueryFn(scheduleTestNotification),
      invalidatesTags: ['NotificationStatus'],
    }),
  }),
});

export const {
  useGetNotificationStatusQuery,
  useRequestNotificationPermissionMutation,
  useScheduleTestNotificationMutation,
} = notificationsApi;
