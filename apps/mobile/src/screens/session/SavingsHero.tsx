import type { SessionDetail } from '@lowtide/contract';
import { addAmounts } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, KeyFigure, ProgressBar, Row, Text } from '@/components';
import { SessionBadge } from '@/components/domain/badges';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';

export function SavingsHero({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useNumberFormatters();
  const { cost, baselineCost, savings, currency } = session;

  const maxAmount = Math.max(cost, baselineCost);
  const costBars = [
    { label: t('session.cost'), amount: cost, tone: 'green' },
    { label: t('session.baseline'), amount: baselineCost, tone: 'neutral' },
  ] as const;

  return (
    <Card>
      <KeyFigure
        label={t(session.status === 'active' ? 'session.savedSoFar' : 'session.saved')}
        value={formatMoney(savings, currency)}
        tone={savings > 0 ? 'green' : undefined}
        accessory={
          <>
            <SessionBadge session={session} />
            {savings > 0 && cost >= 0 && (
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
          {maxAmount > 0 && <ProgressBar fraction={amount / maxAmount} tone={tone} />}
        </Column>
      ))}
      <Divider />
      <Comparison session={session} />
    </Card>
  );
}

function Comparison({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatKw } = useNumberFormatters();
  const { formatTime } = useDateFormatters(session.timeZone);
  const { cost, baselineCost, currency, baseline } = session;

  const outcome = cost < 0 ? 'earned' : 'paid';
  const sentences: string[] = [
    t('session.comparison', {
      time: formatTime(baseline.startsAt),
      power: formatKw(baseline.kw),
      baseline: formatMoney(baselineCost, currency),
    }),
    t(session.status === 'active' ? `session.${outcome}SoFar` : `session.${outcome}`, {
      amount: formatMoney(Math.abs(cost), currency),
    }),
  ];
  const extraCost = addAmounts([cost, -baselineCost]);
  if (extraCost > 0 && !session.incomplete)
    sentences.push(t('session.extraCost', { amount: formatMoney(extraCost, currency) }));
  return <Text>{sentences.join(' ')}</Text>;
}
