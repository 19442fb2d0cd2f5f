import { DAY, MINUTE } from '../../time/spans';
import { calendarOf, type DayNumber, dayNumber, parseWords } from './days';

export const MINUTES_PER_DAY = 1440;
export const LAST_MINUTE = MINUTES_PER_DAY - 1;
export const JAPAN = 'JST';

const JAPAN_OFFSET = 540;
// Any day on which no zone changes its clocks.
const QUIET_DAY = dayNumber(2020, 1, 15);
const ZONE_SPELLINGS: [RegExp, string][] = [
  [/日本|japan|tokyo/i, JAPAN],
  [/pacific/i, 'PT'],
  [/eastern/i, 'ET'],
  [/european/i, 'CET'],
  [/central/i, 'CT'],
];
// China or Chicago, India or Ireland, summer or winter.
const AMBIGUOUS_ZONE = /^(?:CST|IST|UK)/;

/** Minutes from the start of the named day. Broadcast hours such as 25:00 run past its end. Null if there is no such time. */
export function readClock(words: string): number | null {
  if (/midnight/i.test(words)) return LAST_MINUTE;
  const [, hourText = '12', rest = ''] = /(\d+)(.*)/.exec(words) ?? [];
  const hour = Number(hourText);
  const isSmallHours = /夜/.test(words) && (hour === 12 || hour <= (words.includes('深夜') ? 5 : 2));
  if (hour > 29) return null;

  const isAfternoon = /午後|夕方|夜|pm/i.test(words) || (words.includes('昼') && hour < 6);
  const isMorning = /am/i.test(words) && hour === 12;
  const minutes = /^[:.時] ?(\d+|半)/.exec(rest)?.[1] ?? '0';
  // chrono reads neither 24:00 and later, nor 正午, nor "午後18時".
  const plainHour = isSmallHours || isMorning ? hour % 12 : hour % 24;
  const meridiem = isAfternoon && !isSmallHours && hour < 12 ? '午後' : '';
  const parts = parseWords(`${meridiem}${plainHour}時${minutes}`, QUIET_DAY);
  if (!parts?.isCertain('minute')) return null;

  const isNextDay = hour >= 24 || isSmallHours || words.startsWith('翌');
  const total = (isNextDay ? MINUTES_PER_DAY : 0) + (parts.get('hour') ?? 0) * 60 + (parts.get('minute') ?? 0);
  // 24:00 is kept on its own day, so that the date shown matches the notice.
  return total === MINUTES_PER_DAY ? LAST_MINUTE : total;
}

function zoneOffset(zone: string, day: DayNumber): number | null {
  const name =
    ZONE_SPELLINGS.find(([spelling]) => spelling.test(zone))?.[1] ?? zone.toUpperCase().replace(/^\+/, 'UTC+');
  if (name === JAPAN) return JAPAN_OFFSET;
  if (AMBIGUOUS_ZONE.test(name)) return null;
  const { year, month, date } = calendarOf(day);
  const parts = parseWords(`${month}/${date}/${year} at 12:00 ${name}`, day);
  return parts?.isCertain('timezoneOffset') ? parts.get('timezoneOffset') : null;
}

/** The instant of a wall-clock time in a named zone, or in the device's where `zone` is empty. */
export function instantOf(day: DayNumber, minutes: number, zone: string): number | null {
  const { year, month, date } = calendarOf(day);
  if (zone === '') return new Date(year, month - 1, date, 0, minutes).getTime();
  const offset = zoneOffset(zone, day);
  return offset === null ? null : day * DAY + (minutes - offset) * MINUTE;
}

/** The calendar day of an instant in a named zone, or else in the device's. */
export function dayAt(instant: number, zone: string): DayNumber {
  const named = zone === '' ? null : zoneOffset(zone, Math.floor(instant / DAY));
  const offset = named ?? -new Date(instant).getTimezoneOffset();
  return Math.floor((instant + offset * MINUTE) / DAY);
}
