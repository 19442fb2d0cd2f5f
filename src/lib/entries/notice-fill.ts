import { lengthOf, trimText } from '../fields/text';
import type { Notice, NoticeDate } from '../notice/read-notice';
import type { FormChanges } from './draft';
import { FORM_KEYS, MAX_LENGTH, type EntryForm, type FormKey } from './entry-form';

/** What pasted notices put into the form, what stood there before, and a line that says where each came from. */
export type NoticeFill = { values: FormChanges; replaced: FormChanges; marks: Partial<Record<FormKey, string>> };

export const NOTHING_FILLED: NoticeFill = { values: {}, replaced: {}, marks: {} };

const FILLABLE = ['name', 'storeName', 'url', 'priceYen', 'deadlineAt', 'announceAt'] as const;

export function joinFills(earlier: NoticeFill, later: NoticeFill): NoticeFill {
  return {
    values: { ...earlier.values, ...later.values },
    replaced: { ...earlier.replaced, ...later.replaced },
    marks: { ...earlier.marks, ...later.marks },
  };
}

function fillOf(form: EntryForm, key: FormKey, text: string, mark: string): NoticeFill {
  return { values: { [key]: text }, replaced: { [key]: form[key] }, marks: { [key]: mark } };
}

function markFor(key: FormKey, { deadlineSource, announceSource }: Notice): string {
  const sources: Partial<Record<FormKey, NoticeDate | null>> = {
    deadlineAt: deadlineSource,
    announceAt: announceSource,
  };
  const source = sources[key];
  if (!source) return 'From the notice. Check it.';
  return `From “${source.words}”${key === 'deadlineAt' && !source.timeGiven ? ', time not given' : ''}. Check it.`;
}

/** Only empty fields are filled. */
export function fillFromNotice(form: EntryForm, notice: Notice): NoticeFill {
  return FILLABLE.filter((key) => notice[key] !== null && !trimText(form[key] ?? ''))
    .map((key) => fillOf(form, key, String(notice[key]), markFor(key, notice)))
    .reduce(joinFills, NOTHING_FILLED);
}

/** Puts the notice beneath the memo. Null where it would not fit, or is there already. */
export function fillMemo(form: EntryForm, noticeText: string): NoticeFill | null {
  const joined = [form.memo, noticeText].map(trimText).filter(Boolean).join('\n\n');
  const isWanted = lengthOf(joined) <= MAX_LENGTH.memo && !form.memo.includes(trimText(noticeText));
  return isWanted ? fillOf(form, 'memo', joined, 'The notice’s text.') : null;
}

/** Takes back what was filled, except where the user has typed over it since. */
export function undoOf({ values, replaced }: NoticeFill, form: EntryForm): FormChanges {
  return Object.fromEntries(
    FORM_KEYS.filter((key) => values[key] === form[key]).map((key) => [key, replaced[key]]),
  );
}
