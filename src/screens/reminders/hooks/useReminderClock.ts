import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../../domain/localTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { baseApi } from '../../../state/api/baseApi';
import { useAppDispatch } from '../../../state/hooks';
import type { ListedReminder } from '../../../types/reminder';

/** Returns the current instant, updated each minute while the tab is visible, and reloads an outdated list. */
export function useReminderClock(upcoming: ListedReminder[]): number {
  const dispatch = useAppDispatch();
  const now = useCurrentTime(MINUTE_MS, !useIsFocused());
  const earliestTime = upcoming[0]?.notifyAt ?? Infinity;

  // The time of a disabled or delayed reminder passes without a delivery event.
  useEffect(() => {
    if (earliestTime <= now) {
      dispatch(baseApi.util.invalidateTags(['Reminder']));
    }
  }, [dispatch, earliestTime, now]);

  return now;
}
