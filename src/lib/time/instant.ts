import { DateTime } from 'luxon';
import { z } from 'zod';

import { MINUTE } from './spans';

/** Stored instants all have one spelling (UTC, with milliseconds), so that they sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** The time of a date whose day alone is known. Late in the day, it neither rings at midnight nor reads overdue. */
export const DAY_ONLY = { hour: 23, minute: 59 } as const;

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

/** Pickers can keep stray seconds, which would make two times that look equal compare unequal. */
export function cutToMinute(ms: number): number {
  return Math.floor(ms / MINUTE) * MINUTE;
}

export function asDayOnly(ms: number): number {
  return cutToMinute(DateTime.fromMillis(ms).set(DAY_ONLY).toMillis());
}

export function atClockTime(ms: number, clockTime: string): number {
  const [hour, minute] = clockTime.split(':').map(Number);
  return DateTime.fromMillis(ms).set({ hour, minute, second: 0, millisecond: 0 }).toMillis();
}
