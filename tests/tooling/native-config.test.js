const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = process.cwd();
let copy;
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');

// The generated projects are what a phone gets; Expo's introspection differs from them.
beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'native-config-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    fs.cpSync(name, path.join(copy, name), { recursive: true });
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env,
    stdio: 'pipe',
  });
});
afterAll(() => fs.rmSync(copy, { recursive: true }));

test('Android declares only the permissions that the app uses, exact alarms among them', () => {
  const declarations = read('android/app/src/main/AndroidManifest.xml').match(/<uses-permission [^>]*>/g);
  const kept = declarations
    .filter((line) => !line.includes('tools:node="remove"'))
    .map((line) => /name="[^"]*\.(\w+)"/.exec(line)[1]);
  expect(kept.sort()).toEqual(['AD_ID', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('Android has backup off, a notification icon, and room for years of entries', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('@drawable/notification_icon');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
});

test('iOS has the time-sensitive entitlement, and none for push', () => {
  const keys = read('ios/LotteryTracker/LotteryTracker.entitlements').match(/(?<=<key>)[^<]+/g);
  expect(keys).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
});

test('iOS keeps entries out of backups, may add photos but not read them, and explains tracking', () => {
  const info = read('ios/LotteryTracker/Info.plist');
  expect(info).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  expect(info).not.toContain('UIBackgroundModes');
  // The development client adds the local-network string, and removes it from release builds.
  expect(info.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSUserTrackingUsageDescription',
  ]);
});
