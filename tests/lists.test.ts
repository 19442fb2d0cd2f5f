import { palette } from '../src/design-tokens';
import {
  add,
  choose,
  field,
  fireEvent,
  goTo,
  launch,
  openRow,
  rowNames,
  rows,
  screen,
  shows,
  tap,
  toggle,
  type,
  wait,
} from './support/app';
import { anEntry, inDays, inHours, japan, someEntries } from './support/sample-data';

test('Active sorts by the awaited date: just overdue, upcoming, long missed, undated', async () => {
  await launch({
    premium: true,
    entries: [
      anEntry({ name: 'undated first' }),
      anEntry({ name: 'applied, no announcement', status: 'applied', deadlineAt: inHours(1) }),
      anEntry({ name: 'missed', deadlineAt: inHours(-25) }),
      anEntry({ name: 'later', deadlineAt: inDays(5) }),
      anEntry({ name: 'announced soon', status: 'applied', deadlineAt: inDays(-9), announceAt: inDays(2) }),
      anEntry({ name: 'just overdue', deadlineAt: inHours(-2) }),
      anEntry({ name: 'result overdue', status: 'applied', announceAt: inDays(-3) }),
      anEntry({ name: 'won', status: 'won' }),
    ],
  });
  expect(rowNames()).toEqual([
    'result overdue',
    'just overdue',
    'announced soon',
    'later',
    'missed',
    'undated first',
    'applied',
  ]);
});

test('a row reads as one sentence, and marks a memo', async () => {
  const entry = { name: 'BOX', storeName: 'ゲオ', priceYen: 0, categoryId: 'trading-cards', memo: 'A-1' };
  await launch({ entries: [anEntry({ ...entry, deadlineAt: japan('2027-01-12T18:30') })] });
  expect(rows()).toEqual([
    'BOX, ゲオ, ¥0, interested, Trading cards, Closes Tue 12 Jan, 18:30, 6 days left, has a memo',
  ]);
});

test('the label turns red at 24 hours, goes from tomorrow to today at midnight, and then to overdue', async () => {
  jest.setSystemTime(Date.parse(japan('2027-01-06T00:29')));
  await launch({ entries: [anEntry({ deadlineAt: japan('2027-01-07T00:30') })] });
  expect(screen.getByText('tomorrow')).toHaveStyle({ color: palette.greenText });
  await wait(60_000);
  expect(screen.getByText('tomorrow')).toHaveStyle({ color: palette.red });

  jest.setSystemTime(Date.parse(japan('2027-01-06T23:58')));
  await wait(60_000);
  expect(shows('tomorrow')).toBe(true);
  await wait(60_000);
  expect(shows('today')).toBe(true);
  await wait(30 * 60_000);
  expect(screen.getByText('overdue')).toHaveStyle({ color: palette.red });
});

test('chips filter by status and category, and "Nothing matches" can be cleared', async () => {
  const entries = [
    anEntry({ name: 'shoe', categoryId: 'sneakers' }),
    anEntry({ name: 'applied shoe', categoryId: 'sneakers', status: 'applied' }),
    anEntry({ name: 'ticket', categoryId: 'tickets' }),
  ];
  await launch({ entries });
  await toggle('Sneakers');
  expect(rowNames()).toEqual(['shoe', 'applied shoe']);
  await toggle('Applied');
  expect(rowNames()).toEqual(['applied shoe']);
  await toggle('Tickets');
  expect([shows('Nothing matches'), shows('No lotteries yet')]).toEqual([true, false]);
  await tap('Clear filters');
  expect(rows()).toHaveLength(3);
});

test.each([
  ['ﾖﾄﾞﾊﾞｼ', ['by store']],
  ['よどばし', ['by store']],
  ['pokemon', ['Pokémon BOX']],
  ['ｂｏｘ　POKE', ['Pokémon BOX']],
  ['a-204', ['by memo']],
  ['eplus', ['by host']],
  ['secret-path', []],
])('search for %s', async (query, found) => {
  const entries = [
    anEntry({ name: 'Pokémon BOX' }),
    anEntry({ name: 'by store', storeName: 'ヨドバシカメラ' }),
    anEntry({ name: 'by memo', memo: '受付番号\nＡ-20417' }),
    anEntry({ name: 'by host', url: 'https://eplus.jp/secret-path' }),
  ];
  await launch({ entries });
  await type({ Search: query });
  await wait();
  expect(rowNames()).toEqual(found);
});

test('Results lists the newest first, with segments and search', async () => {
  const entries = [
    anEntry({ name: 'old win', status: 'won', resultAt: inDays(-9) }),
    anEntry({ name: 'new win', status: 'won', resultAt: inDays(-1) }),
    anEntry({ name: 'loss', status: 'lost', resultAt: inDays(-4) }),
  ];
  await launch({ entries, path: '/results' });
  expect(rowNames()).toEqual(['new win', 'loss', 'old win']);
  await choose('Lost');
  expect(rowNames()).toEqual(['loss']);
  await choose('All');
  await type({ Search: 'OLD' });
  await wait();
  expect(rowNames()).toEqual(['old win']);
});

test('Results starts with its own empty state', async () => {
  await launch();
  await goTo('Results');
  expect(shows('No results yet.')).toBe(true);
});

test('Active totals what applied entries would cost, and counts those with no price', async () => {
  const applied = [5400, 49_980, null].map((priceYen) => anEntry({ status: 'applied', priceYen }));
  await launch({ entries: [...applied, anEntry({ priceYen: 1 }), anEntry({ status: 'won', priceYen: 2 })] });
  expect(shows('¥55,380')).toBe(true);
  expect(shows(/If all 3 applications win\s1 without a price/)).toBe(true);
});

test('the header counts the free slots used', async () => {
  await launch({ entries: [anEntry({ status: 'lost' })] });
  await add({ 'Product name': 'BOX' });
  expect(screen.getByRole('button', { name: '2 of 5 free entries used' })).toBeVisible();
});

test('a row opens its detail', async () => {
  await launch({ entries: [anEntry({ id: 'a', name: 'BOX' })] });
  await openRow('BOX');
  expect(screen).toHavePathname('/entry/a');
});

test.each(['/entry/gone', '/edit?id=gone', '/win-card/gone', '/no/such/page'])(
  '%s gets a message and a way back',
  async (path) => {
    await launch({ path });
    expect(shows(/no longer exists|no such page/)).toBe(true);
    await tap('Go to the list');
    expect(screen).toHavePathname('/');
  },
);

test('a search that was prepared on focus finds an entry deep in a long list', async () => {
  const entries = [anEntry({ name: 'Needle', status: 'lost' }), ...someEntries(450, () => ({ status: 'lost' }))];
  await launch({ entries, path: '/results' });
  fireEvent(field('Search'), 'focus');
  await wait();
  await type({ Search: 'needle' });
  await wait();
  expect(rowNames()).toEqual(['Needle']);
});

test('direction marks and soft hyphens from a copied page hide no entry from search', async () => {
  await launch({ entries: [anEntry({ name: 'Sky\u00adline', storeName: '\u202aSole\u202c Yard' }), anEntry()] });
  await type({ Search: 'skyline soleyard' });
  await wait();
  expect(rows()).toHaveLength(1);
});
