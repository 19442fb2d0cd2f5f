import type { Entry } from '../entries/entry';
import { HOUR } from '../time/spans';
import { planReminders, type PlannedReminder } from './plan';
import { reminderId, type ReminderScheduler, type ScheduledReminder } from './scheduler';
import type { ReminderSettings } from './settings';
import { reminderTimes } from './times';

/** Android may deliver an inexact alarm this long after its time. */
const LATE_WINDOW = HOUR;

/** Settings that are switched off stand for every reason to have no reminders. */
export type Wanted = { entries: Entry[]; settings: ReminderSettings };

export type Reconciled = {
  /** Wanted, and refused by the system. */
  unscheduled: PlannedReminder[];
  /** False when the system's list could not be read, or a stale reminder could not be cancelled. */
  isClean: boolean;
  /** When the next reminder fires, which frees a slot. */
  nextFireAt: string | null;
};

/** Cancelling a late reminder, or scheduling its id again, would delete it undelivered. */
function isLateButWanted(held: ScheduledReminder, { entries, settings }: Wanted, nowMs: number): boolean {
  const heldMs = Date.parse(held.fireAt);
  if (heldMs > nowMs) return false;
  const owner = entries.filter((entry) => entry.id === held.entryId);
  return reminderTimes(owner, settings, nowMs - LATE_WINDOW - 1).some(
    ({ fireMs, lead }) => fireMs === heldMs && (lead === null) === (held.kind === 'announce'),
  );
}

async function cancelStale(
  scheduler: ReminderScheduler,
  stale: ScheduledReminder[],
  kept: ScheduledReminder[],
): Promise<boolean> {
  if (stale.length > 0 && kept.length === 0) return scheduler.cancelAll();
  let isDone = true;
  for (const entryId of new Set(stale.map((reminder) => reminder.entryId))) {
    const calls = kept.some((reminder) => reminder.entryId === entryId)
      ? stale
          .filter((reminder) => reminder.entryId === entryId)
          .map((each) => scheduler.cancelById(each.osNotificationId))
      : [scheduler.cancel(entryId)];
    if ((await Promise.all(calls)).includes(false)) isDone = false;
  }
  return isDone;
}

/** Makes the scheduler hold the plan, touching only what differs and what `isDoubted` says may have lost its alarm. */
export async function reconcile(
  scheduler: ReminderScheduler,
  wanted: Wanted,
  now: () => number,
  isDoubted: (id: string) => boolean,
): Promise<Reconciled> {
  const listed = await scheduler.pending();
  const nowMs = now();
  const plan = new Map(
    planReminders(wanted.entries, wanted.settings, nowMs).map((each) => [reminderId(each), each]),
  );

  const kept = new Map<string, ScheduledReminder>();
  const stale: ScheduledReminder[] = [];
  for (const held of listed ?? []) {
    const id = reminderId(held);
    if (held.kind === 'test' || plan.has(id) || isLateButWanted(held, wanted, nowMs)) kept.set(id, held);
    else stale.push(held);
  }
  // Stale ones go first: past its cap, iOS drops requests without a word.
  const isCancelled = await cancelStale(scheduler, stale, [...kept.values()]);

  const unscheduled: PlannedReminder[] = [];
  for (const [id, reminder] of plan) {
    const { entryId, kind, fireAt, title, body, urgent } = reminder;
    const held = kept.get(id);
    if (held?.title === title && held.body === body && !isDoubted(id)) continue;
    const isScheduled = await scheduler.schedule(entryId, kind, fireAt, title, body, urgent);
    if (!isScheduled && Date.parse(fireAt) > now()) unscheduled.push(reminder);
  }
  const [next] = plan.values();
  return { unscheduled, isClean: listed !== null && isCancelled, nextFireAt: next?.fireAt ?? null };
}
