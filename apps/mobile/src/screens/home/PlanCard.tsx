import type { Plan } from '@lowtide/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '@/components';
import { PlanChart } from '@/components/charts/PlanChart';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { usePriceLimit } from '@/hooks/use-prices';
import { useChargeCommand } from './use-charge-command';

interface PlanCardProps extends LocationProps {
  connectorId: string;
  plan: Plan;
  /** The main button reads Start, so this card offers the Stop that cancels the plan. */
  isWaiting: boolean;
}

export const PlanCard = memo(function PlanCard({
  location,
  connectorId,
  plan,
  isWaiting,
}: PlanCardProps) {
  const { t } = useTranslation();
  const priceLimit = usePriceLimit(location.id);
  const { sendCommand, canSend } = useChargeCommand(connectorId);
  return (
    <Card>
      <PlanChart title={t('home.plan')} location={location} plan={plan} priceLimit={priceLimit} />
      {isWaiting && plan.slots.length > 0 && (
        <Button
          variant="tinted"
          tone="neutral"
          label={t('home.cancelPlan')}
          disabled={!canSend}
          onPress={() => sendCommand('stop')}
        />
      )}
    </Card>
  );
});
