import type { Location, Slot } from '@lowtide/contract';
import {
  contains,
  floorTo,
  fromIsoSpan,
  HOUR,
  overlapMs,
  priceAt,
  withinLimit,
  type Interval,
  type Price,
} from '@lowtide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePrices } from '@/hooks/use-prices';
import { useColors } from '@/theme';
import { Column, Row } from '../base/layout';
import { CardTitle } from '../base/Section';
import { Bar } from './Bar';
import { DASH_PATTERN, Legend } from './Legend';
import { Readout } from './Readout';
import { TimeChart } from './TimeChart';

interface PriceChartProps {
  title: string;
  location: Location;
  span: Interval;
  height: number;
  priceLimit: number | null;
  /** If given, the bars of these slots are highlighted instead of those within `priceLimit`. */
  slots?: Slot[];
}

export function PriceChart({ title, location, span, height, priceLimit, slots }: PriceChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const { currency, timeZone } = location;
  const { formatPrice, formatPriceUnit } = useNumberFormatters();
  const { formatDate, formatTimeRange, formatDayAndTime } = useDateFormatters(timeZone);
  const [touchedHour, setTouchedHour] = useState<number>();

  const prices = usePrices(location).filter((price) => overlapMs(price, span) > 0);
  const values = prices.map(({ pricePerKwh }) => pricePerKwh);
  const plannedSpans = slots?.map(fromIsoSpan);

  function getBarColor(price: Price) {
    if (plannedSpans)
      return plannedSpans.some((slot) => overlapMs(slot, price) > 0)
        ? colors.blue.vivid
        : colors.neutral.vivid;
    return priceLimit === null || withinLimit(price.pricePerKwh, priceLimit)
      ? colors.green.vivid
      : colors.neutral.vivid;
  }

  function describeHour(hourStart: number) {
    const price = priceAt(prices, hourStart);
    const priceText = price === null ? t('chart.noPrice') : formatPrice(price, currency);
    return `${formatDate(hourStart, 'EEE')} ${formatTimeRange(hourStart, hourStart + HOUR)} · ${priceText}`;
  }

  const description =
    values.length === 0
      ? t('chart.noPrice')
      : t('chart.pricesDescription', {
          from: formatDayAndTime(span.from),
          to: formatDayAndTime(span.to),
          min: formatPrice(Math.min(...values), currency),
          max: formatPrice(Math.max(...values), currency),
        });

  return (
    <Column gap="sm">
      <Row>
        <CardTitle title={title} />
        <Readout
          value={touchedHour ? describeHour(touchedHour) : undefined}
          hint={t('chart.touchHint')}
        />
      </Row>
      <TimeChart
        description={description}
        span={span}
        timeZone={timeZone}
        height={height}
        leftAxis={{ values, unit: formatPriceUnit(currency) }}
        cursorAt={touchedHour && touchedHour + HOUR / 2}
        onTouch={(at) => setTouchedHour(floorTo(at, HOUR))}
      >
        {({ x, yLeft: y }) => (
          <>
            {prices.map((price) => (
              <Bar
                key={price.from}
                x={x}
                y={y}
                span={price}
                value={price.pricePerKwh}
                fill={getBarColor(price)}
              />
            ))}
            {plannedSpans?.map(({ from, to }) => (
              <Rect
                key={from}
                x={x(from)}
                y={height + 2}
                width={x(to) - x(from)}
                height={4}
                rx={2}
                fill={colors.blue.vivid}
              />
            ))}
            {priceLimit !== null && (
              <Line
                x1={x(span.from)}
                x2={x(span.to)}
                y1={y(priceLimit)}
                y2={y(priceLimit)}
                stroke={colors.green.strong}
                strokeWidth={1.5}
                strokeDasharray={DASH_PATTERN}
              />
            )}
            {contains(span, now) && (
              <>
                <Line
                  x1={x(now)}
                  x2={x(now)}
                  y1={4}
                  y2={height}
                  stroke={colors.text}
                  strokeWidth={1.5}
                />
                <Circle cx={x(now)} cy={4} r={3.5} fill={colors.text} />
              </>
            )}
          </>
        )}
      </TimeChart>
      <Legend
        items={[
          { shape: 'dot', color: colors.text, label: t('chart.now') },
          { shape: 'line', color: colors.blue.vivid, label: t('chart.charging'), isHidden: !slots },
          {
            shape: 'bar',
            color: colors.green.vivid,
            label: t('chart.withinLimit'),
            isHidden: slots !== undefined || priceLimit === null,
          },
          {
            shape: 'dashedLine',
            color: colors.green.strong,
            label: t('chart.limit', { price: formatPrice(priceLimit ?? 0, currency) }),
            isHidden: priceLimit === null,
          },
        ]}
      />
    </Column>
  );
}
