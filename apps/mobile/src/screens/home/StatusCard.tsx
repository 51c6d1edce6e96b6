import { carName } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  useSheet,
} from '@/components';
import { CarPicker } from '@/components/domain/CarPicker';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { usePlanSummary } from '@/hooks/use-plan-summary';
import { useGetLocationCarsQuery } from '@/store/api/cars-api';
import { useAssignCarMutation } from '@/store/api/chargers-api';
import { useGetStrategyQuery } from '@/store/api/strategy-api';
import type { ConnectorSummary } from '@/store/charger-cache';
import { useIsOffline } from '@/store/hooks';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { PowerRing } from './PowerRing';

export function StatusCard({
  location,
  connector,
}: LocationProps & { connector: ConnectorSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const carSheet = useSheet();
  const [assignCar, assignment] = useAssignCarMutation();
  const { data: cars = [] } = useGetLocationCarsQuery(location.id);
  const { data: strategy } = useGetStrategyQuery(location.id);
  const { text, icon, tone } = usePlanSummary(connector.plan, location);

  const car = cars.find(({ id }) => id === connector.carId);
  const carLabel = car ? carName(car) : t('car.other');
  const needsStrategy =
    location.role === 'owner' &&
    (strategy?.mode === null || connector.plan.outlook === 'nothingPlanned');

  return (
    <Card tone={connector.state === 'charging' ? 'blue' : undefined} padding="md" gap="none">
      <PowerRing connector={connector} />
      <View style={styles.carRow}>
        {cars.length > 0 && (
          <Touchable
            aria-label={t('car.change', { name: carLabel })}
            disabled={isOffline}
            onPress={carSheet.open}
            style={styles.carButton}
          >
            <Icon name="car-sport" size={16} />
            <Text variant="label" numberOfLines={1}>
              {carLabel}
            </Text>
            <Icon name="chevron-down" size={14} />
          </Touchable>
        )}
      </View>
      <View style={styles.summary}>
        <Row gap="md">
          <IconTile name={icon} tone={tone} />
          <Text aria-live="polite" grow>
            {text}
          </Text>
        </Row>
        {needsStrategy && (
          <Button
            variant="tinted"
            label={t('home.chooseMode')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Strategy' })}
          />
        )}
        <ErrorNotice error={assignment.error} />
      </View>
      <CarPicker
        sheet={carSheet}
        locationId={location.id}
        carId={connector.carId}
        onSelect={(carId) => void assignCar({ connectorId: connector.id, carId })}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  // Overlaps the opening at the bottom of the ring.
  carRow: { minHeight: spacing.xl, alignItems: 'center', marginTop: -spacing.xl },
  carButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
}));
