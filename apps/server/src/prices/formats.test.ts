import { HOUR } from '@lowtide/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { energyCharts } from './energy-charts';
import { entsoe } from './entsoe';
import { readRates } from './euro-rates';
import { hourlyMeans } from './quotes';

const START = Date.parse('2027-01-12T00:00Z');

const readMeans = (format, body: string, status = 200) =>
  hourlyMeans(format.read(status, body)).map(({ euroPerMwh }) => euroPerMwh);

/** Two hours. `pricesByPosition` may omit positions. */
function buildSeries(resolution: string, pricesByPosition: Record<number, number>, sequence = 1) {
  const points = Object.entries(pricesByPosition).map(
    ([position, price]) =>
      `<Point><position>${position}</position><price.amount>${price}</price.amount></Point>`,
  );
  const sequenceTag = 'classificationSequence_AttributeInstanceComponent.position';
  return `<TimeSeries><currency_Unit.name>EUR</currency_Unit.name><${sequenceTag}>${sequence}</${sequenceTag}>
    <Period><timeInterval><start>2027-01-12T00:00Z</start><end>2027-01-12T02:00Z</end></timeInterval>
    <resolution>${resolution}</resolution>${points.join('')}</Period></TimeSeries>`;
}
const buildDocument = (...series: string[]) =>
  `<Publication_MarketDocument>${series.join('')}</Publication_MarketDocument>`;
const buildAcknowledgement = (text: string) =>
  `<Acknowledgement_MarketDocument><Reason><text>${text}</text></Reason></Acknowledgement_MarketDocument>`;

const buildJson = (stepSeconds: number, price: (number | null)[]) =>
  JSON.stringify({
    unit: 'EUR / MWh',
    price,
    unix_seconds: price.map((_, index) => START / 1000 + index * stepSeconds),
  });

describe('entsoe', () => {
  test('an omitted position repeats the price before it, to the end of the period', () => {
    expect(
      readMeans(entsoe, buildDocument(buildSeries('PT15M', { 1: 10, 3: 30, 6: -10 }))),
    ).toEqual([20, 0]);
  });

  test('a second auction is ignored, even when it comes first', () => {
    expect(
      readMeans(
        entsoe,
        buildDocument(buildSeries('PT15M', { 1: 99 }, 2), buildSeries('PT60M', { 1: 5, 2: 6 })),
      ),
    ).toEqual([5, 6]);
  });

  test('a duplicated series counts once', () => {
    const series = buildSeries('PT60M', { 1: 5, 2: 6 });
    expect(readMeans(entsoe, buildDocument(series, series))).toEqual([5, 6]);
  });

  test('"No matching data found" means that nothing is published', () => {
    expect(
      readMeans(entsoe, buildAcknowledgement('No matching data found for this query')),
    ).toEqual([]);
  });

  test('any other acknowledgement is an error', () => {
    expect(() => readMeans(entsoe, buildAcknowledgement('Invalid domain'))).toThrow('refused');
  });
});

describe('energy-charts', () => {
  test('quarter-hours are averaged without float error', () => {
    expect(readMeans(energyCharts, buildJson(900, [0.1, 0.2, 0.3, 0.6]))).toEqual([0.3]);
  });

  test('an hour with a null quarter is missing', () => {
    expect(readMeans(energyCharts, buildJson(900, [1, null, 1, 1, 2, 2, 2, 2]))).toEqual([2]);
  });

  test('status 404 means that nothing is published', () => {
    expect(readMeans(energyCharts, 'no content', 404)).toEqual([]);
  });
});

test('exchange rates are read as units per euro', () => {
  const body = `<gesmes:Envelope xmlns:gesmes="urn:x"><Cube><Cube time='2027-01-11'><Cube currency='SEK' rate='11.20'/></Cube></Cube></gesmes:Envelope>`;
  expect(readRates(200, body)).toEqual([{ currency: 'SEK', perEuro: 11.2 }]);
});

test.each([
  ['entsoe', entsoe, buildDocument(buildSeries('PT15M', { 1: 10.5, 5: -3 }))],
  ['energy-charts', energyCharts, buildJson(3600, [10.5, -3, 80])],
])(
  'a corrupted %s reply is rejected, or gives whole hours with finite prices',
  (_name, format, validBody) => {
    const edit = fc.record({
      index: fc.nat(validBody.length),
      deleteCount: fc.nat(6),
      text: fc.oneof(
        fc.constantFrom('', '9', '-', 'e99', 'NaN', 'null', '0x1'),
        fc.string({ maxLength: 4 }),
      ),
    });
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 3 }), (edits) => {
        const body = edits.reduce(
          (text, edit) =>
            text.slice(0, edit.index) + edit.text + text.slice(edit.index + edit.deleteCount),
          validBody,
        );
        let quotes;
        try {
          quotes = format.read(200, body);
        } catch (error) {
          return error instanceof Error;
        }
        return hourlyMeans(quotes).every(
          ({ from, euroPerMwh }) => from % HOUR === 0 && Number.isFinite(euroPerMwh),
        );
      }),
    );
  },
);
