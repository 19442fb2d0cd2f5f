import { hasLetters } from '../lines';
import { findCues, type Phrase, readLead, readTrail } from './cues';
import type { DatedLine, DateSpan } from './spans';
import { DRAWING_DAY } from './vocabulary';

/** A date with the words of its sentence that speak of it. */
export type Clause = { span: DateSpan; lead: Phrase; trail: Phrase; startsSentence: boolean; mayRunOn: boolean };

const REACH = 100;
const SENTENCE_BREAK = /[。!?※;]+|(?<!approx|\bno|\bvol|\best)\.(?= [A-Z]|$)/g;
const CLAUSE_BREAK = /[、,/|→■◆●▼【\t]|\((?![^()]*\))|\ud83c|\ud83d|[\u2300-\u27bf]| (?:and|with|but) /;
const POSTPOSITION = /^ ?(?:頃|ごろ|予定)?(?:までに?|迄に?|から|より|以降|~|onwards?)?/;
const PREDICATE = /^(?:頃|ごろ|まで)?(?:に|と|を|で|の)/;
const CLOSING_BRACKET = /^ ?[)】\]」』>》≫]/;

/** Where the label at the end of some words starts: at 当選 in "締切 当選発表は". */
function labelStart(words: string): number {
  const cues = findCues(words);
  let start = cues.at(-1)?.start ?? words.length;
  for (const cue of cues.slice(0, -1).toReversed()) {
    // A space parts two Japanese labels, but not the words of an English one.
    const joiner = /[a-z]/i.test(words.charAt(start)) ? /^[ a-z]{0,12}$/i : /^[のごお・]{0,2}$/;
    if (!joiner.test(words.slice(cue.end, start))) break;
    start = cue.start;
  }
  return start;
}

/** How much of the words between two dates of one sentence belongs to the first date. */
function trailLength(between: string, lead: Phrase, labelsFollowDates: boolean): number {
  const postposition = POSTPOSITION.exec(between)?.[0].length ?? 0;
  // English names its subject before the date.
  const isEnglish = /[a-z]:? $/i.test(lead.text) && /^[ -~]*$/.test(between) && /[a-z]/i.test(between);
  if (isEnglish && lead.topic !== null) return postposition;

  const hasOwnLabel = lead.isLabel && (lead.topic !== 'lottery' || DRAWING_DAY.test(lead.text));
  const clauseBreak = between.search(CLAUSE_BREAK);
  const nextLabel = readLead(between).isLabel ? labelStart(between) : between.length;
  const labelsNextDate =
    /[:は】を] ?$/.test(between) || hasOwnLabel || (!labelsFollowDates && nextLabel > 0 && clauseBreak < 0);
  if (labelsNextDate && nextLabel < (clauseBreak < 0 ? between.length : clauseBreak)) return nextLabel;
  if (clauseBreak >= 0) return clauseBreak;

  const isTrailingLabel = !hasOwnLabel && (labelsFollowDates || /^[^ ]/.test(between.slice(postposition)));
  return isTrailingLabel || PREDICATE.test(between) ? between.length : postposition;
}

/** Shares out the words of a line among its dates. */
export function clausesOf({ plain, spans, mayRunOn }: DatedLine): Clause[] {
  const ending = plain.slice(spans.at(-1)?.end).slice(0, REACH).split(SENTENCE_BREAK)[0] ?? '';
  const labelsFollowDates = readTrail(ending).cues.length > 0;
  let leadStart = 0;
  return spans.map((span, position) => {
    const sentences = plain.slice(Math.max(leadStart, span.start - REACH), span.start).split(SENTENCE_BREAK);
    const own = sentences.at(-1) ?? '';
    const lead = readLead(own);
    const next = spans[position + 1];
    const [following = '', ...laterSentences] = plain
      .slice(span.end, Math.min(next?.start ?? Infinity, span.end + REACH))
      .split(SENTENCE_BREAK);
    const sharesSentence = next !== undefined && laterSentences.length === 0;
    const trail = sharesSentence ? following.slice(0, trailLength(following, lead, labelsFollowDates)) : following;
    leadStart = span.end + trail.length;
    const startsSentence = position === 0 || (sentences.length > 1 && hasLetters(own));
    return { span, lead, trail: readTrail(trail.replace(CLOSING_BRACKET, '')), startsSentence, mayRunOn };
  });
}
