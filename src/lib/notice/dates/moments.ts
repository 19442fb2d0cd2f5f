import { pastedWords } from '../lines';
import type { NoticeKind } from '../notice-kind';
import { dayAt, instantOf, JAPAN, LAST_MINUTE, MINUTES_PER_DAY, readClock } from './clock';
import { type DayContext, type DayNumber, readDay } from './days';
import type { DateMention, Role } from './roles';
import { CERTAINTY } from './sentence-meaning';
import { type DatePoint, ZONE } from './spans';

/** A deadline or an announcement that the notice gives. */
export type Moment = {
  role: Role;
  certainty: number;
  day: DayNumber;
  instant: number;
  timeGiven: boolean;
  words: string;
};

type WallTime = { day: DayNumber; minutes: number | null; isTwelveHour?: boolean };

const LONGEST_WORDS = 48;
const HALF_DAY = MINUTES_PER_DAY / 2;
const ZONE_FOR_ALL = new RegExp(
  `\\b(?:times|dates|deadlines|time ?zone)\\b\\D{0,24}?\\b(${ZONE})|\\b(JST|japan (?:standard )?time)\\b`,
  'i',
);
const SENT_LABEL = /^(?:(?:送信|受信|配信|投稿|掲載|更新)日時?|sent|posted(?: on)?)[ :\t]*$|^(?:date|日付): ?$/i;
const LEANS_ON_LAST_DAY = /^(?:[同当翌]日|.*(?:same|next|following) day)/i;

/** The zone for dates that name none. Empty means the device's. */
function usualZone(mentions: DateMention[], text: string, { isJapanese }: NoticeKind): string {
  const [, stated, japan] = ZONE_FOR_ALL.exec(text) ?? [];
  if (isJapanese) return stated ?? JAPAN;
  return stated ?? japan ?? mentions.flatMap(({ span }) => span.points).find(({ zone }) => zone)?.zone ?? '';
}

/** Whether a date is a mail's or a post's own stamp, from which its "today" and "tomorrow" count. */
function isStamp({ line, span }: DateMention): boolean {
  const [before, after] = [line.plain.slice(0, span.start), line.plain.slice(span.end, span.end + 4)];
  return (
    /\d{4}/.test(span.points[0]?.day ?? '') &&
    (SENT_LABEL.test(before) || /\d:\d\d(?: [AP]M)? ?[·・] ?$/.test(before.slice(-16)) || after.startsWith(' ·'))
  );
}

function readPoint(point: DatePoint, before: WallTime | undefined, context: DayContext): WallTime | null {
  const day = point.day ? readDay(point.day, point.weekday, context) : context.anchor;
  if (day === null) return null;
  // A shop's opening and closing hours are not known.
  if (!/\d|正午|noon|mid/i.test(point.time)) return { day, minutes: null };
  const minutes = readClock(/今[夜晩]|tonight/i.test(point.day) ? `夜${point.time}` : point.time);
  if (minutes === null) return null;
  const startMinutes = point.day ? null : (before?.minutes ?? null);
  if (startMinutes === null || minutes >= startMinutes)
    return { day, minutes, isTwelveHour: !/^\D*(?:1[3-9]|2\d)/.test(point.time) };
  // "午後1時~5時" ends that afternoon, and "22:00~2:00" the next day.
  const isAfternoon = before?.isTwelveHour && minutes + HALF_DAY > startMinutes && !/午前|am|^0/i.test(point.time);
  return { day, minutes: minutes + (isAfternoon ? HALF_DAY : MINUTES_PER_DAY) };
}

/** Each point of a span in turn. One that cannot be read is null. */
function readSpan({ span }: DateMention, context: DayContext): (WallTime | null)[] {
  const times: (WallTime | null)[] = [];
  for (const point of span.points) {
    const before = times.at(-1) ?? undefined;
    times.push(
      readPoint(
        point,
        before,
        times.length === 0 ? context : { ...context, anchor: before?.day ?? null, isRangeEnd: true },
      ),
    );
  }
  return times;
}

