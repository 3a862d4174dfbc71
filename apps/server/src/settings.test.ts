import { expect, test } from 'vitest';
import { readSettings } from './settings';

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

test.each([
  [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535, not "http".'],
  [{ PORT: '65536' }, 'PORT must be'],
  [{ PORT: '-1' }, 'PORT must be'],
  [{ PUBLIC_URL: 'plan.example.com' }, 'PUBLIC_URL must be'],
  [{ PUBLIC_URL: 'ftp://plan.example.com' }, 'PUBLIC_URL must be'],
  [{ PUBLIC_URL: 'https://example.com/plan' }, 'with no path'],
  [{ HOST: '0.0.0.0' }, 'set PUBLIC_URL'],
  [{ HOST: '127.example.com' }, 'set PUBLIC_URL'],
])('%o is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
