import { LETTERS } from '../lines';
import type { NoticeKind } from '../notice-kind';
import { type Clause, clausesOf } from './clauses';
import { meaningInContext } from './context-meaning';
import { mentions, readLead } from './cues';
import { type Heading, headingAfter, headingOver, headingPhrase } from './headings';
import { CERTAINTY, type Meaning } from './sentence-meaning';
import type { DatedLine, DateSpan } from './spans';
import type { Topic } from './vocabulary';

export type Role = 'deadline' | 'announcement';

export type DateMention = {
  line: DatedLine;
  lineNumber: number;
  span: DateSpan;
  role: Role | null;
  certainty: number;
  /** A deadline is its range's end and an announcement its start, but "from A to B" as a change always means B. */
  usesEnd: boolean;
};

const TOPIC_REACH = 120;
const HELP_DESK_LINES = 3;

const UNTIL =
  /^ ?(?:頃|ごろ|中|(?:受信|受付|到着|送信)?分)?(?:まで|迄|いっぱい|一杯|必着|消印|中(?![止旬])|限り|のみ|終日|をもって|を以て)/;
const SINCE = /^ ?(?:頃|ごろ)?(?:~|-(?! ?[a-z])|から|より|以降|onwards?)/i;
const PERIOD_LABEL = new RegExp(`(?:期間|period)[^${LETTERS}]*$`, 'i');
const LIMIT_LABEL = /(?:期限|締切|終了).{0,4}$/;
const ENTERING = /応募|エントリー|抽選|entr|appl/i;
const CHANGED_TO = /^ ?(?:まで)?(?:に|へ|と)?(?:変更|延期|延長|前倒し|繰)/;
const NO_LONGER =
  /^ ?(?:まで)?(?:と(?:して|ご案内して|お知らせして|記載して)(?:い|おり)|(?:を|に)?予定(?:して(?:い|おり)(?:た|ました)|でした|だった)|でしたが|ではなく|→$)/;
// Ticket pages list the general sale, with a 受付期間 of its own, after the lottery.
const FIRST_COME_SECTION =
  /^[^ぁ-ゖ\d]{0,12}(?:先着|一般(?:発売|販売)|通常販売|first[- ]come|general sale)[^ぁ-ゖ\d]{0,12}$/i;
const FIRST_COME_LABEL =
  /(?:先着|一般(?:発売|販売)|通常販売|first[- ]come|general sale)[^ぁ-ゖ\d]{0,12}(?:受付|申込|期間|開始|締切|period|opens)[^ぁ-ゖ\d]{0,6}$/i;
const LOTTERY_SECTION = /抽選|先行|応募|エントリー|raffle|lottery|ballot|draw|entr[yi]/i;
const OFFICE_HOURS = /^.{0,2}受付(?:時間)?[ :】]{0,3}(?:平日 ?)?\d{1,2}[:時]/;
const HELP_DESK = /^.{0,36}(?:問い?合わ?せ|カスタマー|サポート|窓口|TEL|電話)/i;

function endsPeriod({ span, lead, trail }: Clause, { edge, label, topic }: Meaning): boolean {
  if (span.points.length > 1 || UNTIL.test(trail.text) || /~ ?$/.test(lead.text)) return true;
  if (SINCE.test(trail.text)) return false;
  if (edge !== null) return edge !== 'opens';
  // A period of one whole day. With a time it would be a start whose end was cut off.
  return topic === 'apply' && PERIOD_LABEL.test(label) && span.points[0]?.time === '';
}

function roleOf(clause: Clause, meaning: Meaning, { subject }: NoticeKind, isFirstCome: boolean): Role | null {
  const { lead, trail } = clause;
  if (mentions(lead, 'old') || NO_LONGER.test(trail.text)) return null;
  if (meaning.topic === 'result') return LIMIT_LABEL.test(lead.text) ? null : 'announcement';
  if (isFirstCome || (meaning.topic !== 'apply' && meaning.topic !== 'lottery')) return null;
  if (meaning.topic === 'lottery' && subject !== 'lottery') return null;
  // After the draw, a bare "期限" or "受付期間" is the time to pay or collect.
  if (subject === 'outcome' && !ENTERING.test(meaning.label + trail.text)) return null;
  return endsPeriod(clause, meaning) ? 'deadline' : null;
}

