import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import {
  CATEGORY_ACTIONS,
  isNavigationEvent,
  type NotificationEvent,
  type NotificationScheduler,
} from '../notifications';

export const DEFAULT_ACTION_ID = 'default';

function toPressEvent({ notification, pressAction }: EventDetail): NotificationEvent | null {
  const type =
    pressAction?.id === DEFAULT_ACTION_ID
      ? 'press'
      : CATEGORY_ACTIONS.bill.find(action => action === pressAction?.id);
  return type && notification?.id ? { type, notificationId: notification.id } : null;
}

/** Merges Notifee's foreground handler, background handler and initial notification. */
export function createNotificationEvents(): Pick<
  NotificationScheduler,
  'subscribe' | 'setBackgroundHandler'
> {
  const seenPressKeys = new Set<string>();
  const bufferedEvents: NotificationEvent[] = [];
  let currentListener: ((event: NotificationEvent) => void) | null = null;

  /** Returns null for an unrelated event, and for a press that another source already reported. */
  function acceptEvent({ type, detail }: Event): NotificationEvent | null {
    if (type === EventType.DELIVERED && detail.notification?.id) {
      return { type: 'delivered', notificationId: detail.notification.id };
    }
    const event =
      type === EventType.PRESS || type === EventType.ACTION_PRESS ? toPressEvent(detail) : null;
    const pressKey = JSON.stringify(event);
    if (seenPressKeys.has(pressKey)) {
      return null;
    }
    seenPressKeys.add(pressKey);
    return event;
  }

  function forwardEvent(event: NotificationEvent | null): void {
    if (event && currentListener) {
      currentListener(event);
    } else if (event) {
      bufferedEvents.push(event);
    }
  }

  async function forwardInitialEvent(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    const event = detail && toPressEvent(detail);
    // Android also returns the last Snooze or Done, which an earlier JS runtime may have handled.
    if (event && isNavigationEvent(event)) {
      forwardEvent(acceptEvent({ type: EventType.PRESS, detail }));
    }
  }

  // iOS emits the press that launched the app before the navigator subscribes.
  notifee.onForegroundEvent(nativeEvent => forwardEvent(acceptEvent(nativeEvent)));

  return {
    subscribe(listener) {
      currentListener = listener;
      bufferedEvents.splice(0).forEach(forwardEvent);
      forwardInitialEvent().catch(console.error);
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },

    setBackgroundHandler(handler) {
      notifee.onBackgroundEvent(async nativeEvent => {
        const event = acceptEvent(nativeEvent);
        if (event && !isNavigationEvent(event)) {
          await handler(event);
        } else {
          forwardEvent(event);
        }
      });
    },
  };
}
