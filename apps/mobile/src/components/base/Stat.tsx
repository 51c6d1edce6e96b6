import type { ReactNode } from 'react';
import type { TextVariant, Tone } from '@/theme';
import { Column, Row } from './layout';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A row of small figures, each above its label. It wraps when the figures are long. */
export function StatRow({ stats }: { stats: StatProps[] }) {
  return (
    <Row wrap justify="space-between" align="flex-start">
      {stats.map(({ label, value, tone }) => (
        <Column key={label} accessible>
          <Text variant="action" tone={tone}>
            {value}
          </Text>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** A figure longer than this does not fit a small phone at the largest size. */
const MAX_FIGURE_LENGTH = 10;

/** The oversized figure that a card leads with. */
export function KeyFigure({
  label,
  value,
  unit,
  tone,
  accessory,
}: StatProps & { unit?: string; accessory?: ReactNode }) {
  const variant: TextVariant = value.length > MAX_FIGURE_LENGTH ? 'headline' : 'figure';
  return (
    <Column accessible>
      <Row gap="xs">
        <Text variant="overline" tone="neutral" grow>
          {label}
        </Text>
        {accessory}
      </Row>
      <Row gap="xs" align="baseline">
        <Text variant={variant} tone={tone}>
          {value}
        </Text>
        {unit !== undefined && <Text tone="neutral">{unit}</Text>}
      </Row>
    </Column>
  );
}
