import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAccess, NotificationPermission } from '../../lib/reminders/scheduler';

export const CHANNEL_ID = 'reminders';

/** Android shows its prompt only once a channel exists, and lets no app raise a channel's importance later. */
export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadlines and announcements',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// A channel that the user has turned off does not show in the permission.
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readAccess(): Promise<NotificationAccess> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return (await isChannelOff()) ? 'blocked' : 'granted';
  // Android 13 says "denied" before it has ever asked, and `granted` with "denied" when the app's switch is off.
  return !granted && canAskAgain ? 'askable' : 'blocked';
}

async function prompt(): Promise<NotificationAccess> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return readAccess();
}

export const notificationPermission: NotificationPermission = {
  read: () => readAccess().catch(() => 'unknown'),
  ask: () => prompt().catch(() => 'unknown'),
};
