import { announcementText, dayText, momentText } from '../time/labels';
import { awaitedMs, type DateKind, type Entry, type Status } from './entry';
import { isDecided } from './status';

export const STATUS_TITLES: Record<Status, string> = {
  interested: 'Interested',
  applied: 'Applied',
  won: 'Won',
  lost: 'Lost',
};

export function dateText(kind: DateKind, ms: number, nowMs: number): string {
  return kind === 'deadline' ? momentText(ms, nowMs) : announcementText(ms, nowMs);
}

/** The one date that matters to an entry as it stands. */
export function nextDateText(entry: Entry, nowMs: number): string {
  if (isDecided(entry.status))
    return entry.resultAt ? `Decided ${dayText(Date.parse(entry.resultAt), nowMs)}` : 'Decided';
  const kind = entry.status === 'interested' ? 'deadline' : 'announce';
  const ms = awaitedMs(entry);
  if (ms === null) return kind === 'deadline' ? 'No deadline set' : 'No announcement date set';
  return `${kind === 'deadline' ? 'Closes' : 'Results'} ${dateText(kind, ms, nowMs)}`;
}
