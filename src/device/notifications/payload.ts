import type { NotificationRequest } from 'expo-notifications';
import { z } from 'zod';

import type { ScheduledReminder } from '../../lib/reminders/scheduler';

// The time travels in the data because iOS turns a date into a countdown and cannot give it back.
const payloadSchema = z.object({
  entryId: z.string(),
  kind: z.enum(['deadline', 'announce', 'test']),
  fireAt: z.string(),
});

export function remindersIn(requests: NotificationRequest[]): ScheduledReminder[] {
  return requests.flatMap(({ identifier, content }) => {
    const { data } = payloadSchema.safeParse(content.data);
    return data
      ? [{ ...data, osNotificationId: identifier, title: content.title ?? '', body: content.body ?? '' }]
      : [];
  });
}
