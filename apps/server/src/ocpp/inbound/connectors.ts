import { limits } from '@lowtide/contract';
import { blankMeter } from '@lowtide/core';
import { listCars } from '../../cars/cars';
import type { Station, StationConnector } from '../../chargers/stations';
import type { Context } from '../../context';
import { theRow } from '../../db/database';
import { batchInserts } from '../../db/rows';
import { connectors, meters } from '../../db/schema';

const insertConnector = batchInserts(connectors);
const insertMeter = batchInserts(meters);

/** A charger never says how many connectors it has, so each is learnt when it is first mentioned. */
export async function connectorNumbered(
  context: Context,
  station: Station,
  connectorNo: number,
): Promise<StationConnector | undefined> {
  const { db, announce } = context;
  const known = station.connectors.find((connector) => connector.connectorNo === connectorNo);
  const isAllowed =
    Number.isInteger(connectorNo) && connectorNo >= 1 && connectorNo <= limits.connectorsPerCharger;
  if (known || !isAllowed) return known;

  const cars = await listCars(context, station.location.ownerId);
  const car = cars.length === 1 ? theRow(cars) : null;
  const row = await insertConnector(db, {
    chargerId: station.id,
    connectorNo,
    carId: car?.id,
    statusAt: 0,
  });
  await insertMeter(db, { connectorId: row.id, state: blankMeter });
  const connector = {
    ...row,
    station,
    car,
    meter: { ...blankMeter },
    transaction: null,
    sessionId: null,
  };
  station.connectors.push(connector);
  announce({ about: 'charger', locationId: station.locationId, id: station.id });
  return connector;
}
