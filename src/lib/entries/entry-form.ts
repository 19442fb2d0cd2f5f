import { z } from 'zod';

import { categoryLengthProblem, OTHER_ID } from '../categories/category';
import { readLink } from '../fields/link';
import { readPrice } from '../fields/price';
import type { Reading } from '../fields/reading';
import { lengthProblem, trimText } from '../fields/text';
import { STATUSES, type Entry } from './entry';

export const MAX_LENGTH = { name: 80, storeName: 60, memo: 1000 } as const;

/** The editor's contents, exactly as typed, in the order shown. */
export const formTextSchema = z.object({
  name: z.string(),
  categoryId: z.string(),
  /** Typed into the category picker, and not yet made a category. */
  newCategory: z.string(),
  storeName: z.string(),
  url: z.string(),
  priceYen: z.string(),
  deadlineAt: z.string().nullable(),
  announceAt: z.string().nullable(),
  status: z.enum(STATUSES),
  memo: z.string(),
});
export type EntryForm = z.infer<typeof formTextSchema>;
export type FormKey = keyof EntryForm;
export const FORM_KEYS: FormKey[] = formTextSchema.keyof().options;

export const BLANK_FORM: EntryForm = {
  name: '',
  categoryId: OTHER_ID,
  newCategory: '',
  storeName: '',
  url: '',
  priceYen: '',
  deadlineAt: null,
  announceAt: null,
  status: 'interested',
  memo: '',
};

export function formOf(entry: Entry): EntryForm {
  return {
    name: entry.name,
    categoryId: entry.categoryId,
    newCategory: '',
    storeName: entry.storeName ?? '',
    url: entry.url ?? '',
    priceYen: entry.priceYen?.toString() ?? '',
    deadlineAt: entry.deadlineAt,
    announceAt: entry.announceAt,
    status: entry.status,
    memo: entry.memo ?? '',
  };
}

function readBy<T>(read: (text: string) => Reading<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.message);
    return z.NEVER;
  });
}

const readText = (text: string, problem: string | null): Reading<string> =>
  problem ? { ok: false, message: problem } : { ok: true, value: trimText(text) };

const optionalText = (limit: number): z.ZodType<string | null, string> =>
  readBy((text) => readText(text, lengthProblem(text, limit))).transform((text) => text || null);

// A browser takes a year typed as "27" for the year 27.
const optionalDate = z
  .string()
  .regex(/^2\d{3}-/, 'Finish the date, with a four-digit year, or clear it.')
  .nullable();

/** Every rule on what may be saved. It turns form text into an entry's values. */
export const entryFormSchema = formTextSchema
  .extend({
    name: readBy((text) =>
      readText(text, trimText(text) ? lengthProblem(text, MAX_LENGTH.name) : 'Enter the product name.'),
    ),
    newCategory: readBy((text) => readText(text, categoryLengthProblem(text))),
    storeName: optionalText(MAX_LENGTH.storeName),
    url: readBy(readLink),
    priceYen: readBy(readPrice),
    deadlineAt: optionalDate,
    announceAt: optionalDate,
    memo: optionalText(MAX_LENGTH.memo),
  })
  .refine(
    ({ deadlineAt, announceAt }) => !deadlineAt || !announceAt || Date.parse(announceAt) >= Date.parse(deadlineAt),
    // Checked even when another field is wrong, so that one Save shows every error.
    { path: ['announceAt'], message: 'Announcement must be after the deadline.', when: () => true },
  );
