import { anEntry, inDays, someEntries } from '../tests/support/sample-data';
import { expect, test } from './app';

test('check 1: the first entry appears in Active as interested, and is there after a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.text('No lotteries yet')).toBeVisible();
  await app.add({ 'Product name': 'Console X', Category: 'Game consoles', Price: '49980' });
  await expect(app.text('No lotteries yet')).toBeHidden();
  await page.reload();
  await expect(app.rows()).toHaveText([/Console X.*¥49,980.*interested.*Game consoles/]);
});

test('check 2: with five entries, a free user gets the Paywall and no editor', async ({ app }) => {
  await app.launch({ entries: someEntries(5) });
  await app.tap('Add lottery');
  await expect(app.button('Subscribe')).toBeVisible();
  await expect(app.field('Product name')).toHaveCount(0);
});

test('check 3: an announcement before the deadline shows the error, in view, and saves nothing', async ({
  app,
}) => {
  await app.launch();
  await app.openEditor();
  await app.type({ Deadline: '2027-01-12', Announcement: '2027-01-12 18:00', 'Product name': 'Console X' });
  await app.tap('Save');
  await expect(app.text('Announcement must be after the deadline.')).toBeInViewport();
  expect(await app.storedEntries()).toEqual([]);
});

test('check 4: Won moves an entry from Active to Results, and sets resultAt', async ({ app }) => {
  await app.launch({ entries: [anEntry({ name: 'Console X', status: 'applied' })] });
  await app.row('Console X').click();
  await app.tap('Won');
  await app.leaveBy('Back');
  await expect(app.text('No lotteries yet')).toBeVisible();
  await app.goTo('Results');
  await app.choose('Won');
  await expect(app.row('Console X')).toBeVisible();
  expect(await app.storedEntries()).toMatchObject([{ resultAt: expect.stringMatching(/^2027-01-06T03:0/) }]);
});

test('check 5: a premium user gets one reminder, 24 hours before the deadline', async ({ app, page }) => {
  await app.launch({ premium: true });
  await app.add({ 'Product name': 'Console X', Deadline: '2027-01-08 12:00' });
  await app.openUpcoming();
  await expect(page.getByRole('button').filter({ hasText: 'Deadline in' })).toHaveText([
    'Thu 7 Jan, 12:00Deadline in 1 day: Console X',
  ]);
});

test('check 6: deleting the entry cancels its reminder', async ({ app }) => {
  await app.launch({ premium: true, entries: [anEntry({ deadlineAt: inDays(2) })] });
  await app.openUpcoming();
  await app.tap('Thu 7 Jan, 12:00');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('Nothing scheduled')).toBeVisible();
});

test('check 7: a free user gets no reminder, and sees a lock in Settings', async ({ app, page }) => {
  await app.launch();
  await app.add({ 'Product name': 'Console X', Deadline: '2027-01-07' });
  await app.goTo('Settings');
  await expect(app.button('Reminders are locked')).toBeVisible();
  await page.goto('/upcoming');
  await expect(app.text('Nothing scheduled')).toBeVisible();
});

test('check 8: Stats shows 50.0% overall, 75.0% for sneakers and 0.0% for tickets', async ({ app, page }) => {
  const sneakers = someEntries(4, (index) => ({ categoryId: 'sneakers', status: index < 3 ? 'won' : 'lost' }));
  await app.launch({
    premium: true,
    entries: [...sneakers, ...someEntries(2, () => ({ categoryId: 'tickets', status: 'lost' }))],
  });
  await app.goTo('Stats');
  await expect(app.text('50.0%')).toBeVisible();
  await expect(page.getByTestId('category-rate')).toHaveText([/Sneakers.*75\.0%/, /Tickets.* won0\.0%/]);
});

test('check 9: Share hands a PNG of the card to the share sheet', async ({ app, page }) => {
  // Headless Chromium has no share sheet.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const { width, height } = await createImageBitmap(file);
      document.body.dataset.shared = `${file.type} ${width}x${height}`;
    };
  });
  await app.launch({ entries: [anEntry({ id: 'a', name: 'Console X', status: 'won' })], path: '/entry/a' });
  await app.tap('Make win card');
  await expect(page.getByTestId('card-preview')).toHaveText(/Console X.*#当選報告/);
  await app.tap('Share');
  await expect(page.locator('body')).toHaveAttribute('data-shared', 'image/png 1080x1350');
});

test('check 10: past the grace period, entries stay, adding is blocked, reminders go and ads return', async ({
  app,
  page,
}) => {
  await app.launch({
    premium: inDays(-3.1),
    entries: someEntries(8, (index) => ({ name: `No. ${index}`, deadlineAt: inDays(9) })),
  });
  await expect(app.banner()).toBeVisible();
  for (let index = 0; index < 8; index += 1) await app.row(`No. ${index}`).scrollIntoViewIfNeeded();
  await app.tap('Add lottery');
  await expect(app.button('Subscribe')).toBeVisible();
  await page.goto('/upcoming');
  await expect(app.text('Nothing scheduled')).toBeVisible();
});

test('check 11: offline, adding, editing and deleting work, and the ad slot is hidden', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await expect(app.banner()).toBeVisible();
  await context.setOffline(true);
  await app.add({ 'Product name': 'Console X' });
  await app.row('Console X').click();
  await app.tap('Edit');
  await app.type({ 'Product name': 'Console Y' });
  await app.save();
  await expect(page.getByRole('heading', { name: 'Console Y' })).toBeVisible();
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('No lotteries yet')).toBeVisible();
  await expect(app.banner()).toBeHidden();
});
