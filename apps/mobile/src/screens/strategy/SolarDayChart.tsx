import type { StrategyPreview } from '@lowtide/contract';
import { contains, HOUR } from '@lowtide/core';
import { curveMonotoneX, line } from 'd3-shape';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { CardTitle, Divider, StatRow } from '@/components';
import { Bar } from '@/components/charts/Bar';
import { DASH_PATTERN, Legend } from '@/components/charts/Legend';
import { Readout } from '@/components/charts/Readout';
import { TimeChart } from '@/components/charts/TimeChart';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useColors } from '@/theme';

export function SolarDayChart({
  day,
  timeZone,
}: {
  day: NonNullable<StrategyPreview['solarDay']>;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatKw, formatKwh } = useNumberFormatters();
  const { formatTimeRange } = useDateFormatters(timeZone);
  const [touchedAt, setTouchedAt] = useState<number>();

  const hours = day.hours.map(({ startsAt, ...power }) => ({
    ...power,
    from: Date.parse(startsAt),
    to: Date.parse(startsAt) + HOUR,
  }));
  const touchedHour = hours.find((hour) => touchedAt !== undefined && contains(hour, touchedAt));
  const peakSolarKw = Math.max(...hours.map(({ solarKw }) => solarKw));
  const hasCharging = day.solarKwh + day.gridKwh > 0;

  return (
    <>
      <CardTitle title={t('solar.title')} />
      <Readout
        value={
          touchedHour &&
          t('solar.readout', {
            time: formatTimeRange(touchedHour.from, touchedHour.to),
            solar: formatKw(touchedHour.solarKw),
            charge: formatKw(touchedHour.chargeKw),
          })
        }
        hint={t(hasCharging ? 'solar.explanation' : 'solar.tooWeak')}
      />
      <TimeChart
        description={t('solar.description', { power: formatKw(peakSolarKw) })}
        span={{ from: hours[0]?.from ?? 0, to: hours.at(-1)?.to ?? 0 }}
        timeZone={timeZone}
        height={112}
        leftAxis={{
          values: [1, peakSolarKw, ...hours.map(({ chargeKw }) => chargeKw)],
          unit: 'kW',
        }}
        cursorAt={touchedAt}
        onTouch={setTouchedAt}
      >
        {({ x, yLeft: y }) => (
          <>
            {hours
              .filter(({ chargeKw }) => chargeKw > 0)
              .map((hour) => (
                <Fragment key={hour.from}>
                  {hour.chargeKw > hour.solarKw && (
                    <Bar x={x} y={y} span={hour} value={hour.chargeKw} fill={colors.blue.vivid} />
                  )}
                  {hour.solarKw > 0 && (
                    <Bar
                      x={x}
                      y={y}
                      span={hour}
                      value={Math.min(hour.solarKw, hour.chargeKw)}
                      fill={colors.amber.vivid}
                    />
                  )}
                </Fragment>
              ))}
            <Path
              d={
                line().curve(curveMonotoneX)(
                  hours.map(({ from, solarKw }) => [x(from + HOUR / 2), y(solarKw)]),
                ) ?? ''
              }
              fill="none"
              stroke={colors.amber.strong}
              strokeWidth={1.5}
              strokeDasharray={DASH_PATTERN}
            />
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { shape: 'dashedLine', color: colors.amber.strong, label: t('solar.panels') },
          { shape: 'bar', color: colors.amber.vivid, label: t('solar.fromSun') },
          { shape: 'bar', color: colors.blue.vivid, label: t('solar.fromGrid') },
        ]}
      />
      <Divider />
      <StatRow
        stats={[
          { label: t('solar.fromSun'), value: formatKwh(day.solarKwh), tone: 'amber' },
          { label: t('solar.fromGrid'), value: formatKwh(day.gridKwh), tone: 'blue' },
          { label: t('solar.peak'), value: formatKw(peakSolarKw) },
        ]}
      />
    </>
  );
}
