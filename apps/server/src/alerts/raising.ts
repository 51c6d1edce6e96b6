import { alertKindOf, carName } from '@lowtide/contract';
import { localTime, type RaisedAlert } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import type { Station } from '../chargers/stations';
import type { Context } from '../context';
import { alerts, memberships, users, type AlertDetails, type LocationRow } from '../db/schema';
import { enqueueDelivery } from '../mail/outbox';

function detailsOf(
  { chargerId, connectorId, target }: RaisedAlert,
  location: LocationRow,
  stations: Station[],
): AlertDetails {
  const station = stations.find(({ id }) => id === chargerId);
  const car = station?.connectors.find(({ id }) => id === connectorId)?.car;
  return {
    location: location.name,
    currency: location.currency,
    charger: station?.name ?? '',
    car: car ? carName(car) : null,
    readyBy: target ? localTime(Date.parse(target.readyAt), location.timeZone) : '',
    shortfallKwh: target?.shortfallKwh ?? 0,
    cost: target?.cost ?? null,
  };
}

/** Stores each alert once for everyone in the household, and sends it to those who want its kind. */
export async function raiseAlerts(
  context: Context,
  location: LocationRow,
  stations: Station[],
  raised: RaisedAlert[],
) {
  if (raised.length === 0) return;
  const { db, now, announce } = context;
  const household = await db
    .select({ userId: users.id, wants: users.notifications })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.locationId, location.id));

  const rows = raised.flatMap((alert) =>
    household.map(({ userId, wants }) => ({
      userId,
      locationId: location.id,
      cause: alert.cause,
      occasion: alert.occasion,
      details: detailsOf(alert, location, stations),
      read: !wants[alertKindOf[alert.cause]],
      createdAt: now(),
    })),
  );
  for (const { id, userId, read } of await db
    .insert(alerts)
    .values(rows)
    .onConflictDoNothing()
    .returning()) {
    if (read) continue;
    await enqueueDelivery(context, 'alert', { alertId: id });
    announce({ about: 'alert', userId, id });
  }
}
