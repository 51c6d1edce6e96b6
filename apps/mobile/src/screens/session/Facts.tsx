import type { SessionDetail } from '@lowtide/contract';
import { getAveragePrice, SECOND } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, KeyValueRow, ListRow, Section, useSheet } from '@/components';
import { CarPicker } from '@/components/domain/CarPicker';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { formatDuration } from '@/i18n/date-format';
import { useCorrectSessionCarMutation } from '@/store/api/sessions-api';
import { useIsOffline } from '@/store/hooks';
import { describeStopReason } from './stop-reason';

export function Facts({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { formatFixed, formatKw, formatPrice } = useNumberFormatters();
  const { formatDayAndTime } = useDateFormatters(session.timeZone);
  const { endedAt, meterStopWh, connectorNo } = session;
  const averagePrice = getAveragePrice(session.hours);
  const formatMeter = (registerWh: number) => `${formatFixed(registerWh / 1000, 3)} kWh`;

  return (
    <Section title={t('session.facts')}>
      <CarRow session={session} />
      <KeyValueRow
        label={t('session.charger')}
        value={`${session.chargerName} · ${t('connector.name', { connectorNo })}`}
      />
      <KeyValueRow label={t('session.pluggedIn')} value={formatDayAndTime(session.pluggedInAt)} />
      <KeyValueRow label={t('session.started')} value={formatDayAndTime(session.startedAt)} />
      {endedAt !== null && (
        <KeyValueRow label={t('session.ended')} value={formatDayAndTime(endedAt)} />
      )}
      {endedAt !== null && (
        <KeyValueRow label={t('session.stopReason')} value={describeStopReason(t, session)} />
      )}
      <KeyValueRow
        label={t('session.timeCharging')}
        value={formatDuration(t, session.chargingSeconds * SECOND)}
      />
      <KeyValueRow label={t('session.averagePower')} value={formatKw(session.averageKw)} />
      <KeyValueRow label={t('session.peakPower')} value={formatKw(session.peakKw)} />
      {averagePrice !== null && !session.incomplete && (
        <KeyValueRow
          label={t('session.averagePrice')}
          value={`${formatPrice(averagePrice, session.currency)}/kWh`}
        />
      )}
      <KeyValueRow label={t('session.meterStart')} value={formatMeter(session.meterStartWh)} />
      {meterStopWh !== null && (
        <KeyValueRow label={t('session.meterStop')} value={formatMeter(meterStopWh)} />
      )}
    </Section>
  );
}

function CarRow({ session: { id, locationId, carId, carName } }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const [correctCar, { error }] = useCorrectSessionCarMutation();
  const canCorrect = useCurrentLocation()?.role === 'owner' && !isOffline;
  return (
    <>
      <ListRow
        icon="car-sport-outline"
        title={carName ?? t('car.other')}
        subtitle={canCorrect ? t('session.correctCar') : undefined}
        onPress={canCorrect ? sheet.open : undefined}
      />
      <ErrorNotice error={error} />
      <CarPicker
        sheet={sheet}
        locationId={locationId}
        carId={carId}
        onSelect={(selectedId) => void correctCar({ id, carId: selectedId })}
      />
    </>
  );
}
