import { z } from 'zod';
import { findPriceArea } from './areas';
import {
  clearable,
  compactCode,
  decimal,
  Email,
  Id,
  Instant,
  line,
  Phases,
  typedText,
  whole,
} from './fields';
import { reporting } from './problems';

export const Role = z.enum(['owner', 'member']);
export type Role = z.infer<typeof Role>;

export const Location = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  country: z.string(),
  priceArea: z.string(),
  timeZone: z.string(),
  gridFeePerKwh: z.number(),
  currency: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  mainFuseAmps: z.number(),
  phases: Phases,
  voltage: z.number(),
  createdAt: Instant,
  /** The role of whoever asked. */
  role: Role,
});
export type Location = z.infer<typeof Location>;

export const AreaCode = typedText((text) => findPriceArea(text)?.code ?? { kind: 'priceArea' });
export const CurrencyCode = compactCode(/^[A-Z]{3}$/, { kind: 'currency' });

const TimeZone = typedText((timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return { kind: 'timeZone' };
  }
});

export const CoordinatesInput = z.object({ lat: decimal(-90, 90), lon: decimal(-180, 180) });

const LocationFields = z
  .object({
    name: line(60),
    country: compactCode(/^[A-Z]{2}$/, { kind: 'country' }),
    priceArea: AreaCode,
    timeZone: TimeZone,
    gridFeePerKwh: decimal(0, 200),
    currency: CurrencyCode,
    lat: clearable(CoordinatesInput.shape.lat),
    lon: clearable(CoordinatesInput.shape.lon),
    mainFuseAmps: whole(6, 250),
    phases: Phases,
    voltage: whole(100, 260),
  })
  .partial();

const bothOrNeither = ({ lat, lon }: { lat?: number | null; lon?: number | null }) =>
  typeof lat === typeof lon;
const halfCoordinates = reporting({ kind: 'bothCoordinates' }, 'lon');

/** Left out, country, time zone and currency follow the area; the fuse is 3×16 A and the fee 0. */
export const LocationInput = LocationFields.extend({ name: line(60), priceArea: AreaCode }).refine(
  bothOrNeither,
  halfCoordinates,
);
export const LocationPatch = LocationFields.refine(bothOrNeither, halfCoordinates);

export const Membership = z.object({
  id: Id,
  locationId: Id,
  userId: Id.nullable(),
  displayName: z.string().nullable(),
  role: Role,
  invitedEmail: z.string(),
  status: z.enum(['pending', 'active']),
});
export type Membership = z.infer<typeof Membership>;

export const InvitationInput = z.object({ email: Email });
