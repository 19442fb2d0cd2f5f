import { DateTime } from 'luxon';

import { DAY_ONLY } from './instant';

// Our own tables: the interface is English on any phone, and Intl's date parts are unreliable in Hermes.
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const clockOf = (date: DateTime): string => `${twoDigits(date.hour)}:${twoDigits(date.minute)}`;

function dayOf(date: DateTime, nowMs: number | undefined): string {
  const isThisYear =
    nowMs !== undefined && (nowMs === date.toMillis() || DateTime.fromMillis(nowMs).year === date.year);
  return `${WEEKDAYS[date.weekday - 1]} ${date.day} ${MONTHS[date.month - 1]}${isThisYear ? '' : ` ${date.year}`}`;
}

export function clockText(ms: number): string {
  return clockOf(DateTime.fromMillis(ms));
}

/** "Tue 12 Jan 2027". Given the present, it leaves out the current year. */
export function dayText(ms: number, nowMs?: number): string {
  return dayOf(DateTime.fromMillis(ms), nowMs);
}

/** "Tue 12 Jan, 23:59" */
export function momentText(ms: number, nowMs: number): string {
  const date = DateTime.fromMillis(ms);
  return `${dayOf(date, nowMs)}, ${clockOf(date)}`;
}

/** As `momentText`, but the day alone where the time only stands for "some time that day". */
export function announcementText(ms: number, nowMs: number): string {
  return isDayOnly(ms) ? dayText(ms, nowMs) : momentText(ms, nowMs);
}

export function isDayOnly(ms: number): boolean {
  const { hour, minute } = DateTime.fromMillis(ms);
  return hour === DAY_ONLY.hour && minute === DAY_ONLY.minute;
}
