import { casual as english } from 'chrono-node/en';
import { casual as japanese, type ParsedResult } from 'chrono-node/ja';

import { DAY } from '../../time/spans';
import type { NoticeKind } from '../notice-kind';

/** A calendar day in no zone, counted from 1970-01-01. */
export type DayNumber = number;
export type DayContext = {
  /** The day on which the notice speaks. */
  today: DayNumber;
  /** The day last named, which "18日" and "同日" count from. */
  anchor: DayNumber | null;
  isRangeEnd: boolean;
  kind: NoticeKind;
};

const WEEKDAYS = [/日|sun/i, /月|mon/i, /火|tue/i, /水|wed/i, /木|thu/i, /金|fri/i, /土|sat/i];
const RESPELLED: Record<string, string> = { あす: '明日', 明後日: 'overmorrow', あさって: 'overmorrow' };
// Days from today. Anything further is a slip of the pen, or no date at all.
const FURTHEST_WITH_YEAR = 3650;
const FURTHEST_WITHOUT_YEAR = 300;
const LIKELY_DAYS = { back: 30, ahead: 90 };

export function calendarOf(day: DayNumber): { year: number; month: number; date: number; weekday: number } {
  const utc = new Date(day * DAY);
  return {
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth() + 1,
    date: utc.getUTCDate(),
    weekday: utc.getUTCDay(),
  };
}

export function dayNumber(year: number, month: number, date: number): DayNumber {
  return Date.UTC(year, month - 1, date) / DAY;
}

function existingDay(year: number, month: number, date: number): DayNumber[] {
  const day = dayNumber(year, month, date);
  return calendarOf(day).date === date ? [day] : [];
}

function weekdayIn(words: string): number {
  const bare = words.replace(/曜日|祝日|休日/g, '');
  return WEEKDAYS.findIndex((name) => name.test(bare));
}

/** What chrono makes of a few words, on the given day. It works in the device's zone, so only parts are taken from it. */
export function parseWords(words: string, today: DayNumber): ParsedResult['start'] | undefined {
  const { year, month, date } = calendarOf(today);
  const locale = /[a-z]/i.test(words) ? english : japanese;
  return locale.parse(words, new Date(year, month - 1, date, 12))[0]?.start;
}

/** The days that the words can mean, the likeliest first. */
function parsedDays(words: string, near: DayNumber): DayNumber[] {
  const parts = parseWords(words, near);
  if (!parts?.isCertain('day')) return [];
  const [year, month, date] = [parts.get('year') ?? 0, parts.get('month') ?? 0, parts.get('day') ?? 0];
  if (parts.isCertain('year'))
    return existingDay(year, month, date).filter((day) => Math.abs(day - near) <= FURTHEST_WITH_YEAR);
  return [year - 1, year, year + 1]
    .flatMap((candidate) => existingDay(candidate, month, date))
    .filter((day) => Math.abs(day - near) <= FURTHEST_WITHOUT_YEAR)
    .sort((first, second) => Math.abs(first - near) - Math.abs(second - near));
}

/** "1/2" is January in Japan and America, and February elsewhere: outside Japanese only a likely day is taken. */
function numericDays(words: string, { today, kind }: DayContext): DayNumber[] {
  const [first = '', second = '', third = ''] = words.replace('日', '').split(/[./-]/);
  if (first.length === 4) return parsedDays(`${first}/${second}/${third}`, today);
  const fullYear = (year: string): string => (year.length === 2 ? `20${year}/` : year && `${year}/`);
  if (kind.isJapanese && third !== '' && third.length < 4)
    return parsedDays(`${fullYear(first)}${second}/${third}`, today);
  if (kind.putsMonthFirst && third === '' && (kind.isJapanese || Number(first) <= 12))
    return parsedDays(`${first}/${second}`, today);
  const orders = [...new Set([`${first}/${second}`, `${second}/${first}`])].filter(
    (order) => parseInt(order, 10) <= 12,
  );
  const days = orders.flatMap((order) => parsedDays(fullYear(third) + order, today));
  if (orders.length === 1) return days;
  const likely = days.filter((day) => day >= today - LIKELY_DAYS.back && day <= today + LIKELY_DAYS.ahead);
  return likely.length === 1 ? likely : [];
}

function weekdayDays(words: string, { today, anchor }: DayContext): DayNumber[] {
  // English speakers disagree on which day "next Friday" is.
  if (/^next/i.test(words)) return [];
  const weekday = weekdayIn(words);
  const sinceMonday = (day: number): number => (day + 6) % 7;
  if (words.startsWith('来週')) return [today - sinceMonday(calendarOf(today).weekday) + 7 + sinceMonday(weekday)];
  const from = /^(?:今|this)/i.test(words) ? today : (anchor ?? today);
  return [from + ((weekday - calendarOf(from).weekday + 7) % 7)];
}

function daysOfMonth(words: string, { today, anchor }: DayContext, hasWeekday: boolean): DayNumber[] {
  const date = Number(/\d+/.exec(words)?.[0]);
  const from = /^[今来]月/.test(words) ? today : (anchor ?? today);
  const { year, month } = calendarOf(from);
  const [thisMonth, nextMonth] = [existingDay(year, month, date), existingDay(year, month + 1, date)];
  if (/^[今同]月/.test(words)) return thisMonth;
  if (words.startsWith('来月')) return nextMonth;
  const coming = [...thisMonth, ...nextMonth].filter((day) => day >= from).slice(0, 1);
  return hasWeekday ? [...coming, ...thisMonth] : coming;
}

function possibleDays(words: string, context: DayContext, hasWeekday: boolean): DayNumber[] {
  const { today, anchor, isRangeEnd } = context;
  const near = isRangeEnd ? (anchor ?? today) : today;
  if (/^[同当]日|same/i.test(words)) return anchor === null ? [] : [anchor];
  if (/^翌日|(?:next|following) day/i.test(words)) return anchor === null ? [] : [anchor + 1];
  if (/曜|(?<!to)day$/i.test(words)) return weekdayDays(words, context);
  if (/^\d+[./-]\d/.test(words)) return numericDays(words, { ...context, today: near });
  if (/^(?:[今来同]月|翌|the )?\d+(?:日|st|nd|rd|th)?$/i.test(words))
    return daysOfMonth(words, context, hasWeekday);
  if (words.includes('末')) {
    return parsedDays(words.replace(/末日?/, '1日'), near).map((day) =>
      dayNumber(calendarOf(day).year, calendarOf(day).month + 1, 0),
    );
  }
  if (!/\d/.test(words)) return parsedDays(RESPELLED[words] ?? words, today);
  return parsedDays(
    words.includes('月')
      ? words.replace(/ /g, '').replace(/\d$/, '$&日')
      : words.replace(/\.(?=\d)|(?<=[a-z])(?=\d)|-/gi, ' '),
    near,
  );
}

/** The day that the words mean. A weekday picks the year, and one that fits no year leaves the day unread. */
export function readDay(words: string, weekdayWords: string, context: DayContext): DayNumber | null {
  const weekday = weekdayIn(weekdayWords);
  return (
    possibleDays(words, context, weekday >= 0).find((day) => weekday < 0 || calendarOf(day).weekday === weekday) ??
    null
  );
}
