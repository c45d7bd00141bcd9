// PLACEHOLDER
export type NotificationScheduler = object;
