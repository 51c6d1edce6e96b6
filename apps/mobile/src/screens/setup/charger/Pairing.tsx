import type { Charger } from '@lowtide/contract';
import { MINUTE, SECOND } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Card,
  CardTitle,
  Column,
  Intro,
  Row,
  ScreenBody,
  Section,
  Text,
} from '@/components';
import { ChargerCredentials } from '@/components/domain/ChargerCredentials';
import { useCountdown } from '@/hooks/use-countdown';
import { useGetChargerQuery } from '@/store/api/chargers-api';
import { useColors } from '@/theme';
import { PairedCharger } from './PairedCharger';

const PAIRING_TIMEOUT_MS = 5 * MINUTE;
const POLL_INTERVAL_MS = 3 * SECOND;
const TROUBLESHOOTING_KEYS = ['network', 'protocol', 'spelling', 'restart'] as const;

export function Pairing({
  initialCharger,
  onDone,
}: {
  initialCharger: Charger;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(PAIRING_TIMEOUT_MS);
  const isTimedOut = remainingSeconds === 0;
  const { data: charger = initialCharger } = useGetChargerQuery(initialCharger.id, {
    pollingInterval: isTimedOut ? 0 : POLL_INTERVAL_MS,
  });

  if (charger.connectors.length > 0) return <PairedCharger charger={charger} onDone={onDone} />;

  return (
    <ScreenBody
      footer={
        isTimedOut ? (
          <Button icon="refresh" label={t('common.retry')} onPress={restartCountdown} />
        ) : (
          <WaitingCard remainingSeconds={remainingSeconds} />
        )
      }
    >
      {isTimedOut ? (
        <Card tone="amber" gap="sm">
          <CardTitle title={t('pairing.timeoutTitle')} />
          {TROUBLESHOOTING_KEYS.map((key, index) => (
            <Row key={key} align="flex-start">
              <Text variant="label" tone="amber">
                {index + 1}.
              </Text>
              <Text grow>{t(`pairing.troubleshooting.${key}`)}</Text>
            </Row>
          ))}
        </Card>
      ) : (
        <Intro title={t('pairing.headline')} text={t('pairing.text')} />
      )}
      <Section>
        <ChargerCredentials charger={charger} />
      </Section>
      <Text variant="caption" tone="neutral">
        {t('charger.secretHint')}
      </Text>
    </ScreenBody>
  );
}

function WaitingCard({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  const { blue } = useColors();
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <Card tone="blue" padding="md">
      <Row gap="md">
        <ActivityIndicator aria-hidden color={blue.strong} />
        <Column grow>
          <Text variant="label" tone="blue">
            {t('pairing.waiting')}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('pairing.timeLeft', { time })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
