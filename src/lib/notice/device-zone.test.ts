import { execFileSync } from 'node:child_process';

// A process keeps the zone that it started with, so each zone gets a process of its own.
const READER = `
  const { readNotice } = require('./read-notice.ts');
  const [now, ...texts] = process.argv.slice(1);
  console.log(JSON.stringify(texts.map((text) => readNotice(text, Date.parse(now)).deadlineAt)));
`;

// It is January 7 in Japan and London, and still January 6 in Los Angeles.
const NOW = '2027-01-07T02:00:00Z';

test.each([
  ['America/Los_Angeles', '2027-01-10T18:00-08:00', '2027-07-10T18:00-07:00', '2027-01-07T18:00-08:00'],
  ['Europe/London', '2027-01-10T18:00+00:00', '2027-07-10T18:00+01:00', '2027-01-08T18:00+00:00'],
])("in %s, a Japanese notice is in Japan time and any other in the device's", (zone, winter, summer, tomorrow) => {
  const deadlines = {
    '応募締切：1/10 18:00': '2027-01-10T18:00+09:00',
    '応募締切：明日18時': '2027-01-08T18:00+09:00',
    'Entries close Jan 10 at 6pm JST': '2027-01-10T18:00+09:00',
    'Entries close Jan 10 at 6pm': winter,
    'Entries close Jul 10, 2027 at 6pm': summer,
    'Entries close tomorrow at 6pm': tomorrow,
  };
  const output = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', READER, NOW, ...Object.keys(deadlines)], {
    cwd: __dirname,
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual(Object.values(deadlines).map((time) => new Date(time).toISOString()));
});
