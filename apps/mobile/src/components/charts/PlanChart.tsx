import type { Location, Outlook, Plan } from '@lowtide/contract';
import { floorTo, HOUR } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePrices } from '@/hooks/use-prices';
import { capitalize } from '@/i18n/date-format';
import { listChargingPeriods } from '@/utils/charging-periods';
import { Badge } from '../base/Badge';
import { Column, Row } from '../base/layout';
import { PriceChart } from './PriceChart';

const MIN_SPAN_MS = 12 * HOUR;
const MAX_LISTED_PERIODS = 4;

/** Their period ends at the planning horizon, which is not when charging will stop. */
const OPEN_ENDED_OUTLOOKS: Outlook[] = ['immediate', 'manual', 'selfStarted', 'pricesMissing'];

interface PlanChartProps {
  title: string;
  location: Location;
  plan: Plan;
  priceLimit: number | null;
}

/** A plan on the coming price bars, with its charging periods listed below. */
export function PlanChart({ plan, ...props }: PlanChartProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatPeriod } = useDateFormatters(props.location.timeZone);
  const periods = listChargingPeriods(plan, now);
  const from = floorTo(now, HOUR);
  const to = Math.max(
    from + MIN_SPAN_MS,
    usePrices(props.location).at(-1)?.to ?? 0,
    periods.at(-1)?.to ?? 0,
  );
  const isOpenEnded = periods.length === 1 && OPEN_ENDED_OUTLOOKS.includes(plan.outlook);
  const hiddenCount = periods.length - MAX_LISTED_PERIODS;

  return (
    <Column gap="md">
      <PriceChart {...props} span={{ from, to }} height={88} slots={plan.slots} />
      {periods.length > 0 && (
        <Row wrap gap="xs">
          {periods.slice(0, MAX_LISTED_PERIODS).map((period) => (
            <Badge
              key={period.from}
              tone="blue"
              icon="flash"
              label={isOpenEnded ? t('chart.untilFull') : capitalize(formatPeriod(period, now))}
            />
          ))}
          {hiddenCount > 0 && <Badge label={t('chart.morePeriods', { count: hiddenCount })} />}
        </Row>
      )}
    </Column>
  );
}
