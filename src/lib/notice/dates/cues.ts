import { LETTERS } from '../lines';
import { type FoundWord, wordFinder } from '../patterns';
import { CUE_WORDS, type CueKind, type Edge, LABEL_ENDING, type Topic, VAGUE_DATE } from './vocabulary';

export type Cue = FoundWord<CueKind>;

/** What the words on one side of a date say about it. */
export type Phrase = {
  text: string;
  topic: Topic | null;
  edge: Edge | null;
  cues: Cue[];
  /** The words end as a label does ("応募期間：", "発表は"), so they speak of the date that follows. */
  isLabel: boolean;
};

const ENDING = new RegExp(`${LABEL_ENDING}|[^${LETTERS}]`, 'gi');
const STARTS_SUBJECT = new RegExp(`^(?:日|期間|方法)?(?:は|:|(?:発表)?[】 \\t]{0,2}${VAGUE_DATE})`);
const SUBJECT_REACH = 16;
const EDGES: CueKind[] = ['opens', 'ends', 'deadline'];
const DECOYS: CueKind[] = ['afterWin', 'condition', 'other'];

const isEdge = (kind: CueKind): kind is Edge => EDGES.includes(kind);
const isTopic = (kind: CueKind): kind is Topic => !isEdge(kind) && kind !== 'old' && kind !== 'new';
export const isDecoy = (kind: CueKind | null): boolean => kind !== null && DECOYS.includes(kind);
export const mentions = ({ cues }: Phrase, kind: CueKind): boolean => cues.some((cue) => cue.kind === kind);

export const findCues = wordFinder(CUE_WORDS);

const endsAsLabel = (text: string, from: number): boolean => text.slice(from).replace(ENDING, '') === '';

/** Whether a later word takes the topic over from an earlier one, as 購入 does in 当選者購入期間. */
function takesOver(text: string, earlier: Cue, later: Cue): boolean {
  const between = text.slice(earlier.end, later.start);
  if (/^[^()]*\([^()]*$/.test(between) && text.includes(')', later.end)) return false;
  if (later.kind === 'lottery') return earlier.kind !== 'apply' && earlier.kind !== 'result' && between.length > 1;
  if (earlier.kind === 'condition') return later.kind === 'apply' && !/[:】]/.test(between);
  if (earlier.kind !== 'result' || later.kind === 'result') return true;
  // "当選発表・購入期間" starts with the announcement, and "結果メール配信" is one.
  if (
    /^(?:日時?|確認)? ?(?:[・/&]|及び|および|and|兼) ?[ごお]?$/.test(between) ||
    /^(?:[送配]信|公開|掲載|available|released|delivered)/i.test(text.slice(later.start))
  )
    return false;
  return isDecoy(later.kind) || (later.kind === 'apply' && endsAsLabel(text, later.end));
}

/** Reads the words before a date. Those nearest to it count most. */
export function readLead(text: string): Phrase {
  const cues = findCues(text);
  let chosen: Cue | undefined;
  for (const cue of cues) if (isTopic(cue.kind) && (!chosen || takesOver(text, chosen, cue))) chosen = cue;
  const edges = cues.filter(
    ({ kind, start }) => isEdge(kind) && (start > (chosen?.start ?? -1) || /^[a-z]/i.test(text.slice(start))),
  );
  const last = cues.at(-1);
  const edge = edges.at(-1)?.kind;
  // In "新発売！締切" the deadline is no longer about the release.
  const deadline = edges.findLast(({ kind }) => kind === 'deadline');
  const isLeftBehind =
    chosen?.kind === 'other' &&
    deadline !== undefined &&
    deadline.start - chosen.end > 1 &&
    !/[a-z]/i.test(text.charAt(deadline.start));
  const topic = chosen && isTopic(chosen.kind) && !isLeftBehind ? chosen.kind : null;
  return {
    text,
    cues,
    topic: topic === 'lottery' && deadline ? 'apply' : topic,
    edge: edge && isEdge(edge) ? (edge === 'ends' && deadline ? 'deadline' : edge) : null,
    isLabel: last !== undefined && endsAsLabel(text, last.end),
  };
}

/** Reads the words after a date, up to the next subject: in "1/10まで、発表は後日" 発表 is not about the date. */
export function readTrail(text: string): Phrase {
  const all = findCues(text);
  const nextSubject = all.findIndex(
    ({ end, kind }) => kind !== 'winner' && STARTS_SUBJECT.test(text.slice(end, end + SUBJECT_REACH)),
  );
  const cues = nextSubject < 0 ? all : all.slice(0, nextSubject);
  const topics = cues.map(({ kind }) => kind).filter(isTopic);
  const edge = cues.map(({ kind }) => kind).find(isEdge) ?? null;
  const [first] = cues;
  // "1/10締切の商品を発送": a deadline right after the date settles it.
  const topic =
    first?.kind === 'deadline' ? null : (topics.find((kind) => kind !== 'lottery') ?? topics[0] ?? null);
  return { text, cues, topic, edge, isLabel: false };
}
