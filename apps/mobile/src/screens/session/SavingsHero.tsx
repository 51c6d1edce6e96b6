import type { SessionDetail } from '@lowtide/contract';
import { addAmounts } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, KeyFigure, ProgressBar, Row, Text } from '@/components';
import { SessionBadge } from '@/components/domain/badges';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';

export function SavingsHero({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatKw } = useNumberFormatters();
  const { formatTime } = useDateFormatters(session.timeZone);
  const { cost, baselineCost, savings, currency, baseline } = session;

  const extraCost = session.incomplete ? 0 : addAmounts([cost, -baselineCost]);
  const maxAmount = Math.max(0.01, cost, baselineCost);
  const costBars = [
    { label: t('session.cost'), amount: cost, tone: 'green' },
    { label: t('session.baseline'), amount: baselineCost, tone: 'neutral' },
  ] as const;

  return (
    <Card>
      <KeyFigure
        label={t('session.saved')}
        value={formatMoney(savings, currency)}
        tone={savings > 0 ? 'green' : undefined}
        accessory={
          <>
            <SessionBadge session={session} />
            {savings > 0 && baselineCost > 0 && (
              <Badge
                tone="green"
                icon="trending-down"
                label={t('session.percentLess', { percent: formatPercent(savings / baselineCost) })}
              />
            )}
          </>
        }
      />
      {costBars.map(({ label, amount, tone }) => (
        <Column key={label} gap="xs" accessible>
          <Row>
            <Text tone="neutral" grow>
              {label}
            </Text>
            <Text variant="action">{formatMoney(amount, currency)}</Text>
          </Row>
          <ProgressBar fraction={amount / maxAmount} tone={tone} />
        </Column>
      ))}
      <Divider />
      <Text>
        {t(session.status === 'active' ? 'session.comparisonSoFar' : 'session.comparison', {
          time: formatTime(baseline.startsAt),
          power: formatKw(baseline.kw),
          baseline: formatMoney(baselineCost, currency),
          cost: formatMoney(cost, currency),
        })}
        {extraCost > 0 &&
          ` ${t('session.extraCost', { amount: formatMoney(extraCost, currency) })}`}
      </Text>
    </Card>
  );
}
