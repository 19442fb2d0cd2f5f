import { lengthOf, trimText } from '../fields/text';
import type { Notice, NoticeDate } from '../notice/read-notice';
import type { FormChanges } from './draft';
import { FORM_KEYS, MAX_LENGTH, type EntryForm, type FormKey } from './entry-form';

/** What a pasted notice put into the form, and a line for each field that says where it came from. */
export type NoticeFill = { values: FormChanges; marks: Partial<Record<FormKey, string>> };

const CHECK_THIS = 'From the notice. Check it.';
const FILLABLE = ['name', 'storeName', 'url', 'priceYen', 'deadlineAt', 'announceAt'] as const;

const quoted = (source: NoticeDate, remark = ''): string => `From “${source.words}”${remark}. Check it.`;

/** Only empty fields are filled. */
export function fillFromNotice(form: EntryForm, notice: Notice): NoticeFill {
  const { deadlineSource, announceSource } = notice;
  const dateMarks: NoticeFill['marks'] = {
    deadlineAt: deadlineSource
      ? quoted(deadlineSource, deadlineSource.timeGiven ? '' : ', time not given')
      : undefined,
    announceAt: announceSource ? quoted(announceSource) : undefined,
  };
  const fill: NoticeFill = { values: {}, marks: {} };
  for (const key of FILLABLE) {
    const found = notice[key];
    if (found === null || trimText(form[key] ?? '')) continue;
    fill.values[key] = String(found);
    fill.marks[key] = dateMarks[key] ?? CHECK_THIS;
  }
  return fill;
}

/** Takes back what was filled, except where the user has typed over it since. */
export function undoOf({ values }: NoticeFill, before: EntryForm, now: EntryForm): FormChanges {
  return Object.fromEntries(FORM_KEYS.filter((key) => values[key] === now[key]).map((key) => [key, before[key]]));
}

/** The memo with the notice beneath it, or null where that would not fit. */
export function memoWithNotice(memo: string, noticeText: string): string | null {
  const joined = [memo, noticeText].map(trimText).filter(Boolean).join('\n\n');
  return lengthOf(joined) <= MAX_LENGTH.memo ? joined : null;
}
