import { router } from 'expo-router';

import {
  add,
  answerDialog,
  choose,
  confirm,
  edit,
  field,
  fireEvent,
  happen,
  inlinePicker,
  isEditorOpen,
  isIos,
  launch,
  pick,
  pressBack,
  restart,
  rowNames,
  screen,
  shows,
  storedEntries,
  storedRecords,
  tap,
  type,
  wait,
  waitForSheet,
  leaveApp,
} from './support/app';
import { phone } from './support/phone';
import { anEntry, inDays, japan, someEntries } from './support/sample-data';

describe('saving', () => {
  test('all nine fields are saved, cleaned as they are read', async () => {
    await launch();
    await tap('Add lottery');
    await type({
      'Product name': '　蒼天のオルカ <b>BOX</b>\u200b',
      Store: ' カードの森 ',
      'Application URL': '応募はこちら→Https://shop.example.jp/Draw?a=1。',
      Price: '４万９９８０円（税込）',
      Memo: '受付番号 A-1 👨‍👩‍👧\n\n店頭のみ\n',
    });
    expect(shows('¥49,980')).toBe(true);
    await tap('Category');
    await choose('Trading cards');
    await pick('Deadline', japan('2027-01-12T18:30'));
    await pick('Announcement', japan('2027-01-12T18:30'));
    await choose('Applied');
    await tap('Save');
    expect(storedEntries()).toMatchObject([
      {
        name: '蒼天のオルカ <b>BOX</b>',
        categoryId: 'trading-cards',
        storeName: 'カードの森',
        url: 'https://shop.example.jp/Draw?a=1',
        priceYen: 49_980,
        deadlineAt: japan('2027-01-12T18:30'),
        announceAt: japan('2027-01-12T18:30'),
        status: 'applied',
        resultAt: null,
        memo: '受付番号 A-1 👨‍👩‍👧\n\n店頭のみ',
      },
    ]);
  });

  test('one Save shows every error, keeps the text, and an error goes once it is mended', async () => {
    await launch();
    const typed = {
      'Product name': '𠮷'.repeat(81),
      Store: 'あ'.repeat(61),
      Price: '286.5',
      Memo: 'x'.repeat(1001),
    };
    await add(typed, { Deadline: inDays(3), Announcement: inDays(2) });
    for (const error of [
      /80 characters or fewer. This has 81/,
      /60 characters/,
      /whole yen/,
      /1,000 characters/,
      /must be after/,
    ]) {
      expect(shows(error)).toBe(true);
    }
    expect(field('Product name')).toHaveDisplayValue(typed['Product name']);
    expect(shows('1,001 / 1,000')).toBe(true);

    await type({ 'Product name': '𠮷'.repeat(80) });
    await pick('Deadline', inDays(1));
    expect([shows(/80 characters/), shows(/must be after/)]).toEqual([false, false]);
    expect(storedEntries()).toEqual([]);
  });

  test('inputs are left alone while typing, so that Japanese composition is not disturbed', async () => {
    await launch();
    await tap('Add lottery');
    const input = field('Product name');
    await type({ 'Product name': 'ぽけ' });
    await type({ 'Product name': 'ポケ　' });
    expect(field('Product name') === input).toBe(true);
    expect(input.props).toMatchObject({ defaultValue: '' });
    expect([input.props.value, input.props.maxLength]).toEqual([undefined, undefined]);
  });

  test('a double tap saves once', async () => {
    await launch();
    await tap('Add lottery');
    await type({ 'Product name': 'BOX' });
    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    fireEvent.press(save);
    await wait();
    await waitForSheet();
    expect(storedEntries()).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  test('correcting the status sets and clears the result time', async () => {
    await launch({ entries: [anEntry({ name: 'BOX' })] });
    await edit('BOX');
    await choose('Lost');
    await tap('Save');
    const [{ resultAt }] = storedEntries();
    expect(resultAt).toEqual(expect.any(String));
    await tap('Edit');
    await choose('Won');
    await tap('Save');
    expect(storedEntries()).toMatchObject([{ status: 'won', resultAt }]);
    await tap('Edit');
    await choose('Applied');
    await tap('Save');
    expect(storedEntries()).toMatchObject([{ status: 'applied', resultAt: null }]);
  });

  test.each([
    ['by its Create row', () => tap('Create “Vinyl”')],
    ['by Save alone', async () => {}],
  ])('a new category is made %s', async (_how, create) => {
    await launch();
    await tap('Add lottery');
    await tap('Category');
    await type({ 'Product name': 'LP', 'New category': ' Vinyl ' });
    await create();
    await tap('Save');
    await restart();
    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Vinyl/);
  });

  test('typing an existing category in another width uses that one', async () => {
    await launch();
    await tap('Add lottery');
    await tap('Category');
    await type({ 'Product name': 'Shoe', 'New category': 'ＳＮＥＡＫＥＲＳ' });
    await tap('Use “Sneakers”');
    await tap('Save');
    expect(storedEntries()).toMatchObject([{ categoryId: 'sneakers' }]);
  });
});

describe('dates', () => {
  test('a picker starts at 23:59, and Clear empties the field', async () => {
    await launch();
    await tap('Add lottery');
    await tap('Deadline');
    if (isIos) await tap('Done');
    else while (phone.dateDialogs.length) await answerDialog(phone.dateDialogs[0].value);
    expect(shows('Wed 6 Jan, 23:59')).toBe(true);
    await tap('Clear deadline');
    expect(field('Deadline')).toHaveTextContent('Not set');
  });

  test('cancelling a picker half way changes nothing', async () => {
    await launch({ entries: [anEntry({ name: 'BOX', deadlineAt: japan('2027-01-12T18:30') })] });
    await edit('BOX');
    await tap('Deadline');
    if (isIos) {
      await happen(() => inlinePicker().props.onValueChange({}, new Date(inDays(20))));
      await tap('Cancel');
    } else {
      await answerDialog(new Date(inDays(20)));
      expect(phone.dateDialogs[0].mode).toBe('time');
      await happen(() => phone.dateDialogs.shift().onDismiss());
    }
    expect(field('Deadline')).toHaveTextContent('Tue 12 Jan, 18:30');
  });
});

describe('no lost typing', () => {
  const sheet = () => screen.UNSAFE_getByType('BottomSheet' as never);

  test.each([
    ['Close', () => tap('Close')],
    ['Back', pressBack],
    ['a drag', () => happen(() => sheet().props.onClose())],
  ])('%s closes an untouched editor, and asks about a changed one', async (_way, close) => {
    await launch();
    await tap('Add lottery');
    await close();
    await waitForSheet();
    expect(isEditorOpen()).toBe(false);

    await tap('Add lottery');
    await type({ 'Product name': 'BOX' });
    await close();
    await confirm('Keep editing');
    expect(field('Product name')).toHaveDisplayValue('BOX');
    await wait(1000);
    await close();
    await confirm('Discard');
    expect([isEditorOpen(), storedRecords('draft:')]).toEqual([false, []]);
  });

  test('a draft survives a kill while the user is off copying a link, and takes no slot', async () => {
    await launch();
    await tap('Add lottery');
    await type({ 'Product name': 'BOX', Price: '５，４' });
    await leaveApp();
    await restart();
    expect(screen.getByRole('button', { name: '0 of 5 free entries used' })).toBeVisible();
    await tap('Continue');
    expect(field('Price')).toHaveDisplayValue('５，４');
    await type({ Price: '5400' });
    await tap('Save');
    expect([rowNames(), shows(/Unsaved draft/), storedRecords('draft:')]).toEqual([['BOX'], false, []]);
  });

  test('a stale draft does not undo a newer change, and goes with its entry', async () => {
    const draft = (id) => ({ id, isNew: false, changes: { memo: 'typed earlier' } });
    const entries = [anEntry({ id: 'a', name: 'BOX', status: 'applied', priceYen: 5 })];
    await launch({ entries, records: { 'draft:a': draft('a'), 'draft:deleted': draft('deleted') } });
    expect(screen.getAllByText(/unsaved draft/i)).toHaveLength(1);
    await tap('Continue');
    await tap('Save');
    expect(storedEntries()).toMatchObject([{ status: 'applied', priceYen: 5, memo: 'typed earlier' }]);
  });

  test('the Paywall costs no draft', async () => {
    await launch({
      entries: someEntries(5),
      records: { 'draft:n': { id: 'n', isNew: true, changes: { name: 'Sixth' } } },
    });
    await tap('Continue');
    await tap('Save');
    expect(screen).toHavePathname('/paywall');
    expect(storedEntries()).toHaveLength(5);
    await tap('Subscribe');
    await tap('Save');
    expect(rowNames()).toContain('Sixth');
  });

  test('an offered draft can be discarded', async () => {
    await launch({ records: { 'draft:n': { id: 'n', isNew: true, changes: { name: 'BOX' } } } });
    await tap('Discard');
    await confirm('Discard');
    expect([shows(/Unsaved draft/), storedRecords('draft:')]).toEqual([false, []]);
  });

  test('no link to the editor passes the free limit', async () => {
    await launch({ entries: someEntries(5) });
    await happen(() => router.push('/edit'));
    expect(screen).toHavePathname('/paywall');
  });
});
