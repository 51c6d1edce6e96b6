/** The European Central Bank's format for its daily reference rates. */
import { z } from 'zod';
import { readXml } from './xml';

export interface Rate {
  currency: string;
  perEuro: number;
}

const cubes = <Content extends z.ZodType>(content: Content) =>
  z.object({ Cube: z.tuple([content], content) });

const Reply = z.object({
  Envelope: cubes(
    cubes(
      cubes(z.object({ currency: z.string().regex(/^[A-Z]{3}$/), rate: z.number().positive() })),
    ),
  ),
});

export function readRates(status: number, body: string): Rate[] {
  if (status !== 200) throw new Error(`The exchange-rate feed answered ${status}.`);
  const [latestDay] = Reply.parse(readXml(body, ['Cube'])).Envelope.Cube[0].Cube;
  return latestDay.Cube.map(({ currency, rate }) => ({ currency, perEuro: rate }));
}
