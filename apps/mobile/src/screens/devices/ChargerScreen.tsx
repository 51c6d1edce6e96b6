import { Charger } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ConfirmButton,
  IconButton,
  KeyValueRow,
  ListRow,
  Screen,
  ScreenBody,
  Section,
  StackHeader,
  useSheet,
} from '@/components';
import { ChargerCredentials } from '@/components/domain/ChargerCredentials';
import { EditChargerSheet } from '@/components/domain/ChargerFields';
import { ConnectorList } from '@/components/domain/ConnectorList';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useDateFormatters } from '@/hooks/use-formatters';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeleteChargerMutation,
  useGetChargerQuery,
  useGetChargersQuery,
  useRenewCredentialsMutation,
} from '@/store/api/chargers-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import type { ChargerSummary } from '@/store/charger-cache';

const FEATURES = Charger.shape.supports.keyof().options;

export function ChargerScreen({ route: { params } }: ScreenProps<'Charger'>) {
  const { t } = useTranslation();
  const editSheet = useSheet();
  const [deleteCharger] = useDeleteChargerMutation();
  const location = useGetLocationsQuery().data?.find(({ id }) => id === params.locationId);
  // Heartbeats raise no live event, so `lastSeenAt` needs a refetch.
  const charger = useGetChargersQuery(params.locationId, {
    refetchOnMountOrArgChange: true,
  }).data?.chargers.find(({ id }) => id === params.id);
  const isOwner = location?.role === 'owner';
  useCloseWhenDeleted(!location || !charger);

  return (
    <Screen
      header={
        <StackHeader
          title={t('setup.charger')}
          subtitle={charger?.name}
          action={
            isOwner && (
              <IconButton
                icon="create-outline"
                label={t('charger.edit')}
                onPress={editSheet.open}
              />
            )
          }
        />
      }
    >
      {location && charger && (
        <ScreenBody>
          <OwnerOnlyNotice location={location} />
          <ConnectorList charger={charger} />
          <Details charger={charger} timeZone={location.timeZone} />
          {isOwner && (
            <>
              <Credentials chargerId={charger.id} />
              <ConfirmButton
                label={t('charger.delete')}
                title={t('common.deleteTitle', { name: charger.name })}
                text={t('charger.deleteText')}
                onConfirm={() => deleteCharger(charger).unwrap()}
              />
              <EditChargerSheet sheet={editSheet} charger={charger} />
            </>
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}

function Details({ charger, timeZone }: { charger: ChargerSummary; timeZone: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatters(timeZone);
  const { vendor, model, firmware, lastSeenAt, supports } = charger;

  function renderSupportBadge(isSupported: boolean | null) {
    if (isSupported === null) return <Badge label={t('common.unknown')} />;
    return isSupported ? (
      <Badge tone="green" label={t('common.yes')} />
    ) : (
      <Badge tone="amber" label={t('common.no')} />
    );
  }

  return (
    <>
      <Section title={t('charger.about')}>
        <KeyValueRow label={t('charger.vendor')} value={vendor ?? t('common.unknown')} />
        <KeyValueRow label={t('car.model')} value={model ?? t('common.unknown')} />
        <KeyValueRow label={t('charger.firmware')} value={firmware ?? t('common.unknown')} />
        {lastSeenAt !== null && (
          <KeyValueRow label={t('charger.lastSeen')} value={formatDayAndTime(lastSeenAt)} />
        )}
      </Section>
      <Section title={t('charger.supports')}>
        {FEATURES.map((feature) => (
          <ListRow
            key={feature}
            title={t(`charger.features.${feature}.title`)}
            subtitle={t(`charger.features.${feature}.text`)}
            trailing={renderSupportBadge(supports[feature])}
          />
        ))}
      </Section>
    </>
  );
}

/** Renders nothing offline, because credentials are never cached. */
function Credentials({ chargerId }: { chargerId: string }) {
  const { t } = useTranslation();
  const { data: charger } = useGetChargerQuery(chargerId);
  const [renewCredentials] = useRenewCredentialsMutation();
  if (!charger) return null;
  return (
    <Section title={t('charger.connection')}>
      <ChargerCredentials charger={charger} />
      <ConfirmButton
        icon="refresh"
        label={t('charger.renew')}
        title={t('charger.renewTitle')}
        text={t('charger.renewText')}
        onConfirm={() => renewCredentials(chargerId).unwrap()}
      />
    </Section>
  );
}
