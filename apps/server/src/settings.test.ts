import { expect, test } from 'vitest';
import { readSettings } from './settings';

const requiredSettings = {
  DATABASE_URL: 'postgres://localhost/lowtide',
  PRICE_FEED_URL: 'https://prices.example.com',
};

test('a blank setting takes its default', () => {
  expect(readSettings({ ...requiredSettings, PORT: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost'],
  ['PORT', '70000'],
  ['SMTP_URL', 'secret@mail'],
  ['PRICE_FEED_FORMAT', 'nordpool'],
])('an invalid %s is named in one line, without its value', (name, value) => {
  expect(() => readSettings({ ...requiredSettings, [name]: value })).toThrow(
    new RegExp(`^${name} (?!.*${value}).+$`),
  );
});
