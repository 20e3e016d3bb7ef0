import { useEffect } from 'react';
import { useNative } from '@/native';
import { useChannels, usePreferences } from '@/state';
import { useNotificationDisplay } from './useNotificationDisplay';
import { useNotificationTaps } from './useNotificationTaps';

export function NotificationCenter(): null {
  const { push } = useNative();
  const isEnabled = usePreferences(preferences => preferences.notificationsEnabled);
  const hasChannel = useChannels().data?.some(channel => channel.status === 'connected');

  // The system's permission prompt waits until there is something to be notified about.
  useEffect(() => {
    if (isEnabled && hasChannel) {
      push.register().catch(error => console.warn('Push registration failed', error));
    }
  }, [hasChannel, isEnabled, push]);

  useNotificationDisplay();
  useNotificationTaps();
  return null;
}