function weigh(
  { span, lead, trail }: Clause,
  meaning: Meaning,
  line: DatedLine,
  followsDate: boolean,
): { certainty: number; isChange: boolean } {
  const words = line.plain.slice(span.start, span.end);
  const isNewDate = CHANGED_TO.test(trail.text) || mentions(lead, 'new') || (followsDate && /→ ?$/.test(lead.text));
  const isRevised = isNewDate || (mentions(trail, 'new') && /延長|延期/.test(trail.text));
  // 抽選期間 may be the drawing itself, so it gives way to 応募期間.
  const certainty =
    meaning.topic === 'lottery' ? Math.min(meaning.certainty, CERTAINTY.implied) : meaning.certainty;
  return {
    certainty: isRevised ? CERTAINTY.revised : certainty,
    isChange: words.includes('→') || (isNewDate && !words.includes('~')),
  };
}

function givesOfficeHours(line: DatedLine, lines: DatedLine[], lineNumber: number): boolean {
  const nearby = lines.slice(Math.max(0, lineNumber - HELP_DESK_LINES), lineNumber + 1);
  return OFFICE_HOURS.test(line.plain) && nearby.some(({ plain }) => HELP_DESK.test(plain));
}

/** Without line breaks, the general sale's title stands right before its first label. */
function staysFirstCome(words: string, isFirstCome: boolean): boolean {
  const label = FIRST_COME_LABEL.exec(words)?.[0];
  return !LOTTERY_SECTION.test(label ?? words) && (isFirstCome || label !== undefined);
}

function lastTopic(text: string): Topic | null {
  const { topic, edge } = readLead(text.slice(-TOPIC_REACH));
  return topic ?? (edge === 'deadline' ? 'apply' : null);
}

/** Every date of a notice, in order, with what it is for. */
export function findMentions(lines: DatedLine[], kind: NoticeKind): DateMention[] {
  const found: DateMention[] = [];
  let heading: Heading | null = null;
  let recent: Topic | null = null;
  let isFirstCome = false;
  for (const [lineNumber, line] of lines.entries()) {
    if (givesOfficeHours(line, lines, lineNumber)) continue;
    heading = headingOver(line, lines[lineNumber - 1], heading);
    isFirstCome = !LOTTERY_SECTION.test(line.plain) && (isFirstCome || FIRST_COME_SECTION.test(line.plain));
    const isTableRow = heading !== null && heading.columns.length > 1;
    let previous: Meaning | null = null;
    let reached = 0;
    for (const clause of clausesOf(line)) {
      const { span } = clause;
      const before = line.plain.slice(reached, span.start);
      recent = lastTopic(before) ?? recent;
      if (line.mayRunOn) isFirstCome = staysFirstCome(before, isFirstCome);
      const meaning = meaningInContext(clause, {
        heading: heading ? headingPhrase(heading, line, span.start) : undefined,
        answersHeading: heading?.awaitsDate === true && !line.plain.startsWith('※'),
        previous: clause.startsSentence || isTableRow ? null : previous,
        recent,
      });
      const role = roleOf(clause, meaning, kind, isFirstCome);
      const { certainty, isChange } = weigh(clause, meaning, line, previous !== null);
      found.push({ line, lineNumber, span, role, certainty, usesEnd: role === 'deadline' || isChange });
      previous = meaning;
      reached = span.end;
    }
    recent = lastTopic(line.plain.slice(reached)) ?? recent;
    // A release or a show explains no date beyond its own, or beyond its paragraph.
    if (recent === 'other' && (line.spans.length > 0 || line.plain === '')) recent = null;
    heading = headingAfter(line, heading);
  }
  return found;
}