/**
 * Whether a date that names no day of its own may take the one before it: "最終日は18時まで" under the period,
 * "翌日" after the deadline, or a bare time in a notice that is all about one day.
 */
function mayLean(mention: DateMention, previous: DateMention | undefined, daysSoFar: Set<DayNumber>): boolean {
  if (!previous) return false;
  const day = mention.span.points[0]?.day ?? '';
  const before = mention.line.plain.slice(Math.max(0, mention.span.start - 8), mention.span.start);
  if (/(?:発売|公演|開催|入荷|抽選)日?の?$/.test(before)) return false;
  if (day === '同日') return true;
  if (day !== '' && day !== '当日') return previous.role === 'deadline';
  const isNear = mention.lineNumber - previous.lineNumber <= 2;
  return (
    isNear &&
    ((previous.role === mention.role && day === '') ||
      (daysSoFar.size === 1 && (mention.role === 'deadline' || previous.role === 'deadline')))
  );
}

/** A bare time, or a word like "tomorrow", gives way to a date that is written out. */
function certaintyOf({ span: { points }, certainty }: DateMention): number {
  if (certainty === CERTAINTY.revised || points.some(({ day }) => /\d/.test(day))) return certainty;
  return Math.min(certainty, points[0]?.day ? CERTAINTY.implied : CERTAINTY.guessed);
}

function momentOf(mention: DateMention, times: (WallTime | null)[], usual: string): Moment | null {
  const { span, line, role, usesEnd } = mention;
  const position = usesEnd ? -1 : 0;
  const [point, time] = [span.points.at(position), times.at(position)];
  if (!role || !point || !time) return null;
  const zone = point.zone || (span.points.find((other) => other.zone)?.zone ?? usual);
  const instant = instantOf(time.day, time.minutes ?? LAST_MINUTE, zone);
  if (instant === null) return null;
  const shown = span.end - span.start > LONGEST_WORDS ? point : span;
  const words = pastedWords(line, shown.start, shown.end).replace(/\s{2,}/g, ' ');
  return { role, certainty: certaintyOf(mention), day: time.day, instant, timeGiven: time.minutes !== null, words };
}

/** Reads the mentions that are a deadline or an announcement into instants. */
export function readMoments(mentions: DateMention[], text: string, kind: NoticeKind, nowMs: number): Moment[] {
  const zone = usualZone(mentions, text, kind);
  const start: DayContext = { today: dayAt(nowMs, zone), anchor: null, isRangeEnd: false, kind };
  const stamp = mentions.find(isStamp);
  const today = Math.min((stamp && readSpan(stamp, start)[0]?.day) ?? start.today, start.today);

  const moments: Moment[] = [];
  const unread: DateMention[] = [];
  const daysSoFar = new Set<DayNumber>();
  let last: { mention: DateMention; day: DayNumber } | undefined;
  for (const mention of mentions) {
    const firstDay = mention.span.points[0]?.day ?? '';
    const leans = firstDay === '' || LEANS_ON_LAST_DAY.test(firstDay);
    if (mention === stamp || (leans && !mayLean(mention, last?.mention, daysSoFar))) continue;
    // "12日" after a release date of the 20th is not next month's.
    const anchor = leans || last?.mention.role === 'deadline' ? (last?.day ?? null) : null;
    const times = readSpan(mention, { ...start, today, anchor });
    const endDay = times.at(-1)?.day;
    if (endDay !== undefined) last = { mention, day: endDay };
    for (const time of times) if (time) daysSoFar.add(time.day);
    const moment = momentOf(mention, times, zone);
    if (moment) moments.push(moment);
    else unread.push(mention);
  }
  // Where the plainest date cannot be read, a fainter one must not take its place.
  return moments.filter(
    ({ role, certainty }) => !unread.some((other) => other.role === role && certaintyOf(other) > certainty),
  );
}
