import { useTranslation } from 'react-i18next';
import { Button, Card } from '@/components';
import { PlanChart } from '@/components/charts/PlanChart';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { usePriceLimit } from '@/hooks/use-prices';
import type { ConnectorSummary } from '@/store/charger-cache';
import { useChargeCommand } from './use-charge-command';

export function PlanCard({
  location,
  connector: { id, plan, action },
}: LocationProps & { connector: ConnectorSummary }) {
  const { t } = useTranslation();
  const priceLimit = usePriceLimit(location.id);
  const { sendCommand, canSend } = useChargeCommand(id);
  // While the main button reads Start, this card offers the Stop that cancels the plan.
  const canCancel = action === 'start' && plan.slots.length > 0;
  return (
    <Card>
      <PlanChart title={t('home.plan')} location={location} plan={plan} priceLimit={priceLimit} />
      {canCancel && (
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
}
