import { SECOND, type Interval } from '@lowtide/core';
import axios from 'axios';
import type { FeedSettings } from '../settings';
import { energyCharts } from './energy-charts';
import { entsoe } from './entsoe';
import { readRates, type Rate } from './euro-rates';
import { hourlyMeans, type Quote } from './quotes';

export interface Feeds {
  areas: string[];
  /** Whole hours. */
  prices: (area: string, span: Interval, signal: AbortSignal) => Promise<Quote[]>;
  rates?: (signal: AbortSignal) => Promise<Rate[]>;
}

export class FeedBusy extends Error {
  constructor(readonly waitMs: number) {
    super('The feed asks for a pause.');
  }
}

export function feedsAt(settings: FeedSettings): Feeds {
  const { PRICE_FEED_URL, PRICE_FEED_TOKEN, EXCHANGE_RATES_URL } = settings;
  const format = { entsoe, 'energy-charts': energyCharts }[settings.PRICE_FEED_FORMAT];

  async function get(url: string, signal: AbortSignal, params?: Record<string, string>) {
    const { status, data, headers } = await axios.get<string>(url, {
      params,
      signal,
      timeout: 20 * SECOND,
      maxContentLength: 8 * 1024 * 1024,
      responseType: 'text',
      validateStatus: null,
    });
    const retryAfter = String(headers['retry-after']);
    const waitMs =
      Number(retryAfter) * SECOND || Date.parse(retryAfter) - Date.parse(String(headers.date));
    if (status === 429 || (status === 503 && waitMs)) throw new FeedBusy(waitMs || format.banMs);
    return [status, data] as const;
  }

  return {
    areas: format.areas,
    prices: async (area, span, signal) =>
      hourlyMeans(
        format.read(
          ...(await get(PRICE_FEED_URL, signal, format.query(area, span, PRICE_FEED_TOKEN))),
        ),
      ),
    rates: EXCHANGE_RATES_URL
      ? async (signal) => readRates(...(await get(EXCHANGE_RATES_URL, signal)))
      : undefined,
  };
}
