import { confirm, goTo, kill, launch, rows, screen, shows, storedEntries, tap, toggle, type } from './support/app';
import { anEntry, someEntries } from './support/sample-data';

const names = () =>
  screen.getAllByRole('button', { name: /^Rename / }).map(({ props }) => props.accessibilityLabel.slice(7));

async function reopen() {
  await kill();
  await launch({ path: '/categories' });
}

async function rename(from, to) {
  await tap(`Rename ${from}`);
  await type({ 'Category name': to });
  await confirm('Rename');
}

test('renaming, reordering and deleting built-ins last over a restart', async () => {
  await launch({ path: '/categories' });
  await rename('Sneakers', ' SNEAKERS ');
  await tap('Move Figures up');
  await tap('Delete Trading cards');
  await confirm('Delete');
  await reopen();
  expect(names()).toEqual(['SNEAKERS', 'Game consoles', 'Figures', 'Tickets', 'Other']);
});

test.each([
  ['　', 'Enter a name.'],
  ['ｔｉｃｋｅｔｓ', 'There is already a category named “Tickets”.'],
  ['あ'.repeat(31), 'Use 30 characters or fewer. This has 31.'],
])('the name “%s” is refused with its cause', async (name, message) => {
  await launch({ path: '/categories' });
  await rename('Sneakers', name);
  expect(shows(message)).toBe(true);
});

test('Other cannot be deleted, even when renamed', async () => {
  await launch({ path: '/categories' });
  await rename('Other', 'その他');
  expect(screen.getByRole('button', { name: 'Delete その他' })).toBeDisabled();
});

test('deleting says how many entries move, moves them, and clears a filter on it', async () => {
  await launch({
    entries: [
      ...someEntries(2, (index) => ({ categoryId: 'sneakers', status: index ? 'won' : 'applied' })),
      anEntry({ categoryId: 'tickets' }),
    ],
  });
  await toggle('Sneakers');
  await goTo('Settings');
  await tap('Manage categories');
  await tap('Delete Sneakers');
  expect(shows('2 entries will move to “Other”.')).toBe(true);
  await confirm('Delete');
  expect(storedEntries().map(({ categoryId }) => categoryId)).toEqual(['other', 'other', 'tickets']);
  await tap('Back');
  expect(shows('Version 1.0.0')).toBe(true);
  await goTo('Active');
  expect(rows()).toHaveLength(2);
});
