import {
  add,
  field,
  happen,
  launch,
  openRow,
  screen,
  shows,
  storedEntries,
  tap,
  type,
  wait,
  within,
} from './support/app';
import { phone } from './support/phone';
import { anEntry, inDays, japan, someEntries } from './support/sample-data';

const suggestions = () => {
  const list = screen.queryByTestId('store-suggestions');
  return list
    ? within(list)
        .getAllByRole('button')
        .map((button) => button.props.accessibilityLabel)
    : [];
};

async function openEditor(entries = []) {
  await launch({ premium: true, entries });
  await tap('Add lottery');
}

describe('store', () => {
  test('earlier stores are suggested, frequent and recent first, in any kana', async () => {
    await openEditor([
      ...someEntries(3, () => ({ storeName: 'ヨドバシ 梅田', createdAt: inDays(-700) })),
      anEntry({ storeName: 'ヨドバシ 新宿' }),
      ...someEntries(2, () => ({ storeName: 'ヨドバシ Akiba', status: 'lost' })),
      anEntry({ storeName: 'ゲオ' }),
    ]);
    for (const typed of ['ﾖﾄﾞﾊﾞｼ', 'よどばし']) {
      await type({ Store: typed });
      expect(suggestions()).toEqual(['ヨドバシ Akiba', 'ヨドバシ 新宿', 'ヨドバシ 梅田']);
    }
    await tap('ヨドバシ 新宿');
    expect(field('Store')).toHaveDisplayValue('ヨドバシ 新宿');
  });

  test('a known link fills an empty store, takes it back for a look-alike, and never overwrites', async () => {
    await openEditor();
    await type({ 'Application URL': 'https://p-bandai.jp' });
    expect(field('Store')).toHaveDisplayValue('プレミアムバンダイ');
    await type({ 'Application URL': 'https://p-bandai.jp.example.com/' });
    expect(field('Store')).toHaveDisplayValue('');
    await type({ Store: 'My shop', 'Application URL': 'https://eplus.jp/a' });
    expect(field('Store')).toHaveDisplayValue('My shop');
  });

  test('own entries fill the store only when two or more agree, and never on a shared platform', async () => {
    const at = (host, ...stores) =>
      stores.map((storeName, index) => anEntry({ storeName, url: `https://${host}/${index}` }));
    await openEditor([
      ...at('agreed.example', '森', '森'),
      ...at('one.example', '港'),
      ...at('mixed.example', '東', '東', '西'),
      ...at('livepocket.jp', '島', '島'),
    ]);
    await type({ 'Application URL': 'https://www.agreed.example/new' });
    expect(field('Store')).toHaveDisplayValue('森');
    for (const [host, offered] of [
      ['one.example', ['港']],
      ['mixed.example', ['東', '西']],
    ]) {
      await type({ 'Application URL': `https://${host}/new` });
      expect(field('Store')).toHaveDisplayValue('');
      expect(suggestions()).toEqual(offered);
    }
    await type({ 'Application URL': 'https://livepocket.jp/e/new' });
    expect(field('Store')).toHaveDisplayValue('');
  });

  test('Copy for another store keeps the name, category and price alone', async () => {
    const kept = { name: 'BOX', categoryId: 'trading-cards', priceYen: 5400 };
    await launch({
      entries: [
        anEntry({
          ...kept,
          storeName: '森',
          status: 'applied',
          url: 'https://a.example',
          memo: 'A-1',
          deadlineAt: inDays(1),
        }),
      ],
    });
    await openRow('BOX');
    await tap('Copy for another store');
    const { focus } = field('Store').parent.instance;
    focus.mockClear();
    await happen(() => screen.UNSAFE_getByType('BottomSheet' as never).props.onChange(0));
    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Store']);
    await type({ Store: '港' });
    await tap('Save');
    expect(storedEntries()[1]).toMatchObject({
      ...kept,
      storeName: '港',
      status: 'interested',
      url: null,
      memo: null,
      deadlineAt: null,
    });
  });

  test('the free limit applies to a copy', async () => {
    await launch({ entries: [anEntry({ name: 'BOX' }), ...someEntries(4)] });
    await openRow('BOX');
    await tap('Copy for another store');
    expect(screen).toHavePathname('/paywall');
  });
});

