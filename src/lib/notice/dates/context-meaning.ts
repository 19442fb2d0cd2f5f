import { hasLetters, LETTERS } from '../lines';
import type { Clause } from './clauses';
import { isDecoy, mentions, type Phrase } from './cues';
import { CERTAINTY, type Meaning, notifies, sentenceMeaning } from './sentence-meaning';
import type { Topic } from './vocabulary';

export type Surroundings = {
  heading: Phrase | undefined;
  /** The heading is still waiting for its date. */
  answersHeading: boolean;
  /** The date before this one in the same sentence. */
  previous: Meaning | null;
  /** The last thing that the notice spoke of. */
  recent: Topic | null;
};

type Source = Omit<Meaning, 'certainty'>;

const BARE_PERIOD_LABEL = new RegExp(
  `^[^${LETTERS}]*(?:期間|期限|(?:実施|開催)期間|period|ends?|end date|due|until)[^${LETTERS}]*$`,
  'i',
);

const isRevision = ({ lead, trail }: Clause): boolean =>
  [lead, trail].some((phrase) => mentions(phrase, 'new') || mentions(phrase, 'old'));

/** Whether a heading speaks louder than the sentence, as over "1/13 応募者全員にメール" under 当選発表. */
function headingOutweighs(
  own: Meaning,
  { lead, trail }: Clause,
  { heading, answersHeading }: Surroundings,
): boolean {
  if (own.topic === 'lottery' && heading?.topic === 'result') return true;
  const isBareValue =
    answersHeading && heading?.isLabel === true && heading.topic !== 'lottery' && !hasLetters(lead.text);
  return (
    isBareValue &&
    own.certainty < CERTAINTY.labelled &&
    !isDecoy(own.topic) &&
    (trail.cues[0]?.start ?? Infinity) > 1
  );
}

function inherit(
  own: Meaning,
  source: Source,
  clause: Clause,
  { answersHeading, previous }: Surroundings,
): Meaning {
  const addsNoSubject = own.edge !== null || !hasLetters(clause.lead.text) || isRevision(clause);
  const prose = addsNoSubject ? CERTAINTY.stated : CERTAINTY.implied;
  return {
    topic: source.topic ?? (source.edge === 'deadline' ? 'apply' : 'lottery'),
    edge: own.edge ?? (source.edge === 'opens' && previous ? null : source.edge),
    certainty: answersHeading && !previous ? CERTAINTY.labelled : prose,
    label: source.label,
  };
}

/** With nothing to inherit, "1/10まで" in a lottery's notice is about the lottery, unless it has a label of another kind. */
function guess(own: Meaning, clause: Clause, recent: Topic | null): Meaning {
  const { text } = clause.lead;
  if (isRevision(clause)) return { ...own, topic: recent, edge: own.edge ?? 'ends' };
  if (BARE_PERIOD_LABEL.test(text)) return { ...own, topic: 'lottery' };
  const hasUnknownLabel = /[:】] ?$/.test(text) && hasLetters(text);
  const followsLottery = recent === null || recent === 'apply' || recent === 'lottery';
  return { ...own, topic: followsLottery && !hasUnknownLabel ? 'lottery' : null, certainty: CERTAINTY.guessed };
}

/** What a date is about. A topic that its sentence leaves out comes from the date before it, or from the heading. */
export function meaningInContext(clause: Clause, surroundings: Surroundings): Meaning {
  const { heading, answersHeading, previous, recent } = surroundings;
  const own = sentenceMeaning(clause);
  const standsApart = own.certainty === CERTAINTY.labelled || own.topic === 'result' || own.edge === 'deadline';
  if (heading?.topic === 'condition' && !standsApart) return { ...own, topic: 'condition' };
  if (own.topic !== null && !headingOutweighs(own, clause, surroundings)) return own;

  const source: Source | undefined = previous ?? (heading && { ...heading, label: heading.text });
  if (source?.topic === 'winner' && notifies(clause)) return { ...own, topic: 'result' };
  if (own.edge === 'deadline') {
    const isOfPayment =
      source?.topic === 'afterWin' && (previous !== null || answersHeading || !clause.lead.isLabel);
    return { ...own, topic: isOfPayment ? 'afterWin' : 'apply' };
  }
  if (!source || (source.topic === null && source.edge === null)) return guess(own, clause, recent);
  // "期間:" on the line after "発売日:" starts a subject of its own.
  const leavesDecoy = isDecoy(source.topic) && !answersHeading && BARE_PERIOD_LABEL.test(clause.lead.text);
  return leavesDecoy ? guess(own, clause, recent) : inherit(own, source, clause, surroundings);
}
