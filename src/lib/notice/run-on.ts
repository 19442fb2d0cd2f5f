import { findCues } from './dates/cues';
import { type DatedLine, MONTH, withDateSpans } from './dates/spans';
import { VAGUE_DATE } from './dates/vocabulary';
import { type Line, splitLines, toLine } from './lines';
import { anyOf } from './patterns';

const REACH = 40;
// One or two may be a line's own, as in "価格 / Price".
const FEWEST_SLASHES = 3;

/** Where one line has plainly run into the next. Each match ends where the next line starts. */
const SEAM = new RegExp(
  anyOf(
    // "JSTWinners", "5 p.m.Pick-up", "12,500 yenLottery"
    /\d ?(?:[ap]\.?m\.?|yen|JPY)(?=[A-Z][a-z]|[A-Z]{4})|(?:\d ?[AP]M|\b(?:JST|[PMCE][SD]T|UTC|GMT|TB[AD]))(?=[A-Z][a-z]|[A-Z]{4})/,
    // "Feb 3Price", "1.13 WEDRELEASE"
    /[A-Z][a-z]{2,8} \d\d?(?=[A-Z][A-Za-z]{3})/,
    /\d (?:MON|TUE|WED|THU|FRI|SAT|SUN)(?![A-Z]{0,3}DAY)(?=[A-Z]{4})/,
    // A full stop with no space after it.
    /(?:\w\w|\))[.!](?=\t|[A-Z][a-z]+ [a-zA-Z])/,
    // "■入金期間", "5. 結果のご通知"
    /[^■◆●▼ ] ?(?=[■◆●▼][^■◆●▼ ]|(?<![\d/.])\d\. [ぁ-ヶ\u4e00-\u9fff])/,
  ),
  'g',
);
const VAGUE_VALUE = new RegExp(`(?:[ :】\\t]|発表|結果)${VAGUE_DATE}`, 'g');
const WORD_JOINT = /[a-z\d)](?=[A-Z][A-Za-z])|[a-z](?=\d)/g;
const STARTS_DATE = new RegExp(
  `^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(?:${MONTH} \\d|\\d\\d? ${MONTH}|\\d{4}[/-]\\d)`,
  'i',
);
const CHAT_SENDER = /^\[?(?:午[前後])?\d{1,2}:\d\d\]?([ \t][^\s\d]\S{0,29}[ \t])/;
const CHAT_TIME = /\[?(?:午[前後])?\d{1,2}:\d\d\]?/g;
const AMOUNT_OR_VAGUE = new RegExp(`(?:¥|JPY )[\\d,]+|(?<![\\d,])[\\d,]{1,12}(?: yen|円)|${VAGUE_DATE}`, 'g');
const DASH_AND_LABEL = /^ - [a-z]/i;
const BULLETED_LABEL = /- [a-z][a-z -]*:? $/i;

const endsOf = (text: string, pattern: RegExp): number[] =>
  Array.from(text.matchAll(pattern), (match) => match.index + match[0].length);

const asRunOn = (line: Line): Line => ({ ...line, mayRunOn: true });

function cutAt(line: Line, places: number[]): Line[] {
  if (places.length === 0) return [line];
  const starts = [0, ...places.map((at) => line.origins[at] ?? 0)].sort((first, second) => first - second);
  return starts
    .map((start, at) => line.pasted.slice(start, starts[at + 1]).trim())
    .filter(Boolean)
    .map(toLine)
    .map(asRunOn);
}

function cutAtSlashes(line: Line): Line[] {
  const parts = line.pasted.split(' / ');
  return parts.length > FEWEST_SLASHES ? splitLines(parts.join('\n')).map(asRunOn) : [line];
}

/** "BoxPayment deadline" and "DeadlineJan 10" are two lines, but "NovaStation" and "10Jan 2027" are not. */
function startsLine(plain: string, at: number): boolean {
  const words = plain.slice(at, at + REACH);
  if (STARTS_DATE.test(words)) return !/\d/.test(plain.charAt(at - 1));
  return findCues(words.replace(WORD_JOINT, '$& '))[0]?.start === 0;
}

function cutAtSeams(line: Line): Line[] {
  const { plain } = line;
  const gluedWords = endsOf(plain, WORD_JOINT).filter((at) => startsLine(plain, at));
  const sender = CHAT_SENDER.exec(plain)?.[1];
  const messages = Array.from(plain.matchAll(CHAT_TIME))
    .filter(({ 0: time, index }) => sender !== undefined && plain.startsWith(sender, index + time.length))
    .map(({ index }) => index);
  return cutAt(line, [...endsOf(plain, SEAM), ...gluedWords, ...messages]);
}

/** "Jan 8 - entries open Jan 10 - entries close" starts a line at each value. Otherwise a vague date ends one. */
function cutAtValues(unread: Line): Line[] {
  const line = withDateSpans(unread);
  const others = Array.from(line.plain.matchAll(AMOUNT_OR_VAGUE), ({ 0: words, index }) => ({
    start: index,
    end: index + words.length,
  }));
  const listed = [...line.spans, ...others].filter(({ end }) =>
    DASH_AND_LABEL.test(line.plain.slice(end, end + 4)),
  );
  const starts = listed.map(({ start }) => start).sort((first, second) => first - second);
  // In "- Deadline: Jan 10 - Results: Jan 12" the dashes are bullets.
  const isList = starts.length > 1 && !BULLETED_LABEL.test(line.plain.slice(0, starts[0]).slice(-REACH));
  return cutAt(line, isList ? starts : endsOf(line.plain, VAGUE_VALUE));
}

/** In "応募期間 当選発表 1/8~1/10 1/12" nothing shows any more which date stood under which heading. */
function isFlattenedTable({ plain, spans }: DatedLine): boolean {
  return spans.some(({ start, end }, at) => {
    const next = spans[at + 1];
    if (!next?.points[0]?.day || !/^[\s|]*$/.test(plain.slice(end, next.start))) return false;
    const kinds = findCues(plain.slice(Math.max(spans[at - 1]?.end ?? 0, start - REACH), start)).map(
      ({ kind }) => kind,
    );
    return kinds.includes('result') && kinds.some((kind) => kind !== 'result' && kind !== 'lottery');
  });
}

/** Finds each line's dates, after putting back the line breaks that copying has plainly taken out. */
export function restoreLines(lines: Line[]): DatedLine[] {
  return lines.flatMap((line) => {
    if (!line.mayRunOn) return [withDateSpans(line)];
    return cutAtSlashes(line)
      .flatMap(cutAtSeams)
      .flatMap(cutAtValues)
      .map(withDateSpans)
      .map((part) => (isFlattenedTable(part) ? { ...part, spans: [] } : part));
  });
}
