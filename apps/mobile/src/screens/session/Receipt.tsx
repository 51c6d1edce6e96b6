import type { SessionDetail } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardTitle, Divider, Row, Text } from '@/components';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';

export function Receipt({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { formatFixed, formatMoney, formatPrice, formatPriceUnit } = useNumberFormatters();
  const { formatDate, formatTime } = useDateFormatters(session.timeZone);
  const { hours, currency } = session;
  if (hours.length === 0) return null;

  return (
    <Card gap="sm">
      <CardTitle title={t('session.receipt')} />
      <ReceiptRow
        variant="caption"
        cells={[t('session.hour'), 'kWh', formatPriceUnit(currency), t('session.cost')]}
      />
      {hours.map(({ startsAt, energyKwh, pricePerKwh, cost }) => (
        <ReceiptRow
          key={startsAt}
          variant="body"
          cells={[
            `${formatDate(startsAt, 'EEE')} ${formatTime(startsAt)}`,
            formatFixed(energyKwh, 3),
            pricePerKwh === null ? t('chart.noPrice') : `× ${formatFixed(pricePerKwh, 4)}`,
            cost === null ? '–' : formatMoney(cost, currency),
          ]}
        />
      ))}
      <Divider />
      <ReceiptRow
        variant="label"
        cells={[
          t('session.total'),
          formatFixed(session.energyKwh, 3),
          '',
          formatMoney(session.cost, currency),
        ]}
      />
      <Text variant="caption" tone="neutral">
        {t('session.priceContents', { fee: formatPrice(session.gridFeePerKwh, currency) })}
      </Text>
    </Card>
  );
}

const COLUMN_WEIGHTS = [6, 4, 6, 7];

function ReceiptRow({
  cells,
  variant,
}: {
  cells: string[];
  variant: 'caption' | 'body' | 'label';
}) {
  return (
    <Row gap="none" accessible>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          tone={variant === 'caption' ? 'neutral' : undefined}
          align={index === 0 ? 'left' : 'right'}
          style={[styles.cell, { flex: COLUMN_WEIGHTS[index] }]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { fontVariant: ['tabular-nums'] } });
