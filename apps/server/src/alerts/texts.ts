import type { AlertCause, Language } from '@lowtide/contract';
import type { AlertDetails } from '../db/schema';

interface Words extends Omit<AlertDetails, 'cost'> {
  cost: string | null;
  shortfall: string;
}

type Wording = Record<AlertCause, (words: Words) => [title: string, text: string]>;

const en: Wording = {
  chargerFaulted: ({ charger, location }) => [
    'The charger reports a fault',
    `${charger} at ${location} reports a fault. Check its display and the cable.`,
  ],
  startRefused: ({ charger, location }) => [
    'Charging did not start',
    `${charger} at ${location} does not start. Unplug the car and plug it in again.`,
  ],
  pricesMissing: ({ location }) => [
    'Prices are missing',
    `${location} has no price for the next hour, so the car charges right away.`,
  ],
  aboveLimit: ({ car, location, readyBy, cost }) => [
    'Planned above your limit',
    `To be ready by ${readyBy}, ${car ?? 'the car'} at ${location} will use hours above your price limit.${cost ? ` It will cost about ${cost}.` : ''}`,
  ],
  notReady: ({ car, location, readyBy, shortfall, shortfallKwh }) =>
    shortfallKwh > 0
      ? [
          `The car will not be ready by ${readyBy}`,
          `${car ?? 'The car'} at ${location} will be about ${shortfall} kWh short at ${readyBy}. It charges as soon as it can.`,
        ]
      : [
          `The car may not be ready by ${readyBy}`,
          `${car ?? 'The car'} at ${location} takes no power. Wake it, and check that it has no charging timer of its own.`,
        ],
  chargerOffline: ({ charger, location }) => [
    'The charger is offline',
    `${charger} at ${location} has been offline for 15 minutes. Check its power and its network.`,
  ],
};

const sv: Wording = {
  chargerFaulted: ({ charger, location }) => [
    'Laddaren rapporterar ett fel',
    `${charger} (${location}) rapporterar ett fel. Kontrollera displayen och kabeln.`,
  ],
  startRefused: ({ charger, location }) => [
    'Laddningen startade inte',
    `${charger} (${location}) startar inte. Dra ur kabeln och sätt i den igen.`,
  ],
  pricesMissing: ({ location }) => [
    'Priser saknas',
    `${location} saknar pris för nästa timme, så bilen laddar direkt.`,
  ],
  aboveLimit: ({ car, location, readyBy, cost }) => [
    'Planerat över din prisgräns',
    `För att bli klar till ${readyBy} laddar ${car ?? 'bilen'} (${location}) under timmar över din prisgräns.${cost ? ` Det kostar ungefär ${cost}.` : ''}`,
  ],
  notReady: ({ car, location, readyBy, shortfall, shortfallKwh }) =>
    shortfallKwh > 0
      ? [
          `Bilen blir inte klar till ${readyBy}`,
          `${car ?? 'Bilen'} (${location}) kommer att sakna ungefär ${shortfall} kWh klockan ${readyBy}. Den laddar så snart det går.`,
        ]
      : [
          `Bilen blir kanske inte klar till ${readyBy}`,
          `${car ?? 'Bilen'} (${location}) tar inte emot ström. Väck den, och kontrollera att den inte har en egen laddtimer.`,
        ],
  chargerOffline: ({ charger, location }) => [
    'Laddaren är offline',
    `${charger} (${location}) har varit offline i 15 minuter. Kontrollera strömmen och nätverket.`,
  ],
};

export function alertText(cause: AlertCause, details: AlertDetails, language: Language) {
  const { cost, currency, shortfallKwh } = details;
  const [title, text] = { en, sv }[language][cause]({
    ...details,
    cost: cost?.toLocaleString(language, { style: 'currency', currency }) ?? null,
    shortfall: shortfallKwh.toLocaleString(language, { maximumFractionDigits: 1 }),
  });
  return { title, text };
}
