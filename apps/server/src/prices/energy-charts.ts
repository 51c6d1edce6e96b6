/** The JSON format of Fraunhofer ISE's Energy-Charts. */
import { findPriceArea, priceAreas } from '@lowtide/contract';
import { HOUR, localDate, MINUTE, SECOND } from '@lowtide/core';
import { z } from 'zod';
import { EuroPerMwh, type FeedFormat } from './quotes';

const QUARTER = 15 * MINUTE;

const Reply = z
  .object({
    unix_seconds: z.array(z.uint32().transform((seconds) => seconds * SECOND)),
    price: z.array(EuroPerMwh.nullable()),
    unit: z.string().regex(/^EUR ?\/ ?MWh$/i),
  })
  .refine((reply) => reply.price.length === reply.unix_seconds.length);

export const energyCharts: FeedFormat = {
  areas: priceAreas.map(({ code }) => code).filter((code) => code !== 'IE-SEM' && code !== 'MK'),
  banMs: MINUTE,

  query(area, { from, to }) {
    const timeZone = findPriceArea(area)?.timeZone ?? 'UTC';
    return { bzn: area, start: localDate(from, timeZone), end: localDate(to - 1, timeZone) };
  },

  read(status, body) {
    if (status === 404) return [];
    if (status !== 200) throw new Error(`The price feed answered ${status}.`);
    const { unix_seconds: starts, price } = Reply.parse(JSON.parse(body));
    return starts.flatMap((from, index) => {
      // Only starts are given. A slot is a quarter if it starts off the hour or a neighbour does.
      const [before = 0, after = 0] = [starts[index - 1], starts[index + 1]];
      const isQuarter = [before, from, after].some((start) => start % HOUR !== 0);
      const euroPerMwh = price[index];
      return euroPerMwh == null
        ? []
        : { from, to: from + (isQuarter ? QUARTER : HOUR), euroPerMwh };
    });
  },
};
