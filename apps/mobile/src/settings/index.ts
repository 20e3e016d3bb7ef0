export { BackgroundNotifications } from './BackgroundNotifications';
export { NotificationSettings } from './NotificationSettings';
export * from './schemas';
export { SignOutButton } from './SignOutButton';
