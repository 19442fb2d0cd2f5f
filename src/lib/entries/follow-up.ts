import { announcementReminderMs } from '../reminders/times';
import { isDayOnly } from '../time/labels';
import { awaitedMs, type EntryDates } from './entry';

export const ASK_APPLIED = 'Did you apply?';
const ASK_RESULT = 'Did you win?';

/** What an entry asks of the user once its date has come. */
export function followUpFor(
  entry: EntryDates,
  announceTime: string,
  nowMs: number,
): typeof ASK_APPLIED | typeof ASK_RESULT | null {
  const at = awaitedMs(entry);
  if (at === null) return null;
  if (entry.status === 'interested') return at <= nowMs ? ASK_APPLIED : null;
  const resultsFrom = isDayOnly(at) ? announcementReminderMs(at, announceTime) : at;
  return resultsFrom <= nowMs ? ASK_RESULT : null;
}