describe('link', () => {
  test('a missing scheme is refused, and mended in one tap', async () => {
    await launch();
    await add({ 'Product name': 'BOX', 'Application URL': 'shop.example.jp/draw' });
    expect(shows(/must start with http/)).toBe(true);
    await tap('Use https://shop.example.jp/draw');
    expect(shows(/must start with http/)).toBe(false);
    await tap('Save');
    expect(storedEntries()).toMatchObject([{ url: 'https://shop.example.jp/draw' }]);
  });

  test.each([
    ['link', { 'Product name': 'Other', 'Application URL': 'https://shop.example.jp/draw?lot=4&utm_source=line' }],
    ['name and store', { 'Product name': 'ｂｏｘ', Store: 'げお' }],
  ])('the same %s warns, can be shown, and does not block', async (what, typed) => {
    await openEditor([
      anEntry({ id: 'twin', name: 'BOX', storeName: 'ゲオ', url: 'https://shop.example.jp/draw?lot=4' }),
    ]);
    await type(typed);
    await wait();
    expect(shows(new RegExp(`has the same ${what}\\.`))).toBe(true);
    await tap('Show it');
    expect(screen).toHavePathname('/entry/twin');
    await tap('Back');
    await tap('Save');
    expect(storedEntries()).toHaveLength(2);
  });

  test('another lot on the same page, or the same product elsewhere, does not warn', async () => {
    await openEditor([anEntry({ name: 'BOX', storeName: 'ゲオ', url: 'https://shop.example.jp/draw?lot=4' })]);
    await type({ 'Product name': 'BOX', Store: '森', 'Application URL': 'https://shop.example.jp/draw?lot=5' });
    await wait();
    expect(shows(/has the same/)).toBe(false);
  });
});

describe('paste a notice', () => {
  const NOTICE =
    '商品名：蒼天のオルカ BOX\n店舗：カードの森\n価格：5,940円（税込）\n応募締切：1月12日(火)\n当選発表：1月15日(金)18:00\nhttps://cardnomori.example/101';

  async function paste(text) {
    phone.clipboard = text;
    await tap('Paste a notice');
  }

  test('three taps make an entry, and nothing is read or saved before its tap', async () => {
    await openEditor();
    expect(phone.clipboardReads).toBe(0);
    await paste(NOTICE);
    expect(shows(/From “1月12日\(火\)”, time not given/)).toBe(true);
    expect(screen.getAllByText(/Check it\./)).toHaveLength(6);
    expect(storedEntries()).toEqual([]);
    await tap('Save');
    expect(storedEntries()).toMatchObject([
      {
        name: '蒼天のオルカ BOX',
        storeName: 'カードの森',
        url: 'https://cardnomori.example/101',
        priceYen: 5940,
        deadlineAt: japan('2027-01-12T23:59'),
        announceAt: japan('2027-01-15T18:00'),
        memo: null,
      },
    ]);
  });

  test('only empty fields are filled, and one Undo takes back all pastes, but not the user’s own typing', async () => {
    await openEditor();
    await type({ 'Product name': 'Mine', Memo: 'note' });
    await paste(NOTICE);
    await paste(NOTICE);
    await tap('Keep the text as the memo');
    expect(field('Memo')).toHaveDisplayValue(`note\n\n${NOTICE}`);
    await type({ Price: '6000' });
    await tap('Undo');
    await tap('Save');
    expect(storedEntries()).toMatchObject([
      {
        name: 'Mine',
        storeName: null,
        url: null,
        priceYen: 6000,
        deadlineAt: null,
        announceAt: null,
        memo: 'note',
      },
    ]);
  });

  test('a clipboard that cannot be read gets a box to paste into', async () => {
    await openEditor();
    await paste('');
    await type({ 'Notice text': NOTICE });
    await tap('Read this notice');
    expect(field('Product name')).toHaveDisplayValue('蒼天のオルカ BOX');
  });

  test('too long a text is refused, and one too long for the memo is not offered as it', async () => {
    await openEditor();
    await paste(NOTICE.padEnd(20_001, 'あ'));
    expect(shows(/20,000 characters or fewer/)).toBe(true);
    expect(field('Product name')).toHaveDisplayValue('');
    await paste(`${NOTICE}\n${'あ'.repeat(1000)}`);
    expect([shows('Undo'), shows('Keep the text as the memo')]).toEqual([true, false]);
  });
});
