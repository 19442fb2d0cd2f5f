/** One pattern source from rows of alternatives, so that a long vocabulary can be laid out as a table. */
export function anyOf(...rows: (RegExp | string)[]): string {
  return `(?:${rows.map((row) => (typeof row === 'string' ? row : row.source)).join('|')})`;
}

/** A case-blind pattern that finds any of the rows. */
export function wordsLike(...rows: (RegExp | string)[]): RegExp {
  return new RegExp(anyOf(...rows), 'i');
}

export type FoundWord<Kind> = { kind: Kind; start: number; end: number };

/**
 * Finds a table's words in a text, from left to right. Of two rows that match at one place the earlier wins, and a
 * row of no kind hides the words inside it. The sources must hold no capturing groups.
 */
export function wordFinder<Kind>(
  table: [kind: Kind | null, source: string][],
): (text: string) => FoundWord<Kind>[] {
  // Compiled on first use, since most launches of the app read no notice.
  let pattern: RegExp | undefined;
  return (text) => {
    pattern ??= new RegExp(table.map(([, source]) => `(${source})`).join('|'), 'gi');
    const found: FoundWord<Kind>[] = [];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const kind = table[match.slice(1).findIndex((group) => group !== undefined)]?.[0] ?? null;
      if (kind !== null) found.push({ kind, start: match.index, end: pattern.lastIndex });
    }
    return found;
  };
}
