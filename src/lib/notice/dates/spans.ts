import { type Line, respellLine, type Spelling } from '../lines';
import { anyOf } from '../patterns';

/** The words for one moment. A part that the notice leaves out is empty. */
export type DatePoint = { day: string; weekday: string; time: string; zone: string; start: number; end: number };
/** One moment, or several joined into a range. */
export type DateSpan = { points: DatePoint[]; start: number; end: number };
export type DatedLine = Line & { spans: DateSpan[] };

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\\.?';
const ENGLISH_WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?(?![a-z])\\.?';
const JAPANESE_WEEKDAY = '[月火水木金土日]';
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR_AFTER = '(?:,? ?20\\d\\d(?![\\d:]))?';
const MERIDIEM = '[ap]m\\b';

const WEEKDAY = anyOf(
  `[(\\[<]\\s?(?:祝日?[・/,、]?)?(?:${JAPANESE_WEEKDAY}(?:曜日?)?|${ENGLISH_WEEKDAY}|祝)(?:[・/,、 ]?(?:祝日?|振?休|振替休日|hol(?:iday)?\\.?))?\\s?[)\\]>](?:\\(祝\\))?`,
  `${JAPANESE_WEEKDAY}(?:曜日?|(?=[ ~]|\\d{1,2}[:時]|$))`,
  ENGLISH_WEEKDAY,
);

