import { z } from 'zod';
import { clearable, compactCode, decimal, Id, line, Phases, whole } from './fields';

export const Car = z.object({
  id: Id,
  ownerId: Id,
  vin: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  year: z.number().nullable(),
  batteryKwh: z.number(),
  maxChargeKw: z.number(),
  phases: Phases,
});
export type Car = z.infer<typeof Car>;

export const Vin = compactCode(/^[A-HJ-NPR-Z\d]{17}$/, { kind: 'vin' });

export const CarInput = z.object({
  vin: clearable(Vin),
  make: line(40),
  model: line(60),
  year: clearable(whole(1990, 2100)),
  batteryKwh: decimal(5, 250),
  maxChargeKw: decimal(1, 350),
  phases: Phases.optional(),
});
export const CarPatch = CarInput.partial();

export const carName = (car: Pick<Car, 'make' | 'model'>) => `${car.make} ${car.model}`;
