import {
  SolarForecast,
  Strategy,
  StrategyInput,
  StrategyPreview,
  StrategyPreviewInput,
  type ModeSettings,
} from '@lowtide/contract';
import { deliveredKwh, previewStrategy, solarYear, toIso } from '@lowtide/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { connectorsOf, loadLocationStations } from '../chargers/stations';
import { locations, type LocationRow } from '../db/schema';
import { memberOf, ownerOf } from '../http/access';
import { params, type Api, type RouteContext } from '../http/api';
import { Refusal } from '../http/refusal';
import { coordinatesOf, loadLocation } from '../locations/locations';
import { editLocation } from './changes';
import { siteFacts } from './facts';

/** For a preview before any charger is paired. */
const USUAL_CHARGER_KW = 11;

const neverSaved = {
  priceLimit: null,
  readyBy: null,
  targetKwh: null,
  pvKwp: null,
  pvTilt: null,
  pvAzimuth: null,
  minGridKw: null,
  scheduleStart: null,
  scheduleEnd: null,
};

const strategyView = ({ id, strategy }: LocationRow): Strategy => ({
  ...neverSaved,
  ...strategy?.settings.priceLimit,
  ...strategy?.settings.solar,
  ...strategy?.settings.scheduled,
  locationId: id,
  mode: strategy?.mode ?? null,
  updatedAt: strategy && toIso(strategy.savedAt),
});

function withStrategy(location: LocationRow, chosen: ModeSettings, savedAt: number): LocationRow {
  if (chosen.mode === 'solar' && !coordinatesOf(location))
    throw new Refusal('coordinatesRequired', 'lat');
  const settings = { ...location.strategy?.settings, [chosen.mode]: chosen };
  return { ...location, strategy: { mode: chosen.mode, savedAt, settings } };
}

export function strategyRoutes(api: Api, context: RouteContext) {
  const { now } = context;

  api.get(
    '/locations/:id/strategy',
    {
      config: memberOf('location'),
      schema: {
        summary: 'The mode, and the settings of every mode',
        params,
        response: { 200: Strategy },
      },
    },
    async ({ params }) => strategyView(await loadLocation(context, params.id)),
  );

  api.put(
    '/locations/:id/strategy',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Choose a mode and save its settings',
        params,
        body: StrategyInput,
        response: { 200: Strategy },
      },
    },
    ({ params: { id }, body }) =>
      editLocation(context, id, async ({ db }, before) => {
        const location = withStrategy(before, body, now());
        await db.update(locations).set({ strategy: location.strategy }).where(eq(locations.id, id));
        return strategyView(location);
      }),
  );

  api.post(
    '/locations/:id/strategy/preview',
    {
      config: memberOf('location'),
      schema: {
        summary: 'What settings would do, without saving them',
        params,
        body: StrategyPreviewInput,
        response: { 200: StrategyPreview },
      },
    },
    async ({ params: { id }, body }) => {
      const location = await loadLocation(context, id);
      const { lat = location.lat, lon = location.lon, ...settings } = body;
      const site = await siteFacts(
        context,
        withStrategy({ ...location, lat, lon }, settings, now()),
      );
      const connectors = connectorsOf(await loadLocationStations(context, id));
      const connector = connectors.find((it) => it.pluggedInAt !== null) ?? connectors[0];
      const lone = {
        car: connector?.car ?? null,
        chargerKw: connector?.station.maxKw ?? USUAL_CHARGER_KW,
        switchesPhases: connector?.station.switchesPhases,
        pluggedInAt: now(),
        deliveredKwh: connector ? deliveredKwh(connector.meter) : 0,
      };
      return previewStrategy(site, lone, now());
    },
  );

  api.get(
    '/locations/:id/solar-forecast',
    {
      config: memberOf('location'),
      schema: {
        summary: 'A typical year of the saved panels; empty if none are saved',
        params,
        response: { 200: z.array(SolarForecast) },
      },
    },
    async ({ params: { id: locationId } }) => {
      const location = await loadLocation(context, locationId);
      const [coordinates, panels] = [coordinatesOf(location), location.strategy?.settings.solar];
      if (!coordinates || panels?.mode !== 'solar') return [];
      return solarYear({ ...coordinates, ...panels }).map((acWatts, hourOfYear) => ({
        locationId,
        hourOfYear,
        acWatts,
      }));
    },
  );
}
