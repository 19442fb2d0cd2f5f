import { choose, kill, launch, screen, shows, tap } from './support/app';
import { phone } from './support/phone';
import { anEntry, japan } from './support/sample-data';

describe('Stats', () => {
  const entries = [
    anEntry({ status: 'won', priceYen: 49_980 }),
    anEntry({ status: 'won', priceYen: 0 }),
    anEntry({ status: 'won' }),
    anEntry({ status: 'won' }),
    anEntry({ status: 'lost', priceYen: 999 }),
    anEntry({ status: 'lost' }),
    anEntry({ status: 'applied' }),
    anEntry(),
  ];

  test('shows the counts and the value won, and how many wins have no price', async () => {
    await launch({ premium: true, entries, path: '/stats' });
    for (const text of ['66.7%', '4 won · 2 lost · 1 pending', '¥49,980', '2 items without price.'])
      expect(shows(text)).toBe(true);
  });

  test('with nothing decided, shows a dash and what to do', async () => {
    await launch({ premium: true, entries: [anEntry({ status: 'applied' })], path: '/stats' });
    expect([shows('—'), shows('Record results to see your rate.')]).toEqual([true, true]);
  });

  test('a free user’s real figures are nowhere in the screen, hidden or not', async () => {
    await launch({ entries, path: '/stats' });
    expect(screen.queryByText(/66\.7|49,980|4 won/, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByTestId('stats-preview', { includeHiddenElements: true })).toBeTruthy();
    await tap('Unlock with Premium');
    await tap('Subscribe');
    expect(shows('66.7%')).toBe(true);
  });
});

describe('the win card', () => {
  const won = { id: 'a', name: 'BOX <&">', storeName: '森', priceYen: 5400, categoryId: 'figures', status: 'won' };
  const show = (values = {}) =>
    launch({
      entries: [
        anEntry({
          ...won,
          resultAt: japan('2027-01-05T00:30'),
          memo: 'secret',
          url: 'https://a.example',
          ...values,
        }),
      ],
      path: '/win-card/a',
    });

  test('Save puts the spec’s fields, and no memo or link, in the photos', async () => {
    await show();
    await tap('Save');
    expect(JSON.parse(phone.photos[0]).words).toEqual([
      'I won!',
      'Figures',
      'BOX <&">',
      '森',
      '¥5,400',
      '#当選報告',
      'Tue 5 Jan 2027',
    ]);
  });

  test('a refusal of photo access is explained, and Share still works, twice', async () => {
    phone.allowsPhotos = false;
    await show();
    await tap('Save');
    expect([shows('Allow photo access in Settings to save'), phone.photos]).toEqual([true, []]);
    await tap('Share');
    await tap('Share');
    expect(phone.shared).toHaveLength(2);
  });

  test('a failed capture is reported', async () => {
    phone.captureFails = true;
    await show();
    await tap('Share');
    expect([shows(/could not be shared/), phone.shared]).toEqual([true, []]);
  });

  test('the colour is remembered, and the hashtag can be copied', async () => {
    await show();
    await choose('Gold');
    await tap('Copy #当選報告');
    expect(phone.clipboard).toBe('#当選報告');
    await kill();
    await launch({ path: '/win-card/a' });
    expect(screen.getByRole('radio', { name: 'Gold' })).toBeChecked();
  });

  test('an entry that is not won has none', async () => {
    await show({ status: 'lost' });
    expect(shows('No win card yet')).toBe(true);
  });
});
