export { BackgroundNotifications } from './BackgroundNotifications';
export { NotificationSettings } from './NotificationSettings';
export * from './schemas';
