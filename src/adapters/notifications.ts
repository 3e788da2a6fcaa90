export interface NotificationScheduler {}
