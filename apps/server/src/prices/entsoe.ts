/** The IEC 62325 publication document, as ENTSO-E's transparency platform serves it. */
import { DAY, MINUTE, toIso } from '@lowtide/core';
import { z } from 'zod';
import { eicCodes } from './eic-codes';
import { EuroPerMwh, type FeedFormat, type Quote } from './quotes';
import { readXml } from './xml';

const Instant = z.iso.datetime({ precision: -1 }).or(z.iso.datetime()).transform(Date.parse);

const Period = z.object({
  timeInterval: z
    .object({ start: Instant, end: Instant })
    .refine(({ start, end }) => end - start <= 40 * DAY),
  resolution: z
    .enum(['PT15M', 'PT30M', 'PT60M'])
    .transform((text) => Number(text.slice(2, 4)) * MINUTE),
  Point: z.array(z.object({ position: z.int(), 'price.amount': EuroPerMwh })),
});

const Series = z.object({
  'currency_Unit.name': z.literal('EUR'),
  'classificationSequence_AttributeInstanceComponent.position': z.int().default(1),
  Period: z.array(Period),
});

const Reply = z.union([
  z.object({ Publication_MarketDocument: z.object({ TimeSeries: z.array(Series).default([]) }) }),
  z.object({
    Acknowledgement_MarketDocument: z.object({ Reason: z.object({ text: z.string() }) }),
  }),
]);

/** A position that is left out repeats the price before it. */
function quotesOf({ timeInterval, resolution, Point }: z.infer<typeof Period>): Quote[] {
  const stated = new Map(Point.map((point) => [point.position, point['price.amount']]));
  const quotes: Quote[] = [];
  let euroPerMwh: number | undefined;
  for (
    let from = timeInterval.start, position = 1;
    from < timeInterval.end;
    from += resolution, position++
  ) {
    euroPerMwh = stated.get(position) ?? euroPerMwh;
    if (euroPerMwh !== undefined) quotes.push({ from, to: from + resolution, euroPerMwh });
  }
  return quotes;
}

const compact = (at: number) => toIso(at).replace(/\D/g, '').slice(0, 12);

export const entsoe: FeedFormat = {
  areas: Object.keys(eicCodes),
  banMs: 10 * MINUTE,

  query: (area, { from, to }, token) => ({
    ...(token && { securityToken: token }),
    documentType: 'A44',
    in_Domain: eicCodes[area] ?? area,
    out_Domain: eicCodes[area] ?? area,
    'contract_MarketAgreement.type': 'A01',
    periodStart: compact(from),
    periodEnd: compact(to),
  }),

  read(status, body) {
    if (status !== 200) throw new Error(`The price feed answered ${status}.`);
    const reply = Reply.parse(readXml(body, ['TimeSeries', 'Period', 'Point']));
    if ('Acknowledgement_MarketDocument' in reply) {
      if (reply.Acknowledgement_MarketDocument.Reason.text.startsWith('No matching data found'))
        return [];
      throw new Error('The price feed refused the query.');
    }
    // Some areas carry a second auction too.
    return reply.Publication_MarketDocument.TimeSeries.filter(
      (series) => series['classificationSequence_AttributeInstanceComponent.position'] === 1,
    ).flatMap((series) => series.Period.flatMap(quotesOf));
  },
};
