import { useTranslation } from 'react-i18next';
import { Button, Intro, ScreenBody } from '@/components';
import { ConnectorList } from '@/components/domain/ConnectorList';
import type { ChargerSummary } from '@/store/charger-cache';

export function PairedCharger({
  charger,
  onDone,
}: {
  charger: ChargerSummary;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ScreenBody footer={<Button label={t('common.continue')} onPress={onDone} />}>
      <Intro
        title={t('pairing.foundHeadline')}
        text={t('pairing.foundText', { count: charger.connectors.length })}
      />
      <ConnectorList charger={charger} />
    </ScreenBody>
  );
}
