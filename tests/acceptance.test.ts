import {
  add,
  choose,
  deleteShownEntry,
  edit,
  goTo,
  hasBanner,
  isEditorOpen,
  kill,
  launch,
  openRow,
  restart,
  ringTimes,
  rowNames,
  rows,
  screen,
  shows,
  storedEntries,
  tap,
  type,
  within,
} from './support/app';
import { phone } from './support/phone';
import { anEntry, inDays, someEntries } from './support/sample-data';

test('check 1: the first entry appears in Active as interested, and the empty state goes', async () => {
  await launch();
  expect(shows('No lotteries yet')).toBe(true);
  await tap('Add lottery');
  await type({ 'Product name': 'Console X', Price: '49980' });
  await tap('Category');
  await choose('Game consoles');
  await tap('Save');

  const row = within(screen.getByTestId('entry-row'));
  for (const text of ['Console X', 'interested', 'Game consoles', '¥49,980'])
    expect(row.getByText(text)).toBeVisible();
  expect(shows('No lotteries yet')).toBe(false);
  await restart();
  expect(rowNames()).toEqual(['Console X']);
});

test('check 2: with five entries, a free user gets the Paywall and no editor', async () => {
  await launch({ entries: someEntries(5, (index) => ({ status: index < 2 ? 'lost' : 'applied' })) });
  await tap('Add lottery');
  expect(screen).toHavePathname('/paywall');
  expect(isEditorOpen()).toBe(false);
});

test('check 3: an announcement before the deadline shows the error and saves nothing', async () => {
  await launch();
  await add({ 'Product name': 'Console X' }, { Deadline: inDays(3), Announcement: inDays(2) });
  expect(shows('Announcement must be after the deadline.')).toBe(true);
  expect(storedEntries()).toEqual([]);
});

test('check 4: Won moves an entry from Active to Results, and sets resultAt', async () => {
  await launch({ entries: [anEntry({ name: 'Console X', status: 'applied' })] });
  await openRow('Console X');
  const tappedAt = new Date().toISOString();
  await tap('Won');
  await tap('Back');
  expect(rows()).toEqual([]);
  await goTo('Results');
  await choose('Won');
  expect(rowNames()).toEqual(['Console X']);
  expect(storedEntries()).toMatchObject([{ status: 'won', resultAt: tappedAt }]);
});

test('check 5: a premium user gets one reminder, 24 hours before the deadline', async () => {
  await launch({ premium: true });
  await add({ 'Product name': 'Console X' }, { Deadline: inDays(2) });
  expect(ringTimes()).toEqual([inDays(1)]);
});

test('check 6: deleting the entry cancels its reminder', async () => {
  await launch({ premium: true });
  await add({ 'Product name': 'Console X' }, { Deadline: inDays(2) });
  expect(ringTimes()).toHaveLength(1);
  await edit('Console X');
  await deleteShownEntry();
  expect(phone.notifications.requests.size).toBe(0);
  expect(screen).toHavePathname('/');
});

test('check 7: a free user gets no reminder, and sees a lock in Settings', async () => {
  await launch();
  await add({ 'Product name': 'Console X' }, { Deadline: inDays(1.25) });
  expect(phone.notifications.scheduleCalls).toBe(0);
  await goTo('Settings');
  await tap('Reminders are locked');
  expect(screen).toHavePathname('/paywall');
});

test('check 8: Stats shows 50.0% overall, 75.0% for sneakers and 0.0% for tickets', async () => {
  const sneakers = someEntries(4, (index) => ({ categoryId: 'sneakers', status: index < 3 ? 'won' : 'lost' }));
  await launch({
    premium: true,
    entries: [...someEntries(2, () => ({ categoryId: 'tickets', status: 'lost' })), ...sneakers],
  });
  await goTo('Stats');
  expect(shows('50.0%')).toBe(true);
  const [first, second] = screen.getAllByTestId('category-rate');
  expect(first).toHaveTextContent('Sneakers3/4 won75.0%');
  expect(second).toHaveTextContent('Tickets0/2 won0.0%');
});

test('check 9: Share opens the share sheet with a PNG that holds the name and the hashtag', async () => {
  await launch({ entries: [anEntry({ name: 'Console X', status: 'won' })], path: '/results' });
  await openRow('Console X');
  await tap('Make win card');
  await tap('Share');
  expect(phone.shared).toEqual([{ uri: 'file:///cache/win-card.png', mimeType: 'image/png' }]);
  const picture = JSON.parse(phone.files.get(phone.shared[0].uri));
  expect(picture).toMatchObject({ format: 'png', width: 1080, height: 1350, laidOutPixels: 1080 });
  expect(picture.words).toEqual(expect.arrayContaining(['Console X', '#当選報告']));
});

test('check 10: past the grace period, entries stay, adding is blocked, reminders go and ads return', async () => {
  await launch({ premium: inDays(1), entries: someEntries(8, () => ({ deadlineAt: inDays(20) })) });
  expect(ringTimes()).toHaveLength(8);
  await kill();
  jest.setSystemTime(Date.parse(inDays(4.01)));
  await launch();

  expect(rows()).toHaveLength(8);
  expect(phone.notifications.requests.size).toBe(0);
  expect(hasBanner()).toBe(true);
  await tap('Add lottery');
  expect(screen).toHavePathname('/paywall');
});

test('check 11: offline, adding, editing and deleting work, and the ad slot is hidden', async () => {
  phone.network = { isConnected: false, isInternetReachable: false };
  await launch();
  await add({ 'Product name': 'Console X' });
  await edit('Console X');
  await type({ 'Product name': 'Console Y' });
  await tap('Save');
  expect(storedEntries()).toMatchObject([{ name: 'Console Y' }]);
  await deleteShownEntry();
  expect(storedEntries()).toEqual([]);
  expect(shows('No lotteries yet')).toBe(true);
  expect(hasBanner()).toBe(false);
  expect(phone.adRequests).toEqual([]);
});
