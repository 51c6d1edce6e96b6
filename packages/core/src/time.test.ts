import { expect, test } from 'vitest';
import { localTime, nextLocalTime } from './time';

const TIME_ZONE = 'Europe/Stockholm';

test('a local time that a clock change skips moves forward', () => {
  expect(nextLocalTime(Date.parse('2027-03-27T20:00Z'), TIME_ZONE, '02:30')).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('a local time that a clock change repeats is taken the first time', () => {
  expect(nextLocalTime(Date.parse('2027-10-30T20:00Z'), TIME_ZONE, '02:30')).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});

test('the first hour of a local day is hour 00', () => {
  expect(localTime(Date.parse('2026-12-31T23:05:59Z'), TIME_ZONE)).toBe('00:05');
});
