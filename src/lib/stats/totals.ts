import type { Entry, Status } from '../entries/entry';

export type PriceTotal = { count: number; yen: number; unpriced: number };

export function totalOf(entries: Entry[], status: Status): PriceTotal {
  const total = { count: 0, yen: 0, unpriced: 0 };
  for (const entry of entries) {
    if (entry.status !== status) continue;
    total.count += 1;
    if (entry.priceYen === null) total.unpriced += 1;
    else total.yen += entry.priceYen;
  }
  return total;
}
