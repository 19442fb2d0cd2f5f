import { z } from 'zod';

import type { Reading } from '../fields/reading';
import { toInstant } from '../time/instant';
import type { Entry } from './entry';
import { BLANK_FORM, entryFormSchema, FORM_KEYS, formOf, formTextSchema, type EntryForm } from './entry-form';
import { standingAfter } from './status';

/**
 * Only the fields that the user changed, so that a stale draft cannot undo a newer change to the others. A new
 * entry has its id from the start: saving twice, or again after a write that only seemed to fail, makes one entry.
 */
export const draftSchema = z.object({
  id: z.string().min(1),
  isNew: z.boolean(),
  changes: formTextSchema.partial(),
});
export type Draft = z.infer<typeof draftSchema>;
export type FormChanges = Draft['changes'];

export function changesBetween(before: EntryForm, after: EntryForm): FormChanges {
  return Object.fromEntries(FORM_KEYS.filter((key) => before[key] !== after[key]).map((key) => [key, after[key]]));
}

export function formWith(entry: Entry | undefined, changes: FormChanges = {}): EntryForm {
  return { ...(entry ? formOf(entry) : BLANK_FORM), ...changes };
}

export function hasChanges(changes: FormChanges): boolean {
  return Object.keys(changes).length > 0;
}

/** A draft can outlive its purpose when the app is killed just after a save or a delete. */
export function isWorthOffering(draft: Draft, entry: Entry | undefined): boolean {
  if (!entry && !draft.isNew) return false;
  return hasChanges(changesBetween(formWith(entry), formWith(entry, draft.changes)));
}

/** What "Copy for another store" starts from. */
export function changesForAnotherStore(entry: Entry): FormChanges {
  const { name, categoryId, priceYen } = formOf(entry);
  return { name, categoryId, priceYen };
}

export function applyDraft(draft: Draft, current: Entry | undefined, nowMs: number): Reading<Entry> {
  const parsed = entryFormSchema.safeParse(formWith(current, draft.changes));
  if (!parsed.success) return { ok: false, message: parsed.error.issues.map(({ message }) => message).join(' ') };
  const { newCategory, status, ...values } = parsed.data;
  const now = toInstant(nowMs);
  const standing = standingAfter(status, current?.resultAt ?? null, nowMs);
  return {
    ok: true,
    value: { id: draft.id, ...values, ...standing, createdAt: current?.createdAt ?? now, updatedAt: now },
  };
}
