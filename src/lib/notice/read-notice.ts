import { knownStoreFor } from '../fields/known-stores';
import { toInstant } from '../time/instant';
import { chooseDates } from './dates/choose-dates';
import type { Moment } from './dates/moments';
import { findEntryLink } from './entry-link';
import { findPrice } from './entry-price';
import { splitLines } from './lines';
import { kindOfNotice } from './notice-kind';
import { findProductName } from './product-name';
import { restoreLines } from './run-on';
import { findStoreName } from './store-name';

/** In code points, like every length in the app. */
export const MAX_NOTICE_LENGTH = 20000;

/** The pasted words that a date came from, and whether they held a time of day. */
export type NoticeDate = { words: string; timeGiven: boolean };

export type Notice = {
  name: string | null;
  storeName: string | null;
  url: string | null;
  priceYen: number | null;
  deadlineAt: string | null;
  announceAt: string | null;
  deadlineSource: NoticeDate | null;
  announceSource: NoticeDate | null;
};

const NOTHING_FOUND: Notice = {
  name: null,
  storeName: null,
  url: null,
  priceYen: null,
  deadlineAt: null,
  announceAt: null,
  deadlineSource: null,
  announceSource: null,
};

const isoOf = (moment: Moment | null): string | null => moment && toInstant(moment.instant);
const sourceOf = (moment: Moment | null): NoticeDate | null =>
  moment && { words: moment.words, timeGiven: moment.timeGiven };

export function isNoticeTooLong(text: string): boolean {
  // A code point takes at most two units, so a huge paste is turned away without being counted.
  return text.length > MAX_NOTICE_LENGTH * 2 || Array.from(text.trim()).length > MAX_NOTICE_LENGTH;
}

/** Reads a pasted post, page or mail. A field that the text leaves in doubt stays null. */
export function readNotice(text: string, nowMs: number): Notice {
  if (isNoticeTooLong(text)) return { ...NOTHING_FOUND };
  const lines = restoreLines(splitLines(text));
  const kind = kindOfNotice(lines);
  if (kind.subject === 'unrelated') return { ...NOTHING_FOUND };

  const { deadline, announcement } = chooseDates(lines, kind, nowMs);
  const url = findEntryLink(lines);
  return {
    name: findProductName(lines, kind),
    storeName: findStoreName(lines) ?? (url && knownStoreFor(url)),
    url,
    priceYen: findPrice(lines, kind),
    deadlineAt: isoOf(deadline),
    announceAt: isoOf(announcement),
    deadlineSource: sourceOf(deadline),
    announceSource: sourceOf(announcement),
  };
}
