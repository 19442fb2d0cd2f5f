import { DAY } from '../time/spans';
import { awaitedMs, oncePerEntry, type Entry } from './entry';

const Group = { current: 0, missed: 1, undated: 2 } as const;

const timesOf = oncePerEntry((entry) => ({ at: awaitedMs(entry), created: Date.parse(entry.createdAt) }));

function groupOf(entry: Entry, at: number | null, nowMs: number): number {
  if (at === null) return Group.undated;
  return entry.status === 'interested' && nowMs - at > DAY ? Group.missed : Group.current;
}

/** Earliest date first. Lotteries missed over a day ago follow the upcoming ones, so as not to bury today's. */
export function inActiveOrder(entries: Entry[], nowMs: number): Entry[] {
  return entries
    .map((entry) => {
      const { at, created } = timesOf(entry);
      return { entry, group: groupOf(entry, at, nowMs), at: at ?? 0, created };
    })
    .sort((a, b) => a.group - b.group || a.at - b.at || a.created - b.created || (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry }) => entry);
}
