import type { TFunction } from 'i18next';
import memoize from 'lodash-es/memoize';
import type { Adapters } from '../../adapters/Adapters';
import type { NotificationDetails } from '../../adapters/notifications';
import { getSettings } from '../../database/repositories/settings';
import { formatMinorUnits } from '../../domain/numberFormat';
import { createI18n } from '../../i18n/createI18n';
import type { Reminder } from '../../types/reminder';
import type { Language, Settings } from '../../types/settings';

export const SNOOZE_MINUTES = 10;

interface ContentContext {
  settings: Settings;
  t: TFunction;
}

const getTranslator = memoize((language: Language): TFunction => createI18n(language).t);

/** Registers the channel and actions in the stored language. It needs no React tree. */
export async function configureNotifications({
  database,
  notifications,
}: Adapters): Promise<ContentContext> {
  const settings = await getSettings(database);
  const t = getTranslator(settings.language);
  await notifications.configure({
    channelName: t('app.tabs.Reminders'),
    snooze: t('reminders.notification.snooze', { minutes: SNOOZE_MINUTES }),
    done: t('common.done'),
    pay: t('bills.markPaid'),
  });
  return { settings, t };
}

export function buildNotificationContent(
  { title, bill }: Reminder,
  { settings, t }: ContentContext,
): NotificationDetails & { title: string } {
  const category = bill ? 'bill' : 'reminder';
  // A notification is readable without the app lock, so the system never receives the user's text.
  if (settings.lockEnabled) {
    return {
      title: t('reminders.notification.privateTitle'),
      body: t('reminders.notification.privateBody'),
      category,
    };
  }
  return { title, body: bill ? formatMinorUnits(bill.amount, settings) : undefined, category };
}
