/** Typical figures for common EVs. They vary by version and year, so the form leaves them editable. */
import type { Car, Phases } from '@lowtide/contract';

export type CarModel = Pick<Car, 'make' | 'model' | 'batteryKwh' | 'maxChargeKw' | 'phases'>;

/** Unless stated, a model charges at 11 kW on three phases. */
type Figures = [batteryKwh: number, maxChargeKw?: number, phases?: Phases];

interface Maker {
  /** World manufacturer identifiers: the first three characters of a VIN. */
  wmis: string[];
  models: Record<string, Figures>;
}

const MAKERS: Record<string, Maker> = {
  Audi: {
    wmis: ['WAU', 'WA1'],
    models: { 'Q4 e-tron': [77], 'Q6 e-tron': [95], 'Q8 e-tron': [106] },
  },
  BMW: {
    wmis: ['WBA', 'WBY', 'WB5'],
    models: { i3: [38], i4: [81], iX1: [65], iX3: [74], iX: [105] },
  },
  BYD: { wmis: ['LGX', 'LC0'], models: { 'Atto 3': [60], Dolphin: [60], Seal: [82] } },
  Citroën: { wmis: ['VR7', 'VF7'], models: { 'ë-C3': [44, 7.4, 1], 'ë-C4': [46, 7.4, 1] } },
  Cupra: { wmis: ['VSS'], models: { Born: [58], Tavascan: [77] } },
  Dacia: { wmis: ['UU1'], models: { Spring: [27, 6.6, 1] } },
  Fiat: { wmis: ['ZFA'], models: { '500e': [37], '600e': [51] } },
  Ford: { wmis: ['WF0', '3FM'], models: { Explorer: [77], 'Mustang Mach-E': [91] } },
  Hyundai: {
    wmis: ['KMH', 'KM8', 'TMA'],
    models: { 'Ioniq 5': [77], 'Ioniq 6': [77], 'Kona Electric': [65] },
  },
  Kia: {
    wmis: ['KNA', 'KND', 'KNE'],
    models: { EV3: [81], EV6: [77], EV9: [100], 'Niro EV': [65] },
  },
  'Mercedes-Benz': {
    wmis: ['W1K', 'W1N', 'WDD'],
    models: { EQA: [67], EQB: [67], EQC: [80], EQE: [89] },
  },
  MG: { wmis: ['LSJ'], models: { MG4: [64], MG5: [61], 'ZS EV': [72] } },
  Mini: { wmis: ['WMW'], models: { 'Cooper SE': [49], 'Countryman E': [65] } },
  Nissan: { wmis: ['SJN', 'JN1', '1N4'], models: { Ariya: [87, 22], Leaf: [40, 6.6, 1] } },
  Opel: {
    wmis: ['VXK', 'W0V', 'W0L'],
    models: { 'Corsa Electric': [46, 7.4, 1], 'Mokka Electric': [51, 7.4, 1] },
  },
  Peugeot: {
    wmis: ['VR3', 'VF3'],
    models: { 'e-208': [46, 7.4, 1], 'e-2008': [51, 7.4, 1], 'e-3008': [73] },
  },
  Polestar: { wmis: ['LPS', 'YSM', 'YSR'], models: { '2': [79], '3': [107], '4': [94] } },
  Renault: {
    wmis: ['VF1', 'VYS'],
    models: { '5 E-Tech': [52], 'Megane E-Tech': [60, 22], Zoe: [52, 22] },
  },
  Škoda: { wmis: ['TMB'], models: { Elroq: [77], Enyaq: [77] } },
  Tesla: {
    wmis: ['5YJ', '7SA', 'LRW', 'XP7'],
    models: { 'Model 3': [75], 'Model S': [95], 'Model X': [95], 'Model Y': [75] },
  },
  Toyota: { wmis: ['JTM'], models: { bZ4X: [64] } },
  Volkswagen: {
    wmis: ['WVW', 'WVG', 'WV1', 'WV2'],
    models: { 'ID.3': [58], 'ID.4': [77], 'ID.7': [77], 'ID. Buzz': [77] },
  },
  Volvo: {
    wmis: ['YV1', 'YV4', 'LVY'],
    models: { EX30: [69], EX40: [82], EX90: [111], 'XC40 Recharge': [78] },
  },
};

/** `vin` must be in upper case. Returns an empty list for an unknown maker. */
export function findModelsByVin(vin: string): CarModel[] {
  return Object.entries(MAKERS)
    .filter(([, { wmis }]) => wmis.includes(vin.slice(0, 3)))
    .flatMap(([make, { models }]) =>
      Object.entries(models).map(([model, [batteryKwh, maxChargeKw = 11, phases = 3]]) => ({
        make,
        model,
        batteryKwh,
        maxChargeKw,
        phases,
      })),
    );
}
