import { toInstant } from '../time/instant';
import type { Entry, Status } from './entry';

export type Standing = Pick<Entry, 'status' | 'resultAt'>;

/** The moves that the quick buttons offer. The editor may correct to any status. */
export const NEXT_STATUSES: Record<Status, Status[]> = {
  interested: ['applied'],
  applied: ['won', 'lost'],
  won: [],
  lost: [],
};

export function isDecided(status: Status): boolean {
  return status === 'won' || status === 'lost';
}

export function standingAfter(status: Status, resultAt: string | null, nowMs: number): Standing {
  return { status, resultAt: isDecided(status) ? (resultAt ?? toInstant(nowMs)) : null };
}
