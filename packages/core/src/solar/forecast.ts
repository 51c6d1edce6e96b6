import { getPosition } from 'suncalc';
import { DAY, HOUR, type Interval } from '../time';
import { clearnessIndex, daytimeCelsius, diffuseShare } from './climate';

export interface Panels {
  lat: number;
  lon: number;
  pvKwp: number;
  pvTilt: number;
  pvAzimuth: number;
}

/** Irradiance is in W/m². */
const SOLAR_CONSTANT = 1361;
const GROUND_ALBEDO = 0.2;
const SYSTEM_LOSS = 0.14;
const LOSS_PER_CELSIUS = 0.004;
const WARMING_PER_IRRADIANCE = 0.04;
/** The part of scattered light that the glass lets in. */
const DIFFUSE_TRANSMITTANCE = 0.93;

/** Any year of 365 days will do. */
const MODEL_YEAR = Date.UTC(2025, 0, 1);

const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

/** The panels' mean output over an hour or less of a typical day. It knows no weather. */
export function solarWatts(panels: Panels, { from, to }: Interval): number {
  const { lat, lon, pvKwp, pvTilt, pvAzimuth } = panels;
  const middle = new Date((from + to) / 2);
  const { altitude, azimuth } = getPosition(middle, lat, lon);
  if (altitude <= 0) return 0;

  const day = (middle.getTime() - Date.UTC(middle.getUTCFullYear(), 0, 1)) / DAY;
  const clearness = clearnessIndex(lat, day);
  const aboveAir = SOLAR_CONSTANT * (1 + 0.033 * cos((360 * day) / 365)) * sin(altitude);
  const global = aboveAir * clearness;
  const diffuse = global * diffuseShare(clearness);
  // A low sun shines through more air, so direct light gathers around noon.
  const beam = (global - diffuse) * 1.2 * Math.exp(-0.09 / sin(altitude));

  // Hay and Davies: part of the scattered light comes from the sun's direction.
  const circumsolar = (diffuse * beam) / aboveAir;
  const facing =
    sin(altitude) * cos(pvTilt) + cos(altitude) * sin(pvTilt) * cos(azimuth - pvAzimuth);
  // Glass reflects light that strikes it at a slant (the ASHRAE model).
  const entering = Math.max(0, facing - 0.05 * (1 - facing));
  const fromSun = ((beam + circumsolar) * entering) / sin(altitude);
  const fromSky = ((diffuse - circumsolar) * (1 + cos(pvTilt))) / 2;
  const fromGround = (global * GROUND_ALBEDO * (1 - cos(pvTilt))) / 2;
  const irradiance = fromSun + DIFFUSE_TRANSMITTANCE * (fromSky + fromGround);

  const cellCelsius = daytimeCelsius(lat, day) + WARMING_PER_IRRADIANCE * irradiance;
  const efficiency = (1 - LOSS_PER_CELSIUS * (cellCelsius - 25)) * (1 - SYSTEM_LOSS);
  return Math.round(pvKwp * irradiance * efficiency);
}

/** Watts for each hour of the year, from 00:00 UTC on 1 January. */
export const solarYear = (panels: Panels) =>
  Array.from({ length: 365 * 24 }, (_, hour) => {
    const from = MODEL_YEAR + hour * HOUR;
    return solarWatts(panels, { from, to: from + HOUR });
  });
