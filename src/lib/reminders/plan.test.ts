import { array, assert, constantFrom, integer, property, record, subarray } from 'fast-check';
import { DateTime, Settings } from 'luxon';

import { anEntry, inDays, japan, NOW, someEntries } from '../../../tests/support/sample-data';
import { planReminders } from './plan';

const settings = (values = {}) => ({
  enabled: true,
  deadlineLeads: [60, 180, 1440, 4320],
  announceTime: '09:00',
  ...values,
});
const fireTimes = (entry, values, nowMs = NOW) =>
  planReminders([anEntry(entry)], settings(values), nowMs).map(({ fireAt }) => fireAt);

afterEach(() => void (Settings.defaultZone = 'system'));

test('deadline reminders have the spec’s text, the clock time, and urgency from 3 hours down', () => {
  const entry = anEntry({
    name: 'BOX',
    storeName: '森',
    memo: 'secret',
    url: 'https://a.example',
    deadlineAt: japan('2027-01-12T23:59'),
  });
  expect(planReminders([entry], settings(), NOW).map(({ title, body, urgent }) => [title, body, urgent])).toEqual([
    ['Closes Tue 12 Jan, 23:59', 'Deadline in 3 days: BOX (森)', false],
    ['Closes Tue 12 Jan, 23:59', 'Deadline in 1 day: BOX (森)', false],
    ['Closes Tue 12 Jan, 23:59', 'Deadline in 3 hours: BOX (森)', true],
    ['Closes Tue 12 Jan, 23:59', 'Deadline in 1 hour: BOX (森)', true],
  ]);
});

test.each([
  ['18:00', '09:00', 'Announcement Fri 15 Jan, 18:00 (森)'],
  ['07:30', '07:30', 'Announcement Fri 15 Jan, 07:30 (森)'],
  ['00:00', '00:00', 'Announcement Fri 15 Jan, 00:00 (森)'],
  ['23:59', '09:00', 'Announcement Fri 15 Jan (森)'],
])('an announcement at %s rings at %s', (announced, rings, title) => {
  const entry = anEntry({
    id: 'a',
    name: 'BOX',
    storeName: '森',
    status: 'applied',
    deadlineAt: inDays(2),
    announceAt: japan(`2027-01-15T${announced}`),
  });
  expect(planReminders([entry], settings(), NOW)).toEqual([
    {
      entryId: 'a',
      kind: 'announce',
      fireAt: japan(`2027-01-15T${rings}`),
      title,
      body: 'Results today: BOX',
      urgent: false,
    },
  ]);
});

test('past times, ended entries and switched-off settings give nothing', () => {
  expect(fireTimes({ deadlineAt: inDays(1) }, { deadlineLeads: [1440, 4320] })).toEqual([]);
  expect(fireTimes({ status: 'won', deadlineAt: inDays(9), announceAt: inDays(10) })).toEqual([]);
  expect(fireTimes({ deadlineAt: inDays(9) }, { enabled: false })).toEqual([]);
});

test('leads reach back over midnight and the turn of the year', () => {
  expect(fireTimes({ deadlineAt: japan('2028-01-01T00:30') }, { deadlineLeads: [60] })).toEqual([
    japan('2027-12-31T23:30'),
  ]);
});

test('only a plan that was cut asks the user to open the app, in its last reminder', () => {
  const linesOf = (count) =>
    planReminders(
      someEntries(count, (index) => ({ deadlineAt: inDays(2 + index) })),
      settings({ deadlineLeads: [60] }),
      NOW,
    ).map(({ body }) => body.split('\n').length);
  expect(linesOf(60)).toEqual(Array(60).fill(1));
  expect(linesOf(61)).toEqual([...Array(59).fill(1), 2]);
});

test.each([
  ['America/New_York', '2027-03-14T18:00-04:00', '09:00', '2027-03-14T13:00:00.000Z'],
  ['America/New_York', '2027-03-14T18:00-04:00', '02:30', '2027-03-14T07:30:00.000Z'],
  ['America/New_York', '2027-11-07T23:59-05:00', '00:30', '2027-11-07T04:30:00.000Z'],
  ['Australia/Lord_Howe', '2027-04-04T23:59+10:30', '01:00', '2027-04-03T14:00:00.000Z'],
  ['Australia/Lord_Howe', '2027-10-03T18:00+11:00', '09:00', '2027-10-02T22:00:00.000Z'],
])(
  'in %s, on the day the clocks change (%s), %s is the wall clock’s',
  (zone, announceAt, announceTime, expected) => {
    Settings.defaultZone = zone;
    expect(fireTimes({ status: 'applied', announceAt }, { announceTime })).toEqual([expected]);
  },
);

test.each(['Asia/Tokyo', 'America/New_York', 'Australia/Lord_Howe'])(
  'in %s, leads are exact spans and announcements ring on their day',
  (zone) => {
    Settings.defaultZone = zone;
    const date = integer({ min: -2000, max: 366 * 1440 }).map((minutes) =>
      new Date(NOW + minutes * 60_000).toISOString(),
    );
    const entry = record({ status: constantFrom('interested', 'applied'), deadlineAt: date, announceAt: date }).map(
      anEntry,
    );
    const chosen = record({
      deadlineLeads: subarray([60, 180, 1440, 4320]),
      announceTime: constantFrom('00:00', '02:15', '09:00', '23:59'),
    });
    const dayOf = (instant) => DateTime.fromISO(instant).toISODate();

    const rule = property(array(entry, { maxLength: 30, size: 'max' }), chosen, (entries, values) => {
      const plan = planReminders(entries, settings(values), NOW);
      const times = plan.map(({ fireAt }) => fireAt);
      expect(times).toEqual(
        times
          .filter((time) => Date.parse(time) > NOW)
          .sort()
          .slice(0, 60),
      );
      for (const { entryId, kind, fireAt } of plan) {
        const { deadlineAt, announceAt } = entries.find(({ id }) => id === entryId);
        if (kind === 'deadline')
          expect(values.deadlineLeads).toContain((Date.parse(deadlineAt) - Date.parse(fireAt)) / 60_000);
        else expect([dayOf(fireAt), fireAt <= announceAt]).toEqual([dayOf(announceAt), true]);
      }
    });
    assert(rule, { seed: 11, numRuns: 40 });
  },
);
