import { LETTERS, type Line, pastedWords } from './lines';

const DECORATION = `(?:\\d[.)] ?)?[^${LETTERS}\\d「『"“]{0,6}`;
const ANY_LABEL = new RegExp(`^[^:]{1,14}:(?!\\d\\d)|^[■□◆◇●▼▽★☆※━─=]|^[【[<〈《][^】\\]>〉》]{1,10}[】\\]>〉》]$`);
const LIST_BULLET = /^(?:[・•*-]|[①-⑳]|\(?\d[.)](?!\d)) ?/;

/** The pattern of a line that starts with one of the labels, however it is bracketed or bulleted. */
export function labelPattern(labels: string): RegExp {
  return new RegExp(
    `^${DECORATION}${labels}(?: ?\\([^()]{1,12}\\))?(?: ?[:】\\]>〉》≫|/=→▷▸‥…]+[ :\\t]{0,3}|\\t|[^${LETTERS}\\d]{0,4}$|(?<![a-z]) |(?=[「『]))`,
    'i',
  );
}

/** The items under a label that stands alone: the next line, or each line of a bulleted list. */
function valuesBelow(lines: Line[], labelAt: number): string[] {
  const below = lines.slice(labelAt + 1, labelAt + 5);
  const [first, second] = below[0]?.plain === '' ? below.slice(1) : below;
  if (!first || ANY_LABEL.test(first.plain)) return [];
  const items =
    second &&
    LIST_BULLET.test(first.plain) &&
    LIST_BULLET.test(second.plain) &&
    !ANY_LABEL.test(second.plain) &&
    !/円|¥/.test(second.plain.slice(0, 12))
      ? [first, second]
      : [first];
  return items.map((line) => pastedWords(line, LIST_BULLET.exec(line.plain)?.[0].length ?? 0, line.plain.length));
}

/** The pasted words given for a label, beside it or under it, wherever the label occurs. */
export function labelledValues(lines: Line[], label: RegExp): string[] {
  return lines.flatMap((line, at) => {
    const match = label.exec(line.plain);
    if (!match) return [];
    const beside = pastedWords(line, match[0].length, line.plain.length);
    return beside ? [beside] : valuesBelow(lines, at);
  });
}

/** The value that all of them agree on. */
export function soleValue<T>(values: T[]): T | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
