import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Vin } from './cars';
import { decimal, readNumber, TimeOfDay, whole } from './fields';

test.each([
  ['0,12', 0.12],
  [' 0.12 ', 0.12],
  [',5', 0.5],
  ['0, 12', 0.12],
  ['−0,5', -0.5],
  ['- 1', -1],
  ['1 000', 1000],
  ['-0', 0],
])('"%s" is read as %d', (text, expected) => {
  expect(readNumber(text)).toBe(expected);
});

test.each(['', '1,000.5', '1 2', '1e3', '0x10', 'Infinity', '12 kr'])(
  '"%s" is not a number',
  (text) => {
    expect(readNumber(text)).toBeUndefined();
  },
);

test.each([
  ['7', '07:00'],
  ['7.30', '07:30'],
  ['0730', '07:30'],
  ['7:30 PM', '19:30'],
  ['12 am', '00:00'],
  ['24:00', '00:00'],
])('"%s" is the time %s', (text, expected) => {
  expect(TimeOfDay.parse(text)).toBe(expected);
});

test.each(['25:00', '7:60', '7:5', '13 pm'])('"%s" is not a time', (text) => {
  expect(TimeOfDay.safeParse(text).success).toBe(false);
});

test.each(['16 A', '16,5'])('"%s" in an integer field asks for a whole number', (text) => {
  expect(whole(6, 250).safeParse(text).error.issues[0].message).toBe('Enter a whole number.');
});

test('a VIN may have spaces and any letter case', () => {
  expect(Vin.parse(' yv1 2zel82rs-012345 ')).toBe('YV12ZEL82RS012345');
});

test('any typed text gives a number in range or a message', () => {
  const typedText = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0159.,-−+ e\u00a0') }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(typedText, (text) => {
      const { data, error } = decimal(-1, 10).safeParse(text);
      return error ? error.issues[0].message.length > 0 : data >= -1 && data <= 10;
    }),
  );
});
