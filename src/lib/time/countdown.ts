import { DateTime } from 'luxon';

import { DAY } from './spans';

export type Countdown = { label: string; urgent: boolean };

function dayNumber(ms: number): number {
  const { year, month, day } = DateTime.fromMillis(ms);
  return Date.UTC(year, month - 1, day) / DAY;
}

/** The label counts calendar days, as people do; urgency counts hours. */
export function countdownTo(ms: number, nowMs: number): Countdown {
  if (ms <= nowMs) return { label: 'overdue', urgent: true };
  const days = dayNumber(ms) - dayNumber(nowMs);
  return { label: ['today', 'tomorrow'][days] ?? `${days} days left`, urgent: ms - nowMs <= DAY };
}
