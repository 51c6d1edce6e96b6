import { sum } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  CardTitle,
  Column,
  DividedList,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  Text,
  useSheet,
} from '@/components';
import { ChargerBadge, CONNECTOR_STATE_STYLES } from '@/components/domain/badges';
import { EditChargerSheet } from '@/components/domain/ChargerFields';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { usePlanSummary } from '@/hooks/use-plan-summary';
import type { ChargerSummary, ConnectorSummary, Reading } from '@/store/charger-cache';
import { spacing } from '@/theme';

type ChargerLoadProps = LocationProps & { charger: ChargerSummary; readings: Reading[] };

export function ChargerLoadCard({ location, charger, readings }: ChargerLoadProps) {
  const { t } = useTranslation();
  const { formatKw } = useNumberFormatters();
  const sheet = useSheet();
  return (
    <Card>
      <Row>
        <Column grow>
          <CardTitle title={charger.name} />
          <Text variant="caption" tone="neutral">
            {t('load.chargerMax', { power: formatKw(charger.maxKw) })}
          </Text>
        </Column>
        <ChargerBadge status={charger.status} />
        {location.role === 'owner' && (
          <IconButton
            icon="create-outline"
            tone="green"
            label={t('load.editCharger', { name: charger.name })}
            onPress={sheet.open}
          />
        )}
      </Row>
      <DividedList>
        <PhaseBars location={location} charger={charger} readings={readings} />
        {charger.connectors.map((connector) => (
          <AllocationRow key={connector.id} location={location} connector={connector} />
        ))}
      </DividedList>
      <EditChargerSheet sheet={sheet} charger={charger} />
    </Card>
  );
}

function PhaseBars({
  location: { phases, mainFuseAmps },
  charger: { status },
  readings,
}: ChargerLoadProps) {
  const { t } = useTranslation();
  const { formatAmps, formatFixed } = useNumberFormatters();
  const ampsByPhase = Array.from({ length: phases }, (_, index) =>
    sum(readings.map(({ phaseAmps }) => phaseAmps[index] ?? 0)),
  );

  return (
    <Column gap="sm" style={styles.phaseBars}>
      <Row>
        <Text variant="overline" tone="neutral" grow>
          {t('load.drawByPhase')}
        </Text>
        {readings.some(({ ampsEstimated }) => ampsEstimated) && (
          <Badge tone="amber" label={t('load.estimated')} />
        )}
      </Row>
      {ampsByPhase.map((amps, index) => (
        <Row key={index} gap="md" accessible>
          <Text variant="label">L{index + 1}</Text>
          <Column grow>
            <ProgressBar
              fraction={amps / mainFuseAmps}
              tone={amps > mainFuseAmps ? 'red' : 'blue'}
            />
          </Column>
          <Text align="right" style={styles.amps}>
            {status === 'offline' ? '–' : formatFixed(amps, 1)} / {formatAmps(mainFuseAmps)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function AllocationRow({ location, connector }: LocationProps & { connector: ConnectorSummary }) {
  const { t } = useTranslation();
  const { formatKw, formatAmps } = useNumberFormatters();
  const { state, connectorNo, allocatedKw, allocatedAmps, plan } = connector;
  const { reasonText } = usePlanSummary(plan, location);
  return (
    <ListRow
      {...CONNECTOR_STATE_STYLES[state]}
      title={t('connector.name', { connectorNo })}
      subtitle={
        state === 'charging'
          ? t('load.ampsPerPhase', { current: formatAmps(allocatedAmps) })
          : reasonText
      }
      trailing={
        <Column align="flex-end">
          <Text variant="action" tone={allocatedKw > 0 ? 'blue' : 'neutral'}>
            {formatKw(allocatedKw)}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('load.allocated')}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  phaseBars: { paddingBottom: spacing.lg },
  amps: { minWidth: 76, fontVariant: ['tabular-nums'] },
});
