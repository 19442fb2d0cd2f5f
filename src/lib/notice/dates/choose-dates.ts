import type { NoticeKind } from '../notice-kind';
import { type Moment, readMoments } from './moments';
import { findMentions, type Role } from './roles';
import { CERTAINTY } from './sentence-meaning';
import type { DatedLine } from './spans';

export type ChosenDates = { deadline: Moment | null; announcement: Moment | null };

const NO_DATES: ChosenDates = { deadline: null, announcement: null };
// More dates than this make a calendar, not a notice.
const MOST_DATES = 300;

/** The plainest moments of a role, each once. A day with no time takes the time that the notice gives it elsewhere. */
function contenders(moments: Moment[], role: Role, hasRounds: boolean): Moment[] {
  const all = moments.filter((moment) => moment.role === role);
  const highest = Math.max(...all.map(({ certainty }) => certainty));
  // One round may be told in prose and the next with labels.
  const needed = hasRounds && highest === CERTAINTY.labelled ? CERTAINTY.stated : highest;
  const timed = all
    .filter(({ certainty }) => certainty >= needed)
    .map((moment) =>
      moment.timeGiven ? moment : (all.find(({ day, timeGiven }) => timeGiven && day === moment.day) ?? moment),
    );
  return timed.filter(
    (moment, position) => timed.findIndex(({ instant }) => instant === moment.instant) === position,
  );
}

/** Of several deadlines, the only one still open, or the next round to close. */
function chooseDeadline(deadlines: Moment[], hasRounds: boolean, nowMs: number): Moment | null {
  const inOrder = [...deadlines].sort((first, second) => first.instant - second.instant);
  const open = inOrder.filter(({ instant }) => instant >= nowMs);
  if (hasRounds) return open[0] ?? inOrder.at(-1) ?? null;
  const choices = open.length > 0 ? open : inOrder;
  return choices.length === 1 ? (choices[0] ?? null) : null;
}

/** The announcements of the chosen deadline's own round. */
function ofSameRound(announcements: Moment[], deadline: Moment, deadlines: Moment[], moments: Moment[]): Moment[] {
  const round = deadlines.indexOf(deadline);
  if (announcements.length === deadlines.length) return announcements.slice(round, round + 1);
  const next = deadlines[round + 1];
  const section = moments.slice(moments.indexOf(deadline), next && moments.indexOf(next));
  return announcements.filter((moment) => section.includes(moment));
}

/** Decides which date is the deadline and which the announcement. Where dates compete, it takes none. */
export function chooseDates(lines: DatedLine[], kind: NoticeKind, nowMs: number): ChosenDates {
  if (lines.flatMap(({ spans }) => spans).flatMap(({ points }) => points).length > MOST_DATES) return NO_DATES;
  const text = lines.map(({ plain }) => plain).join('\n');
  const moments = readMoments(findMentions(lines, kind), text, kind, nowMs);
  const deadlines = contenders(moments, 'deadline', kind.hasRounds);
  const deadline = chooseDeadline(deadlines, kind.hasRounds, nowMs);

  const announcements = contenders(moments, 'announcement', kind.hasRounds);
  const ofRound =
    deadline && deadlines.length > 1 ? ofSameRound(announcements, deadline, deadlines, moments) : announcements;
  const [announcement = null, ...rivals] = ofRound.filter(
    ({ instant }) => !deadline || instant >= deadline.instant,
  );
  return { deadline, announcement: rivals.length === 0 ? announcement : null };
}
