import type { Language, Session } from '@lowtide/contract';
import { localDate, localTime } from '@lowtide/core';
import { stringify } from 'csv-stringify/sync';

/** Swedish spreadsheets take the comma as the decimal mark, and so a semicolon between columns. */
const dialects = {
  en: {
    delimiter: ',',
    decimalMark: '.',
    headings: [
      'Started',
      'Ended',
      'Car',
      'Charger',
      'Connector',
      'Meter start (Wh)',
      'Meter stop (Wh)',
      'Energy (kWh)',
      'Cost',
      'Baseline cost',
      'Savings',
      'Currency',
      'Status',
    ],
    statuses: {
      active: 'Active',
      completed: 'Completed',
      failed: 'Failed',
      incomplete: 'Incomplete',
    },
  },
  sv: {
    delimiter: ';',
    decimalMark: ',',
    headings: [
      'Start',
      'Slut',
      'Bil',
      'Laddare',
      'Uttag',
      'Mätare start (Wh)',
      'Mätare slut (Wh)',
      'Energi (kWh)',
      'Kostnad',
      'Jämförelsekostnad',
      'Besparing',
      'Valuta',
      'Status',
    ],
    statuses: {
      active: 'Pågår',
      completed: 'Klar',
      failed: 'Avbröts',
      incomplete: 'Ofullständig',
    },
  },
};

function local(instant: string | null, timeZone: string) {
  return (
    instant &&
    `${localDate(Date.parse(instant), timeZone)} ${localTime(Date.parse(instant), timeZone)}`
  );
}

export function sessionsCsv(sessions: Session[], language: Language): string {
  const { delimiter, decimalMark, headings, statuses } = dialects[language];
  const rows = sessions.map((it) => [
    local(it.startedAt, it.timeZone),
    local(it.endedAt, it.timeZone),
    it.carName,
    it.chargerName,
    it.connectorNo,
    it.meterStartWh,
    it.meterStopWh,
    it.energyKwh,
    it.cost,
    it.baselineCost,
    it.savings,
    it.currency,
    statuses[it.incomplete ? 'incomplete' : it.status],
  ]);
  return stringify([headings, ...rows], {
    delimiter,
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet may split at the other delimiter, and would then find a formula behind it.
    quoted_match: /[,;]/,
    // A negative cost is a number, not a formula.
    cast: {
      number: (value) => ({
        value: String(value).replace('.', decimalMark),
        escape_formulas: false,
        quoted_match: [],
      }),
    },
  });
}
