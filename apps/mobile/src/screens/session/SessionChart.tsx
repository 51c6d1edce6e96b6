import type { SessionDetail } from '@lowtide/contract';
import { fromIsoSpan, MINUTE, priceAt } from '@lowtide/core';
import { area, curveStepAfter } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { Card, CardTitle, Column } from '@/components';
import type { Scale } from '@/components/charts/axes';
import { Bar } from '@/components/charts/Bar';
import { DASH_PATTERN, Legend } from '@/components/charts/Legend';
import { Readout } from '@/components/charts/Readout';
import { TimeChart } from '@/components/charts/TimeChart';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useColors } from '@/theme';

/** Long enough for the time labels to differ. */
const MIN_SPAN_MS = 4 * MINUTE;

interface CurvePoint {
  at: number;
  /** Null is a gap in the readings. */
  powerKw: number | null;
}

export function SessionChart({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatKw, formatPrice, formatPriceUnit } = useNumberFormatters();
  const { formatDayAndTime } = useDateFormatters(session.timeZone);
  const [touchedAt, setTouchedAt] = useState<number>();

  const { currency } = session;
  const prices = session.prices.map(fromIsoSpan);
  const baseline = fromIsoSpan(session.baseline);
  const curve = session.curve.map(({ at, powerKw }): CurvePoint => ({
    at: Date.parse(at),
    powerKw,
  }));
  const from = Date.parse(session.pluggedInAt);
  const unpluggedAt = session.unpluggedAt ? Date.parse(session.unpluggedAt) : 0;
  const to = Math.max(from + MIN_SPAN_MS, baseline.to, unpluggedAt, curve.at(-1)?.at ?? 0);

  function describeInstant(at: number) {
    const { powerKw = 0 } = curve.findLast((point) => point.at <= at) ?? {};
    const price = priceAt(prices, at);
    return [
      formatDayAndTime(at),
      powerKw === null ? t('chart.noReading') : formatKw(powerKw),
      price === null ? t('chart.noPrice') : `${formatPrice(price, currency)}/kWh`,
    ].join(' · ');
  }

  return (
    <Card gap="sm">
      <Column>
        <CardTitle title={t('session.chartTitle')} />
        <Readout
          value={touchedAt ? describeInstant(touchedAt) : undefined}
          hint={t('session.chartHint')}
        />
      </Column>
      <TimeChart
        description={t('session.chartDescription', {
          from: formatDayAndTime(from),
          to: formatDayAndTime(to),
          power: formatKw(session.peakKw),
        })}
        span={{ from, to }}
        timeZone={session.timeZone}
        height={164}
        leftAxis={{ values: [session.peakKw, baseline.kw], unit: 'kW', tone: 'blue' }}
        rightAxis={{
          values: prices.map(({ pricePerKwh }) => pricePerKwh),
          unit: formatPriceUnit(currency),
        }}
        cursorAt={touchedAt}
        onTouch={setTouchedAt}
      >
        {({ x, yLeft, yRight }) => (
          <>
            {prices.map((price) => (
              <Bar
                key={price.from}
                x={x}
                y={yRight}
                span={price}
                value={price.pricePerKwh}
                fill={colors.neutral.border}
              />
            ))}
            <PowerCurve curve={curve} x={x} y={yLeft} />
            <Rect
              x={x(baseline.from)}
              y={yLeft(baseline.kw)}
              width={x(baseline.to) - x(baseline.from)}
              height={yLeft(0) - yLeft(baseline.kw)}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray={DASH_PATTERN}
            />
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { shape: 'line', color: colors.blue.vivid, label: t('session.power') },
          { shape: 'dashedLine', color: colors.text, label: t('session.rightAway') },
          { shape: 'bar', color: colors.neutral.border, label: t('home.price') },
        ]}
      />
    </Card>
  );
}

function PowerCurve({ curve, x, y }: { curve: CurvePoint[]; x: Scale; y: Scale }) {
  const { blue } = useColors();
  // d3 ends a segment at its last defined point, so the step before a gap needs an explicit end.
  const points = curve.flatMap((point, index) =>
    point.powerKw === null
      ? [{ at: point.at, powerKw: curve[index - 1]?.powerKw ?? null }, point]
      : point,
  );
  const drawArea = area<CurvePoint>()
    .defined(({ powerKw }) => powerKw !== null)
    .curve(curveStepAfter)
    .x(({ at }) => x(at))
    .y0(y(0))
    .y1(({ powerKw }) => y(powerKw ?? 0));

  return (
    <>
      <Path d={drawArea(points) ?? ''} fill={blue.vivid} fillOpacity={0.35} />
      <Path
        d={drawArea.lineY1()(points) ?? ''}
        fill="none"
        stroke={blue.vivid}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </>
  );
}
