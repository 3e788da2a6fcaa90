import type { TriggerRepeat } from '../types/reminder';
import type { Unsubscribe } from './system';

type NotificationAction = 'snooze' | 'done' | 'pay';

export const CATEGORY_ACTIONS = {
  reminder: ['snooze', 'done'],
  bill: ['pay', 'snooze', 'done'],
  test: [],
} satisfies Record<string, NotificationAction[]>;

export interface NotificationDetails {
  body?: string;
  category: keyof typeof CATEGORY_ACTIONS;
}

export type NotificationLabels = Record<NotificationAction | 'channelName', string>;

export interface NotificationEvent {
  type: 'delivered' | 'press' | NotificationAction;
  notificationId: string;
}

/** A null field is a setting that the platform does not have. */
export interface NotificationStatus {
  permission: 'granted' | 'denied' | 'undetermined';
  isChannelBlocked: boolean;
  hasExactAlarms: boolean | null;
  isBatteryRestricted: boolean | null;
  /** True on a phone whose manufacturer adds its own auto-start settings. */
  hasPowerManager: boolean;
}

export type SystemSetting = 'permission' | 'channel' | 'exactAlarms' | 'battery' | 'powerManager';

export interface NotificationScheduler {
  /** How long after its time a trigger can still be waiting for delivery. */
  maxDeliveryDelayMs: number;
  /** Registers the channel and the actions. Call it before `schedule`. */
  configure(labels: NotificationLabels): Promise<void>;
  /** Creates or replaces the trigger `id`, and returns its notificationId. Rejects a past `fireAt`. */
  schedule(
    id: string,
    title: string,
    fireAt: number,
    repeat: TriggerRepeat,
    details: NotificationDetails,
  ): Promise<string>;
  /** Removes the trigger and its displayed notification. */
  cancel(notificationId: string): Promise<void>;
  /** Removes the trigger and leaves its displayed notification. */
  cancelTrigger(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** May include alarms that the system has dropped. */
  listTriggerIds(): Promise<string[]>;
  listDisplayedIds(): Promise<string[]>;
  requestPermission(): Promise<'granted' | 'denied'>;
  getStatus(): Promise<NotificationStatus>;
  openSettings(setting: SystemSetting): Promise<void>;
  /** Receives foreground events, and once each event that opened the app, also an earlier one. */
  subscribe(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** Receives the remaining events. Android runs `handler` in a headless task. */
  setBackgroundHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}

/** True for an event that opens a screen. */
export function isNavigationEvent({ type }: NotificationEvent): boolean {
  return type === 'press' || type === 'pay';
}
