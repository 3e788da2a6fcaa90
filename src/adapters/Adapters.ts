import type { ComponentType } from 'react';
import type { Authenticator } from './authenticator';
import type { Camera } from './camera';
import type { Database } from './database';
import type { Files } from './files';
import type { NotificationScheduler } from './notifications';
import type {
  Clipboard,
  Clock,
  Display,
  KeyValueStorage,
  Lifecycle,
  Links,
  Locale,
  Logger,
  Share,
  Vibration,
} from './system';
import type { DateTimePickerProps, GradientViewProps } from './views';

/** Every device capability that the app uses. An entry point passes one implementation to `createApp`. */
export interface Adapters {
  authenticator: Authenticator;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  display: Display;
  files: Files;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  logger: Logger;
  notifications: NotificationScheduler;
  share: Share;
  storage: KeyValueStorage;
  vibration: Vibration;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  GradientView: ComponentType<GradientViewProps>;
}
