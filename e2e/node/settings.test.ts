import { expect, test } from 'vitest';
import { readSettings } from '../../server/src/settings';

const SMTP_URL = 'smtps://user:password@mail.example.com';
const PUBLIC_URL = 'https://cargo.example.com/';

test('with nothing set, the server listens on loopback alone', () => {
  expect(readSettings({ DATABASE_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL'],
  [{ TRUST_PROXY: 'true', SMTP_URL }, 'TRUST_PROXY'],
  [{ HOST: '192.168.1.5' }, 'SMTP_URL'],
  [{ PUBLIC_URL }, 'SMTP_URL'],
  [{ HOST: '0.0.0.0', SMTP_URL }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'http://cargo.example.com', SMTP_URL }, 'PUBLIC_URL'],
  [{ HOST: '0.0.0.0', PUBLIC_URL, SMTP_URL }, 'TRUST_PROXY'],
  [{ S3_URL: 'http://key:secret@s3.example.com/pods' }, 'S3_URL'],
])('%o is refused, naming %s', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(new RegExp(`^${name}: `));
});

test.each([
  { PUBLIC_URL, SMTP_URL },
  { HOST: '0.0.0.0', PUBLIC_URL, SMTP_URL, TRUST_PROXY: '10.0.0.5, 10.1.0.0/16' },
  { HOST: '0.0.0.0', PUBLIC_URL: 'http://192.168.1.5:4000/', SMTP_URL },
])('%o is accepted', (environment) => {
  expect(`${readSettings(environment).PUBLIC_URL}/`).toBe(environment.PUBLIC_URL);
});
