import { isSharedPlatform, knownStoreFor } from '../fields/known-stores';
import { matchKey } from '../fields/text';
import { DAY } from '../time/spans';
import { entriesOnHostOf } from './by-host';
import type { Entry } from './entry';

const MAX_SUGGESTIONS = 4;
const USE_HALF_LIFE = 90 * DAY;

export type UsedStore = { name: string; key: string };

const storeKeys = new Map<string, string>();

/** The match key of a saved store name. Thousands of entries share a few hundred names. */
export function storeKey(name: string): string {
  const key = storeKeys.get(name) ?? matchKey(name);
  storeKeys.set(name, key);
  return key;
}

/** Each store once, in its latest spelling. Every use counts, and a recent one counts more. */
export function rankStores(entries: Entry[], nowMs: number): UsedStore[] {
  const stores = new Map<string, UsedStore & { weight: number; usedAt: number }>();
  for (const { storeName: name, createdAt } of entries) {
    if (!name) continue;
    const key = storeKey(name);
    const usedAt = Date.parse(createdAt);
    const store = stores.get(key) ?? { name, key, weight: 0, usedAt };
    store.weight += 0.5 ** (Math.max(0, nowMs - usedAt) / USE_HALF_LIFE);
    if (usedAt > store.usedAt) Object.assign(store, { name, usedAt });
    stores.set(key, store);
  }
  return [...stores.values()].sort((a, b) => b.weight - a.weight);
}

export function suggestStores(typed: string, ranked: UsedStore[]): string[] {
  const wanted = matchKey(typed);
  return ranked
    .filter(({ name, key }) => name !== typed && key.includes(wanted))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
}

/** `certain` may fill an empty store; `earlier` are only offered. */
export type LinkStores = { certain: string | null; earlier: UsedStore[] };

export function storesForLink(url: string, entries: Entry[], nowMs: number): LinkStores {
  if (isSharedPlatform(url)) return { certain: null, earlier: [] };
  const named = entriesOnHostOf(url, entries).filter((entry) => entry.storeName);
  const earlier = rankStores(named, nowMs);
  // The user's own settled name for a host comes before ours.
  const agreed = named.length >= 2 && earlier.length === 1 ? earlier[0]?.name : undefined;
  return { certain: agreed ?? knownStoreFor(url), earlier };
}
