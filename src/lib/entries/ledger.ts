import type { Entry } from './entry';
import { isDecided } from './status';

/**
 * All entries, in two parts. Results pile up for years while few entries are active, so saving an active entry
 * never touches the results, and the results are kept in their display order rather than sorted again.
 */
export type Ledger = { active: Entry[]; decided: Entry[] };

const descending = (a: string, b: string): number => Number(a < b) - Number(a > b);

function newestResultFirst(a: Entry, b: Entry): number {
  return (
    descending(a.resultAt ?? '', b.resultAt ?? '') || descending(a.createdAt, b.createdAt) || descending(a.id, b.id)
  );
}

export function ledgerOf(entries: Entry[]): Ledger {
  return {
    active: entries.filter((entry) => !isDecided(entry.status)),
    decided: entries.filter((entry) => isDecided(entry.status)).sort(newestResultFirst),
  };
}

export function findEntry(ledger: Ledger, id: string): Entry | undefined {
  const hasId = (entry: Entry): boolean => entry.id === id;
  return ledger.active.find(hasId) ?? ledger.decided.find(hasId);
}

export function withoutEntry(ledger: Ledger, id: string): Ledger {
  for (const part of ['active', 'decided'] as const) {
    const index = ledger[part].findIndex((entry) => entry.id === id);
    if (index >= 0) return { ...ledger, [part]: ledger[part].toSpliced(index, 1) };
  }
  return ledger;
}

export function withEntry(ledger: Ledger, entry: Entry): Ledger {
  const { active, decided } = withoutEntry(ledger, entry.id);
  if (!isDecided(entry.status)) return { active: [...active, entry], decided };
  const older = decided.findIndex((other) => newestResultFirst(entry, other) < 0);
  return { active, decided: decided.toSpliced(older < 0 ? decided.length : older, 0, entry) };
}
