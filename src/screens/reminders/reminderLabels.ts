import type { TFunction } from 'i18next';
import { DAY_MS, getDayRange, MINUTE_MS, toLocalTimestamp } from '../../domain/localTime';
import { isSettledAt } from '../../domain/notifyTimes';
import type { Period } from '../../domain/recurrence';
import type { Formatter } from '../../i18n/createFormatter';
import type { ListedReminder } from '../../types/reminder';

const MINUTES_PER_HOUR = 60;
const SHORTEST_MONTH_DAYS = 28;

/** "5 h 19 min" within a day, and calendar days after that. */
export function formatCountdown(notifyAt: number, now: number, t: TFunction): string {
  if (notifyAt - now >= DAY_MS) {
    const today = getDayRange(toLocalTimestamp(now)).start;
    return t('reminders.duration.days', {
      count: Math.floor((toLocalTimestamp(notifyAt) - today) / DAY_MS),
    });
  }
  const totalMinutes = Math.max(1, Math.ceil((notifyAt - now) / MINUTE_MS));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [
    hours > 0 && t('reminders.duration.hours', { hours }),
    minutes > 0 && t('reminders.duration.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Once", "Every day", "Saturdays", "Monthly" or "Yearly". */
function formatRepeat(
  { repeat, fireAt, utcOffsetMinutes }: ListedReminder,
  { formatPattern }: Formatter,
  t: TFunction,
): string {
  switch (repeat) {
    case 'none':
      return t('reminders.once');
    case 'daily':
      return t('reminders.everyDay');
    case 'weekly':
      return t('reminders.everyWeekday', {
        weekday: formatPattern(toLocalTimestamp(fireAt, utcOffsetMinutes), 'dddd'),
      });
    default:
      return t(`reminders.repeats.${repeat}`);
  }
}

/** The second line of a row, such as "31 Jan · Monthly · Rp1,500,000". */
export function formatRowDetails(
  reminder: ListedReminder,
  hasDate: boolean,
  formatter: Formatter,
  t: TFunction,
): string {
  const { notifyAt, repeat, bill, snoozedUntil, state } = reminder;
  return [
    hasDate && formatter.formatRelativeDate(toLocalTimestamp(notifyAt)),
    !(hasDate && repeat === 'none') && formatRepeat(reminder, formatter, t),
    bill && formatter.formatMoney(bill.amount),
    isSettledAt(reminder, notifyAt) && t('bills.settled'),
    notifyAt === snoozedUntil && t('reminders.snoozed'),
    state === 'disabled' && t('reminders.off'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The editor's sentence for a repeat, such as "On the 31st, or the last day of shorter months." */
export function formatRepeatHint(
  fireAt: number,
  period: Period,
  { formatPattern, formatTime }: Formatter,
  t: TFunction,
): string {
  const localAnchor = toLocalTimestamp(fireAt);
  const isMonthEnd =
    period === 'monthly' && new Date(localAnchor).getUTCDate() > SHORTEST_MONTH_DAYS;
  if (period === 'yearly' && formatPattern(localAnchor, 'MM-DD') === '02-29') {
    return t('reminders.editor.repeatHints.leapDay');
  }
  return t(`reminders.editor.repeatHints.${isMonthEnd ? 'monthEnd' : period}`, {
    time: formatTime(localAnchor),
    weekday: formatPattern(localAnchor, 'dddd'),
    day: formatPattern(localAnchor, 'Do'),
    date: formatPattern(localAnchor, 'D MMMM'),
  });
}
