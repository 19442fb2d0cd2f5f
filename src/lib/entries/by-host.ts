import { linkHost } from '../fields/link';
import { oncePerEntry, type Entry } from './entry';

const siteOf = (url: string | null): string | undefined => (url ? linkHost(url)?.replace(/^www\./, '') : undefined);
const entrySite = oncePerEntry((entry) => siteOf(entry.url));

export function entriesOnHostOf(url: string, entries: Entry[]): Entry[] {
  const site = siteOf(url);
  if (!site) return [];
  // The text test spares parsing thousands of links to other hosts.
  return entries.filter((entry) => entry.url?.toLowerCase().includes(site) && entrySite(entry) === site);
}
