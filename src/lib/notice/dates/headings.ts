import { hasLetters, LETTERS } from '../lines';
import { type Phrase, readLead } from './cues';
import type { DatedLine } from './spans';

/** A label that stands above its dates. A table's header row has one for each column. */
export type Heading = {
  columns: Phrase[];
  bullet: string;
  /** Something stands beside or under it. */
  isAnswered: boolean;
  /** It stands alone on its line, and no date but a period's start has come under it yet. */
  awaitsDate: boolean;
};

const LONGEST_HEADING = 40;
const COLUMN_BREAK = /\t| ?\| ?/;
const BULLET = new RegExp(`^[^${LETTERS}\\d ※・(~-]`);
const SECTION_MARK = /^[■□◆◇●○◎▼▽★☆【[<〈《≪#━─=]/;
const SECTION_TITLE = /(?:方法|について|案内|流れ)[ :】\]>]*$/;
const STATEMENT = /[。!]|(?:ます|です)(?!か)/;
const POINTS_DOWN = /下記|以下|次の/;

const bulletOf = (text: string): string => BULLET.exec(text)?.[0] ?? '';

const waiting = (columns: Phrase[]): Heading => ({ columns, bullet: '', isAnswered: false, awaitsDate: true });
const isShortAndUndated = ({ plain, spans }: DatedLine): boolean =>
  spans.length === 0 && plain.length <= LONGEST_HEADING;

function tableHeaderOf({ plain, spans }: DatedLine): Heading | null {
  const cells = plain.split(COLUMN_BREAK);
  if (spans.length > 0 || cells.length < 2 || cells.some((cell) => cell.length > LONGEST_HEADING)) return null;
  const columns = cells.map(readLead);
  return columns.filter(({ isLabel }) => isLabel).length > 1 ? waiting(columns) : null;
}

/** The heading that a line is, or that its label starts. */
function headingOf(line: DatedLine): Heading | null {
  const { plain, spans } = line;
  const title = isShortAndUndated(line) && !/[。!]|:./.test(plain) ? [plain] : [];
  const label = /^[^:】]{1,30}[:】]/.exec(plain.slice(0, spans[0]?.start)) ?? [];
  const phrase = [...title, ...label]
    .map(readLead)
    .find(({ isLabel, topic, text }) => isLabel || (topic !== null && SECTION_TITLE.test(text)));
  if (!phrase || (phrase.topic === null && spans.length > 0)) return null;
  const isAnswered = !plain.endsWith(phrase.text);
  return { columns: [phrase], bullet: bulletOf(plain), isAnswered, awaitsDate: !isAnswered };
}

/** A step told in a few words ("STEP2 結果をメールで確認") heads only a date that stands alone right under it. */
function stepOver({ plain, spans: [span] }: DatedLine, above: DatedLine | undefined): Heading | null {
  if (!span || hasLetters(plain.slice(0, span.start)) || !above || !isShortAndUndated(above)) return null;
  if (STATEMENT.test(above.plain) && !POINTS_DOWN.test(above.plain)) return null;
  const phrase = readLead(above.plain);
  return phrase.topic === null || phrase.topic === 'lottery' ? null : waiting([phrase]);
}

function startsSection({ plain, spans }: DatedLine, { bullet, isAnswered }: Heading): boolean {
  if (bullet === '') return isAnswered && SECTION_MARK.test(plain);
  const isSibling = bulletOf(plain) === bullet && spans[0]?.start !== bullet.length;
  return isSibling && (isAnswered || SECTION_MARK.test(plain));
}

/** The heading that still holds at a line: a new section, or a gap after its value, ends it. */
export function headingOver(
  line: DatedLine,
  above: DatedLine | undefined,
  heading: Heading | null,
): Heading | null {
  const step = heading?.awaitsDate && heading.columns[0]?.topic !== 'lottery' ? null : stepOver(line, above);
  if (step || !heading) return step;
  const hasEnded = line.plain === '' ? heading.isAnswered : startsSection(line, heading);
  return hasEnded ? null : heading;
}

/** "終了" under "応募期間" is a part of that heading. "締切" is one only under a payment or pick-up that has no end yet. */
function nestedIn(outer: Heading, inner: Heading): Heading {
  const [phrase] = inner.columns;
  const topic = outer.columns[0]?.topic ?? null;
  const isPart =
    phrase?.topic === null && (phrase.edge !== 'deadline' || (outer.awaitsDate && topic === 'afterWin'));
  return isPart ? { ...inner, bullet: outer.bullet, columns: [{ ...phrase, topic }] } : inner;
}

/** The heading for the lines after this one. */
export function headingAfter(line: DatedLine, heading: Heading | null): Heading | null {
  if (line.plain === '') return heading;
  const own = tableHeaderOf(line) ?? headingOf(line);
  if (!heading) return own;
  if (own) return nestedIn(heading, own);
  const edge = readLead(line.plain.slice(0, LONGEST_HEADING)).edge ?? heading.columns[0]?.edge;
  return {
    ...heading,
    isAnswered: true,
    awaitsDate: heading.awaitsDate && (line.spans.length === 0 || edge === 'opens'),
  };
}

/** The heading's words for a date at some place in a line. */
export function headingPhrase({ columns }: Heading, line: DatedLine, at: number): Phrase | undefined {
  return columns[columns.length === 1 ? 0 : line.plain.slice(0, at).split(COLUMN_BREAK).length - 1];
}
