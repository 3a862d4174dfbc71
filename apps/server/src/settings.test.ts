import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { PUBLIC } from './testing/each-driver';

test('by default the server listens on loopback, at 4280', () => {
  const defaults = { port: 4280, host: '127.0.0.1', publicUrl: undefined };
  expect(readSettings({})).toMatchObject(defaults);
  expect(readSettings({ PORT: '', HOST: '', PUBLIC_URL: '' })).toMatchObject(defaults);
});

test('with PUBLIC_URL it may listen beyond loopback', () => {
  const settings = readSettings({
    PORT: '80',
    HOST: '0.0.0.0',
    PUBLIC_URL: 'https://plan.example.com/',
    BILLING: 'free',
    SIGNUP: 'open',
  });
  expect(settings).toMatchObject({ port: 80, host: '0.0.0.0', publicUrl: 'https://plan.example.com' });
});

test('the data is kept outside the package', () => {
  expect(readSettings({}).dataDir).toContain('team-gantt');
  expect(readSettings({}).dataDir.startsWith(process.cwd())).toBe(false);
});

test.each(['DATABASE_URL', 'SMTP_URL'])('a wrong %s is refused without repeating its password', (name) => {
  expect(() => readSettings({ [name]: 'mysql://me:hunter2@host' })).toThrow(
    new RegExp(`^${name} must be (?!.*hunter2)`),
  );
});

test.each([
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['true', ['loopback', 'uniquelocal']],
  ['false', []],
  ['', []],
])('TRUST_PROXY=%s', (TRUST_PROXY, trustProxy) => {
  expect(readSettings({ ...PUBLIC, TRUST_PROXY })).toMatchObject({ trustProxy });
});

test.each([
  [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535, not "http".'],
  [{ PORT: '65536' }, 'PORT must be'],
  [{ PORT: '-1' }, 'PORT must be'],
  [{ PUBLIC_URL: 'plan.example.com' }, 'PUBLIC_URL must be'],
  [{ PUBLIC_URL: 'ftp://plan.example.com' }, 'PUBLIC_URL must be'],
  [{ PUBLIC_URL: 'https://example.com/plan' }, 'with no path'],
  [{ HOST: '0.0.0.0' }, 'set PUBLIC_URL'],
  [{ SMTP_URL: 'smtp://mail.example.com' }, 'set PUBLIC_URL'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'set PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.com', BILLING: 'free' }, 'SIGNUP'],
  [{ PUBLIC_URL: 'https://example.com', SIGNUP: 'open' }, 'BILLING'],
  [{ BILLING: 'paid' }, 'BILLING must be free or store'],
  [{ APPLE_APP_ID: '1', APPLE_KEY_ID: 'A', APPLE_KEY_FILE: 'a.p8' }, 'also set APPLE_ISSUER_ID, APPLE_ROOT_FILE.'],
  [{ SIGNUP: 'example.com' }, 'SIGNUP must be'],
  [{ SIGNUP: 'open,@example.com' }, 'SIGNUP must be'],
  [{ SIGNUP: ',' }, 'SIGNUP must be'],
  [{ TRUST_PROXY: 'yes please' }, 'TRUST_PROXY must be'],
  [{ ANDROID_FINGERPRINTS: 'AB:CD' }, 'ANDROID_FINGERPRINTS must be'],
  [{ HOST: '127.example.com' }, 'set PUBLIC_URL'],
])('%o is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
