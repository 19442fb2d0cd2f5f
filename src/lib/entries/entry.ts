import { z } from 'zod';

import { instantSchema } from '../time/instant';

export const STATUSES = ['interested', 'applied', 'won', 'lost'] as const;
export type Status = (typeof STATUSES)[number];

/** The stored shape. Limits belong to the form: a stored record is never refused for being long. */
export const entrySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  categoryId: z.string().min(1),
  storeName: z.string().nullable(),
  url: z.string().nullable(),
  priceYen: z.int().nonnegative().nullable(),
  deadlineAt: instantSchema.nullable(),
  announceAt: instantSchema.nullable(),
  status: z.enum(STATUSES),
  resultAt: instantSchema.nullable(),
  memo: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Entry = z.infer<typeof entrySchema>;

export type EntryDates = Pick<Entry, 'status' | 'deadlineAt' | 'announceAt'>;
export type DateKind = 'deadline' | 'announce';

/** The date that an entry is waiting for. */
export function awaitedAt({ status, deadlineAt, announceAt }: EntryDates): string | null {
  if (status === 'interested') return deadlineAt;
  return status === 'applied' ? announceAt : null;
}

export function awaitedMs(entry: EntryDates): number | null {
  const instant = awaitedAt(entry);
  return instant ? Date.parse(instant) : null;
}

/** Entries are never changed in place, so what is derived from one holds for as long as it exists. */
export function oncePerEntry<T>(derive: (entry: Entry) => T): (entry: Entry) => T {
  const derived = new WeakMap<Entry, T>();
  return (entry) => {
    if (!derived.has(entry)) derived.set(entry, derive(entry));
    return derived.get(entry) as T;
  };
}
