export interface PriceArea {
  code: string;
  name: string;
  /** ISO 3166 alpha-2. */
  country: string;
  timeZone: string;
  /** The default for a location. It is EUR where a kWh in the local currency costs more than the highest price limit. */
  currency: string;
}

const area = (code: string, name: string, country: string, timeZone: string, currency: string) => ({
  code,
  name,
  country,
  timeZone,
  currency,
});

export const priceAreas: readonly PriceArea[] = [
  area('AT', 'Austria', 'AT', 'Europe/Vienna', 'EUR'),
  area('BE', 'Belgium', 'BE', 'Europe/Brussels', 'EUR'),
  area('BG', 'Bulgaria', 'BG', 'Europe/Sofia', 'EUR'),
  area('CH', 'Switzerland', 'CH', 'Europe/Zurich', 'CHF'),
  area('CZ', 'Czechia', 'CZ', 'Europe/Prague', 'CZK'),
  area('DE-LU', 'Germany and Luxembourg', 'DE', 'Europe/Berlin', 'EUR'),
  area('DK1', 'Denmark (West)', 'DK', 'Europe/Copenhagen', 'DKK'),
  area('DK2', 'Denmark (East)', 'DK', 'Europe/Copenhagen', 'DKK'),
  area('EE', 'Estonia', 'EE', 'Europe/Tallinn', 'EUR'),
  area('ES', 'Spain', 'ES', 'Europe/Madrid', 'EUR'),
  area('FI', 'Finland', 'FI', 'Europe/Helsinki', 'EUR'),
  area('FR', 'France', 'FR', 'Europe/Paris', 'EUR'),
  area('GR', 'Greece', 'GR', 'Europe/Athens', 'EUR'),
  area('HR', 'Croatia', 'HR', 'Europe/Zagreb', 'EUR'),
  area('HU', 'Hungary', 'HU', 'Europe/Budapest', 'EUR'),
  area('IE-SEM', 'Ireland (SEM)', 'IE', 'Europe/Dublin', 'EUR'),
  area('IT-Calabria', 'Italy (Calabria)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-Centre-North', 'Italy (Centre-North)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-Centre-South', 'Italy (Centre-South)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-North', 'Italy (North)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-Sardinia', 'Italy (Sardinia)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-Sicily', 'Italy (Sicily)', 'IT', 'Europe/Rome', 'EUR'),
  area('IT-South', 'Italy (South)', 'IT', 'Europe/Rome', 'EUR'),
  area('LT', 'Lithuania', 'LT', 'Europe/Vilnius', 'EUR'),
  area('LV', 'Latvia', 'LV', 'Europe/Riga', 'EUR'),
  area('ME', 'Montenegro', 'ME', 'Europe/Podgorica', 'EUR'),
  area('MK', 'North Macedonia', 'MK', 'Europe/Skopje', 'EUR'),
  area('NL', 'Netherlands', 'NL', 'Europe/Amsterdam', 'EUR'),
  area('NO1', 'Norway (Oslo)', 'NO', 'Europe/Oslo', 'NOK'),
  area('NO2', 'Norway (Kristiansand)', 'NO', 'Europe/Oslo', 'NOK'),
  area('NO3', 'Norway (Trondheim)', 'NO', 'Europe/Oslo', 'NOK'),
  area('NO4', 'Norway (Tromsø)', 'NO', 'Europe/Oslo', 'NOK'),
  area('NO5', 'Norway (Bergen)', 'NO', 'Europe/Oslo', 'NOK'),
  area('PL', 'Poland', 'PL', 'Europe/Warsaw', 'PLN'),
  area('PT', 'Portugal', 'PT', 'Europe/Lisbon', 'EUR'),
  area('RO', 'Romania', 'RO', 'Europe/Bucharest', 'RON'),
  area('RS', 'Serbia', 'RS', 'Europe/Belgrade', 'EUR'),
  area('SE1', 'Sweden (Luleå)', 'SE', 'Europe/Stockholm', 'SEK'),
  area('SE2', 'Sweden (Sundsvall)', 'SE', 'Europe/Stockholm', 'SEK'),
  area('SE3', 'Sweden (Stockholm)', 'SE', 'Europe/Stockholm', 'SEK'),
  area('SE4', 'Sweden (Malmö)', 'SE', 'Europe/Stockholm', 'SEK'),
  area('SI', 'Slovenia', 'SI', 'Europe/Ljubljana', 'EUR'),
  area('SK', 'Slovakia', 'SK', 'Europe/Bratislava', 'EUR'),
];

export const findPriceArea = (code: string): PriceArea | undefined =>
  priceAreas.find((known) => known.code.toLowerCase() === code.trim().toLowerCase());
