import { assert, constantFrom, integer, oneof, option, pre, property, record, string } from 'fast-check';

import { inHours, NOW } from '../../../tests/support/sample-data';
import { applyDraft } from './draft';
import { entrySchema } from './entry';
import { formOf } from './entry-form';

const padding = constantFrom('', ' ', '　', '\n', '\u200b');
const padded = (text) =>
  record({ before: padding, text, after: padding }).map((parts) => parts.before + parts.text + parts.after);
const anyText = padded(string({ unit: 'binary', maxLength: 40 }));
const date = option(integer({ min: 0, max: 999 }).map(inHours));

const typing = record({
  name: anyText,
  storeName: anyText,
  memo: anyText,
  url: oneof(
    padding,
    padded(string({ unit: 'grapheme', maxLength: 12 }).map((path) => `Https://shop.example.jp/${path}`)),
  ),
  priceYen: oneof(
    padding,
    padded(integer({ min: 0, max: 9_999_999 }).map((yen) => `￥${yen.toLocaleString('en')}（税込）`)),
  ),
  deadlineAt: date,
  announceAt: date,
  status: constantFrom('interested', 'applied', 'won', 'lost'),
});

test('whatever the editor saves can be stored, and reopens and saves unchanged', () => {
  const rule = property(typing, (changes) => {
    const saved = applyDraft({ id: 'a', isNew: true, changes }, undefined, NOW);
    pre(saved.ok);
    const stored = entrySchema.parse(JSON.parse(JSON.stringify(saved.value)));
    const again = applyDraft({ id: 'a', isNew: false, changes: formOf(stored) }, stored, NOW + 3_600_000);
    expect(again).toEqual({ ok: true, value: { ...saved.value, updatedAt: inHours(1) } });
  });
  assert(rule, { seed: 3, numRuns: 500 });
});

test.each([
  [{ name: ' \u200b　' }, 'Enter the product name.'],
  [{ name: '\u202a\u00ad\u202c' }, 'Enter the product name.'],
  [{ name: 'a', deadlineAt: '0027-01-12T14:59:00.000Z' }, 'Finish the date, with a four-digit year, or clear it.'],
])('%j is refused with its cause', (changes, message) => {
  expect(applyDraft({ id: 'a', isNew: true, changes }, undefined, NOW)).toEqual({ ok: false, message });
});
