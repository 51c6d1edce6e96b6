import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryBoundary, ScreenBody, Segments } from '@/components';
import { CONNECTOR_STATE_STYLES } from '@/components/domain/badges';
import { NoCharger } from '@/components/domain/NoCharger';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useGetUserQuery } from '@/store/api/account-api';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import {
  isPaired,
  listConnectors,
  type ChargerSummary,
  type ConnectorSummary,
} from '@/store/charger-cache';
import { ChargeControls } from './ChargeControls';
import { PlanCard } from './PlanCard';
import { SavingsCard } from './SavingsCard';
import { StatusCard } from './StatusCard';
import { Tiles } from './Tiles';

export function HomeScreen() {
  const { t } = useTranslation();
  return <LocationScreen isTab title={t('common.appName')} Content={Home} Fallback={EmptyHome} />;
}

function Home({ location }: LocationProps) {
  return (
    <QueryBoundary query={useGetChargersQuery(location.id)} skeletonHeights={[48, 300, 88]}>
      {({ chargers }) => <ConnectorOverview location={location} chargers={chargers} />}
    </QueryBoundary>
  );
}

function EmptyHome() {
  return (
    <ScreenBody>
      <InvitationNotice />
      <NoCharger />
    </ScreenBody>
  );
}

const findBusiestConnector = (connectors: ConnectorSummary[]) =>
  connectors.find(({ state }) => state === 'charging') ??
  connectors.find(({ pluggedInAt }) => pluggedInAt !== null);

type OverviewProps = LocationProps & { chargers: ChargerSummary[] };

const ConnectorOverview = memo(function ConnectorOverview({ location, chargers }: OverviewProps) {
  const { t } = useTranslation();
  const pairedChargers = chargers.filter(isPaired);
  const connectors = listConnectors(pairedChargers);
  // The selection is made once, so that the button never moves to another car under the user's thumb.
  const [selectedId, setSelectedId] = useState<string>();
  const busiestId = findBusiestConnector(connectors)?.id;
  if (!selectedId && busiestId) setSelectedId(busiestId);

  const connector = connectors.find(({ id }) => id === selectedId) ?? connectors[0];
  if (!connector) return <EmptyHome />;

  function getLabel({ name, connectors }: ChargerSummary, connectorNo: number) {
    if (pairedChargers.length === 1) return t('connector.name', { connectorNo });
    return connectors.length === 1 ? name : `${t('connector.shortName', { connectorNo })} ${name}`;
  }
  const options = pairedChargers.flatMap((charger) =>
    charger.connectors.map(({ id, connectorNo, state }) => ({
      value: id,
      label: getLabel(charger, connectorNo),
      ...CONNECTOR_STATE_STYLES[state],
    })),
  );

  return (
    <ScreenBody footer={<ChargeControls key={connector.id} connector={connector} />}>
      <InvitationNotice />
      {options.length > 1 && (
        <Segments
          label={t('connector.choose')}
          options={options}
          value={connector.id}
          onChange={setSelectedId}
        />
      )}
      <StatusCard location={location} connector={connector} />
      <Tiles location={location} sessionId={connector.activeSessionId} />
      <PlanCard location={location} connector={connector} />
      <SavingsCard location={location} />
    </ScreenBody>
  );
});

function InvitationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useGetUserQuery();
  if (!user?.invitationWaiting) return null;
  return (
    <Notice
      tone="blue"
      icon="mail-unread-outline"
      text={t('account.invitationWaiting')}
      action={{ label: t('account.confirm'), onPress: () => navigation.navigate('EmailProof') }}
    />
  );
}
