import {expect, test} from 'vitest';
import {readSettings} from '../../server/src/platform/settings';

const good = {
  DATABASE_URL: 'postgres://localhost/hallkeep',
  APP_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://hallkeep.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'office@example.com',
};

test('good settings get their defaults', () => {
  expect(readSettings(good)).toMatchObject({
    PUBLIC_URL: 'https://hallkeep.example.com',
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each(Object.keys(good))('a missing %s is named with the others', name => {
  expect(() => readSettings({})).toThrow(`${name} is not set.`);
});

test.each([
  ['APP_SECRET', 'short'],
  ['PUBLIC_URL', 'http://hallkeep.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com'],
  ['PORT', 'eighty'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({...good, [name]: value})).toThrow(`${name} must`);
});