const CALENDAR_DAY = anyOf(
  /(?:(?:令和 ?\d{1,2}|\d{4}) ?年 ?)?\d{1,2} ?月 ?(?:\d{1,2}(?: ?日|(?=[(~]))|末日|末(?=まで))/,
  /\d{4}[./-]\d{1,2}[./-]\d{1,2}(?!\d)|\d{1,2}[./]\d{1,2}[./](?:\d{4}|\d{1,2})(?![\d:])/,
  // Not a model's scale, nor a part of a longer number, nor run into the number that starts the next line.
  /\d{1,2}\/\d{1,2}(?!\d|\/\d|,\d{3}|\.\d|次(?!回)|BOX|\. [ぁ-ヶ\u4e00-\u9fff]| ?(?:スケール|サイズ|scale|フィギュア|cm|ページ|の確率))(?:日(?![曜本]))?/,
  `\\d{1,2}\\.\\d{1,2}(?= ?${WEEKDAY}| \\d{1,2}:\\d\\d|まで)`,
  `\\b${MONTH} ?${ORDINAL}(?![\\d:a-z]| ${MERIDIEM})${YEAR_AFTER}`,
  `${ORDINAL}(?: of |[ -]?)${MONTH}(?! \\d{1,2}(?![\\d:.]| ?${MERIDIEM}))${YEAR_AFTER}`,
);
const NAMED_DAY = anyOf(
  /本日|今日|今夜|今晩|明後日|あさって|明日|あした|あす(?=[\d (のまは])|同日|当日(?=[ の]?(?:\d|午[前後]|正午|中))|翌日/,
  /\b(?:today|tonight|tomorrow|(?:the )?(?:same|next|following) day)\b/,
  `(?:(?:今週末?|来週|今度)の?)?${JAPANESE_WEEKDAY}曜日?`,
  `\\b(?:this |next )?(?:mon|tues|wednes|thurs|fri|satur|sun)day\\b`,
);
const DAY_OF_MONTH = anyOf(
  /(?:今月|来月|同月|翌)?\d{1,2}日(?!間|以内|以上|後|前|目|程|ほど|分|限|あたり|につき|\d[回点人名]|に\d[回点]|[~-]\d{1,2}日(?:以内|程|ほど|後))/,
  /\bthe \d{1,2}(?:st|nd|rd|th)\b(?! [a-z]{3})/,
);
const TIME = anyOf(
  `(?:翌朝?|午前|午後|朝|お?昼の?|正午|夕方|夜の?|深夜|[ap]m)? ?\\d{1,2}(?::\\d\\d(?::\\d\\d)?分?(?!\\d)|時(?![間点期])(?: ?\\d{1,2}分(?:\\d\\d秒)?|\\d\\d|半)?)(?: ?(?:${MERIDIEM}|noon|midnight|\\(正午\\)))?`,
  `\\d{1,2}(?:\\.\\d\\d)? ?(?:${MERIDIEM}|noon|midnight)`,
  /正午|\b(?:noon|midday|midnight)\b/,
);
const SHOP_HOURS = '(?:各店舗?の?)?(?:開店|閉店|営業開始|営業(?:時間)?終了)(?:時間|時刻|時)?';
export const ZONE = anyOf(
  /日本時間|(?:japan|tokyo|pacific|eastern|central european|central|uk)(?: standard| daylight)? time/,
  /(?:UTC|GMT)(?: ?[+-]\d{1,2}(?::?\d\d)?(?![\d:]))?|\+\d\d:\d\d/,
  /(?:JST|KST|HKT|SGT|IST|BST|CES?T|AE[SD]T|NZ[SD]T|[PMCE][SD]?T)\b/,
);

function kanjiToDigits(numeral: string): string {
  const [units = 0, tens = 0] = numeral
    .split('十')
    .map((digit) => (digit === '' ? 0 : '一二三四五六七八九'.indexOf(digit) + 1))
    .toReversed();
  return String(numeral.includes('十') ? (tens || 1) * 10 + units : units);
}

const SPELLINGS: Spelling[] = [
  [
    /(?<![a-z])R ?(\d{1,2})[./年](\d{1,2})[./月](\d{1,2})日?/gi,
    ([, year, month, day]) => `令和${year}年${month}月${day}日`,
  ],
  [/(20\d\d)(?:年 ?| )(\d{1,2})[/.](\d{1,2})(?![\d/.])/g, ([, year, month, day]) => `${year}/${month}/${day}`],
  [
    /[一二三四五六七八九十]{1,2}(?=月[一二三四五六七八九十]{1,3}日)|(?<=令和|[年月日]|午[前後])[一二三四五六七八九十]{1,3}(?=[年月日時])|(?<=時)[一二三四五六七八九十]{1,3}(?=分)/g,
    ([numeral]) => kanjiToDigits(numeral),
  ],
  // The last dot of "p.m." stays where it also ends the sentence.
  [
    /(?<![a-zA-Z])([apAP])\.[mM](?:\.(?! (?!Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec|Japan)[A-Z][a-z])|\b)/g,
    ([, half]) => `${half}m`,
  ],
  [/(?<=\d) : (?=\d\d)/g, () => ':'],
  [/(?<=\bat )(\d{1,2})\.(\d\d)\b/gi, ([, hour, minute]) => `${hour}:${minute}`],
  [/(?<=\bbetween .{4,40}) and /gi, () => ' to '],
  [/(?<=\d-\d\d)T(?=\d\d:)/g, () => ' '],
  // Ranges that leave out the unit of their start: "15-18 January", "10~18時", "5-7pm".
  [
    new RegExp(`(?<![\\d:/.]|${MONTH} )(${ORDINAL})(?= ?(?:[~-]|to|and) ?${ORDINAL} (${MONTH}))`, 'gi'),
    ([, day, month]) => `${day} ${month}`,
  ],
  [/(?<=[ )日])(\d{1,2})(?=[~-]\d{1,2} ?(時|[ap]m\b))/gi, ([, hour, unit]) => `${hour}${unit}`],
];

const sticky = (source: string): RegExp => new RegExp(source, 'iy');
const POINT_START = new RegExp(
  `(?<![\\d.,/:¥$]|[a-z]-)(?:\\b${ENGLISH_WEEKDAY}|${CALENDAR_DAY}|${NAMED_DAY}|${DAY_OF_MONTH}|(?! )${TIME})|(?<=\\D[.,/:])(?:${CALENDAR_DAY}|${NAMED_DAY}|${DAY_OF_MONTH}|(?! )${TIME})`,
  'gi',
);
// "本日1/6", "Sunday, January 10": the calendar day says it better.
const LEAD_IN = sticky(
  `(${NAMED_DAY}|${ENGLISH_WEEKDAY})(?:[ ,、(の]|the ){0,3}(?=${CALENDAR_DAY}|${DAY_OF_MONTH})`,
);
const DAY = sticky(`(${CALENDAR_DAY}|${NAMED_DAY}|${DAY_OF_MONTH})`);
const BARE_END_DAY = sticky(`(${ORDINAL})(?![\\d:/時a-z円個名点]|[.,]\\d| ${MERIDIEM})${YEAR_AFTER}`);
const DAY_WEEKDAY = sticky(`[ ,.]{0,2}(${WEEKDAY})${YEAR_AFTER}`);
const DAY_TIME = sticky(
  `(?:[\\s,、の()【】@・]|各日|両日|とも|は|\\b(?:at|from|by|around|about|after|before|approx\\.?)(?= )){0,6}(${TIME}|${SHOP_HOURS})`,
);
const LONE_TIME = sticky(`(${TIME}|${SHOP_HOURS})`);
const TIME_ZONE = sticky(`(?:頃|まで)?,? ?\\(?(${ZONE})\\)?`);
const TIME_TO_DAY = sticky(
  `,? (?:on )?(?=[a-z]|${ORDINAL} (?:of )?${MONTH})|,? on | ?\\((?=${CALENDAR_DAY}${WEEKDAY}?\\))`,
);
const RANGE_SIGN = sticky(
  `(?:頃|ごろ)?\\)?\\s?(?:[~→↓-]{1,2}|から~?|より|(?:to|until|till|through|thru)(?= ))[、,]?\\s?`,
);
const LIST_SIGN = sticky(' ?(?:[・、,&]|と|and) ?');

type Cursor = { text: string; at: number };

/** Moves the cursor past the pattern and gives its first group, or null where it does not match. */
function take(cursor: Cursor, pattern: RegExp): string | null {
  pattern.lastIndex = cursor.at;
  const match = pattern.exec(cursor.text);
  if (!match) return null;
  cursor.at = pattern.lastIndex;
  return match[1]?.trim() ?? '';
}

function takeDay(cursor: Cursor, mayBeBare: boolean): Pick<DatePoint, 'day' | 'weekday'> | null {
  const leadIn = take(cursor, LEAD_IN) ?? '';
  const day = take(cursor, DAY) ?? (mayBeBare ? take(cursor, BARE_END_DAY) : null);
  return day === null
    ? null
    : {
        day,
        weekday:
          take(cursor, DAY_WEEKDAY) ??
          (/曜|^(?:this |next )?(?:mon|tue|wed|thu|fri|sat|sun)/i.test(leadIn) ? leadIn : ''),
      };
}

function takePoint(cursor: Cursor, mayBeBare: boolean): DatePoint | null {
  const start = cursor.at;
  let date = takeDay(cursor, mayBeBare);
  const time = take(cursor, date ? DAY_TIME : LONE_TIME) ?? '';
  if (!date && !time) return null;
  let zone = take(cursor, TIME_ZONE) ?? '';
  if (!date) {
    // English may put the time first: "6pm JST on January 10".
    const ahead = { ...cursor };
    date = take(ahead, TIME_TO_DAY) === null ? null : takeDay(ahead, false);
    if (date) cursor.at = ahead.at;
    zone ||= take(cursor, TIME_ZONE) ?? '';
  }
  return { day: '', weekday: '', ...date, time, zone, start, end: cursor.at };
}

function takeNextPoint(cursor: Cursor, previous: DatePoint): DatePoint | null {
  const ahead = { ...cursor };
  const isRange = take(ahead, RANGE_SIGN) !== null;
  if (!isRange && (previous.time || take(ahead, LIST_SIGN) === null)) return null;
  const point = takePoint(ahead, !previous.time);
  if (!point || (!isRange && !point.day)) return null;
  cursor.at = ahead.at;
  return point;
}

/** Finds where a line speaks of dates and times. Reading them is left to `moments.ts`. */
export function withDateSpans(unmended: Line): DatedLine {
  const line = SPELLINGS.reduce(respellLine, unmended);
  const spans: DateSpan[] = [];
  POINT_START.lastIndex = 0;
  for (let match = POINT_START.exec(line.plain); match; match = POINT_START.exec(line.plain)) {
    const cursor = { text: line.plain, at: match.index };
    const points: DatePoint[] = [];
    for (let point = takePoint(cursor, false); point; point = takeNextPoint(cursor, point)) points.push(point);
    if (points.length === 0) continue;
    spans.push({ points, start: match.index, end: cursor.at });
    POINT_START.lastIndex = cursor.at;
  }
  return { ...line, spans };
}
