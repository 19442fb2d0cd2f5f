import { awaitedMs, type EntryDates } from '../entries/entry';
import { atClockTime } from '../time/instant';
import { MINUTE } from '../time/spans';
import { LEADS, type Lead, type ReminderSettings } from './settings';

/** iOS holds 64 pending notifications. */
export const MAX_PENDING = 60;

export type Timed = EntryDates & { id: string };

/** `lead` is null for an announcement; `dateMs` is the deadline or announcement itself. */
export type ReminderTime<T extends Timed = Timed> = { entry: T; fireMs: number; dateMs: number; lead: Lead | null };

export function announcementReminderMs(announceMs: number, announceTime: string): number {
  return Math.min(announceMs, atClockTime(announceMs, announceTime));
}

/** Every reminder that the entries want after the given time, soonest first, with no cap. */
export function reminderTimes<T extends Timed>(
  entries: T[],
  settings: ReminderSettings,
  afterMs: number,
): ReminderTime<T>[] {
  if (!settings.enabled) return [];
  const leads = LEADS.filter((lead) => settings.deadlineLeads.includes(lead));
  const times: ReminderTime<T>[] = [];
  for (const entry of entries) {
    const dateMs = awaitedMs(entry);
    if (dateMs === null || dateMs <= afterMs) continue;
    for (const lead of entry.status === 'interested' ? leads : [null]) {
      const fireMs = lead ? dateMs - lead * MINUTE : announcementReminderMs(dateMs, settings.announceTime);
      if (fireMs > afterMs) times.push({ entry, fireMs, dateMs, lead });
    }
  }
  // Ties are settled the same way every time, or the cap would swap reminders in and out for nothing.
  return times.sort((a, b) => a.fireMs - b.fireMs || a.dateMs - b.dateMs || (a.entry.id < b.entry.id ? -1 : 1));
}
