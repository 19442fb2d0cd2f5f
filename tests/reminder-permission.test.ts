import {
  add,
  comeBackAfter,
  confirm,
  flip,
  goTo,
  isIos,
  launch,
  openRow,
  restart,
  ringTimes,
  shows,
  tap,
} from './support/app';
import { IMPORTANCE } from './support/fake-notifications';
import { phone } from './support/phone';
import { anEntry, inDays } from './support/sample-data';

const OFF = 'Notifications are off in system settings';
const entries = [anEntry({ name: 'BOX', deadlineAt: inDays(5) })];

beforeEach(() => void (phone.notifications.permission = 'unasked'));

test('a free user is never asked, nor told that notifications are off; subscribing asks', async () => {
  await launch();
  await add({ 'Product name': 'BOX' }, { Deadline: inDays(5) });
  await goTo('Settings');
  expect([phone.notifications.prompts, shows(OFF)]).toEqual([0, false]);
  await tap('Free plan');
  await tap('Subscribe');
  expect([phone.notifications.prompts, ringTimes()]).toEqual([1, [inDays(4)]]);
});

test('the first save that would have a reminder asks, and a refusal is not asked again', async () => {
  phone.notifications.answer = 'deny';
  await launch({ premium: true });
  await add({ 'Product name': 'Undated' });
  expect(phone.notifications.prompts).toBe(0);
  await add({ 'Product name': 'A' }, { Deadline: inDays(5) });
  await restart();
  await add({ 'Product name': 'B' }, { Deadline: inDays(5) });
  expect([phone.notifications.prompts, phone.notifications.requests.size]).toEqual([1, 0]);
  expect(shows(/Reminders cannot ring/)).toBe(true);
  await openRow('A');
  expect(shows('No reminder: notifications are not allowed.')).toBe(true);
});

test('turning reminders on asks', async () => {
  const reminderSettings = { enabled: false, deadlineLeads: [1440], announceTime: '09:00' };
  await launch({ premium: true, entries, records: { reminderSettings }, path: '/settings' });
  await flip('Notifications');
  expect([phone.notifications.prompts, ringTimes().length]).toEqual([1, 1]);
});

test('after a refusal, Settings leads to the system’s, and coming back recovers', async () => {
  phone.notifications.answer = 'deny';
  await launch({ premium: true, entries, path: '/settings' });
  expect(shows(OFF)).toBe(false);
  await tap('Allow notifications');
  expect(shows(OFF)).toBe(true);
  await tap('Open Settings');
  expect(phone.opened).toEqual(['settings']);
  await comeBackAfter(0, () => (phone.notifications.permission = 'granted'));
  expect([shows(OFF), ringTimes().length]).toEqual([false, 1]);
});

test('Android: a channel that is turned off counts as a refusal', async () => {
  phone.notifications.permission = 'granted';
  phone.notifications.channels.set('reminders', { importance: IMPORTANCE.NONE });
  await launch({ premium: true, entries, path: '/settings' });
  expect(shows(OFF)).toBe(!isIos);
});

test.each([
  [30, false, false],
  [33, false, true],
  [34, true, true],
])(
  'exact alarms on Android API %i: offered %s, with a Settings row %s; never on iOS',
  async (version, isOffered, hasRow) => {
    phone.androidVersion = version;
    await launch({ path: '/paywall' });
    await tap('Subscribe');
    expect(shows(/ring on the minute/)).toBe(isOffered && !isIos);
    if (isOffered && !isIos) {
      await confirm('Open the setting');
      expect(phone.opened).toEqual(['android.settings.REQUEST_SCHEDULE_EXACT_ALARM package:app.lotterytracker']);
    }
    await restart();
    await goTo('Settings');
    expect([shows(/ring on the minute/), shows('Alarms & reminders')]).toEqual([false, hasRow && !isIos]);
  },
);
