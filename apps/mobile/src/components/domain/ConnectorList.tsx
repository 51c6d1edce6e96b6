import { useTranslation } from 'react-i18next';
import { useNumberFormatters } from '@/hooks/use-formatters';
import type { ChargerSummary } from '@/store/charger-cache';
import { ListRow, Section } from '..';
import { ChargerBadge, CONNECTOR_STATE_STYLES, ConnectorBadge } from './badges';

export function ChargerRow({
  charger,
  onPress,
}: {
  charger: ChargerSummary;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { formatKw } = useNumberFormatters();
  return (
    <ListRow
      icon="flash-outline"
      title={charger.name}
      subtitle={`${formatKw(charger.maxKw)} · ${t('connector.count', { count: charger.connectors.length })}`}
      trailing={<ChargerBadge status={charger.status} />}
      onPress={onPress}
    />
  );
}

/** A charger and the state of each of its connectors. */
export function ConnectorList({ charger }: { charger: ChargerSummary }) {
  const { t } = useTranslation();
  return (
    <Section>
      <ChargerRow charger={charger} />
      {charger.connectors.map(({ id, connectorNo, state }) => (
        <ListRow
          key={id}
          {...CONNECTOR_STATE_STYLES[state]}
          title={t('connector.name', { connectorNo })}
          trailing={<ConnectorBadge state={state} />}
        />
      ))}
    </Section>
  );
}
