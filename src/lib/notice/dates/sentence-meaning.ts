import type { Clause } from './clauses';
import { isDecoy, mentions, type Phrase } from './cues';
import { DRAWING_DAY, type Edge, NOTIFYING, REQUESTING, type Topic } from './vocabulary';

/** How plainly the notice says what a date is. Only the plainest dates of a role compete. */
export const CERTAINTY = { guessed: 0, implied: 1, stated: 2, labelled: 3, revised: 4 } as const;

/** `label` holds the words that gave the topic. */
export type Meaning = { topic: Topic | null; edge: Edge | null; certainty: number; label: string };

// "1/10まで 当選者にはDM" is two statements; "1/10までに当選者にDM" is one.
const ENDS_STATEMENT = /^(?:まで|迄)(?!に)/;
const RELEASED_THEN = /^ ?(?:に|より|から)?(?:新?発売|公演|入荷|時点|現在|以前|リリース)|^(?:開催|発送|お届け)/;
const THOSE_WHO_DID =
  /^(?:まで|の(?:間|期間)|に|以前|以降に)[^、]*(?:[たる]|済みの|お持ちの)(?:方|お客様|会員)(?:様)?(?:が|のみ|に限|限定|を対象|$)/;
const APPLIED_BY_THEN = /^までに?.{0,8}(?:応募|申し?込|エントリー)/;
const ENDS_IN_ENGLISH_WORD = /[a-z] $/i;
const NOTIFIES = new RegExp(NOTIFYING, 'i');
const REQUESTS = new RegExp(REQUESTING, 'i');

/** Whether the sentence says that someone is told, as against sent the goods or asked to act. */
export function notifies({ lead, trail }: Clause): boolean {
  const words = `${lead.text} ${trail.text}`;
  const shipsInstead = /発送|お届け|[商賞景]品を/.test(words) && !/連絡|通知|メール|DM/.test(trail.text);
  return NOTIFIES.test(words) && !REQUESTS.test(words) && !shipsInstead && !(isDecoy(lead.topic) && lead.isLabel);
}

function tellsWinners(clause: Clause): boolean {
  const { lead, trail } = clause;
  const namesWinners = mentions(lead, 'winner') || (trail.topic === 'winner' && !ENDS_STATEMENT.test(trail.text));
  return namesWinners && notifies(clause);
}

/** A label that settles the date. "抽選:", "当選者:" and a bare "by" leave it open. */
function isFullLabel({ isLabel, topic, edge, text }: Phrase): boolean {
  if (!isLabel || topic === 'lottery' || topic === 'winner') return false;
  return topic !== null || edge === 'deadline' || (edge !== null && !ENDS_IN_ENGLISH_WORD.test(text));
}

/** A word glued to the date outweighs even a label ("【当選発表】1/10締切分"), unless it starts the next line. */
function qualifiesDate({
  trail: {
    cues: [first],
    text,
  },
  mayRunOn,
}: Clause): boolean {
  return first?.start === 0 && (!mayRunOn || /^[分の]/.test(text.slice(first.end)));
}

function saysWhoMayEnter({ lead, trail }: Clause): boolean {
  // "会員登録のうえ、1/10までにご応募" only passes a condition on its way to the deadline.
  if (lead.topic === 'condition' && (/[:】]/.test(lead.text) || trail.topic !== 'apply')) return true;
  return (
    THOSE_WHO_DID.test(trail.text) &&
    !APPLIED_BY_THEN.test(trail.text) &&
    trail.topic !== 'winner' &&
    !isFullLabel(lead)
  );
}

/** In Japanese the verb after a date outweighs the words before it. These are the exceptions. */
function leadOutweighsTrail({ lead, trail }: Clause): boolean {
  if (trail.topic === null) return true;
  if (lead.topic !== null && lead.topic !== 'lottery' && ENDS_IN_ENGLISH_WORD.test(lead.text)) return true;
  if (trail.topic === 'lottery') return lead.topic !== null && !isDecoy(lead.topic);
  return (trail.topic === 'result' || trail.topic === 'winner') && ENDS_STATEMENT.test(trail.text);
}

function topicAndEdgeOfProse(clause: Clause): [Topic | null, Edge | null] {
  const { lead, trail } = clause;
  const edge = trail.edge ?? lead.edge;
  if (tellsWinners(clause)) return ['result', null];
  if (leadOutweighsTrail(clause)) {
    const passesDecoy = isDecoy(lead.topic) && !lead.isLabel && trail.edge === 'deadline';
    return [passesDecoy ? null : lead.topic, edge];
  }
  // "当選者は1/20までにお申し込み" is a step after the win.
  if (trail.topic === 'apply' && mentions(lead, 'winner')) return ['afterWin', edge];
  // "当選発表は、全員に1/15に配信": the verb only carries out the subject.
  if (lead.topic === 'result' && /[送配]信|公開|掲載/.test(trail.text)) return ['result', null];
  return [trail.topic, lead.topic === null ? edge : trail.edge];
}

/** What a date's own sentence says of it. */
export function sentenceMeaning(clause: Clause): Meaning {
  const { lead, trail } = clause;
  const stated = { edge: null, certainty: CERTAINTY.stated, label: lead.text };
  if (RELEASED_THEN.test(trail.text) && !(lead.topic === 'result' && lead.isLabel))
    return { ...stated, topic: 'other' };
  if (saysWhoMayEnter(clause)) return { ...stated, topic: 'condition' };
  if ((isFullLabel(lead) || (clause.mayRunOn && DRAWING_DAY.test(lead.text))) && !qualifiesDate(clause)) {
    const edge = lead.edge ?? (trail.topic ? null : trail.edge);
    return { topic: lead.topic, edge, certainty: CERTAINTY.labelled, label: lead.text };
  }
  const [topic, edge] = topicAndEdgeOfProse(clause);
  return { ...stated, topic, edge };
}
