import { priceAt } from '@lowtide/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text, type IconName } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePrices } from '@/hooks/use-prices';
import { useGetSessionsInfiniteQuery } from '@/store/api/sessions-api';
import { useGetStrategyQuery } from '@/store/api/strategy-api';
import type { Tone } from '@/theme';

type TilesProps = LocationProps & { sessionId: string | null };

export function Tiles({ location, sessionId }: TilesProps) {
  return (
    <Row align="stretch">
      <EnergyTile location={location} sessionId={sessionId} />
      <PriceTile location={location} />
      <ModeTile location={location} />
    </Row>
  );
}

function EnergyTile({ location, sessionId }: TilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKwh, formatMoney } = useNumberFormatters();
  const { data } = useGetSessionsInfiniteQuery({ locationId: location.id });
  const session = data?.pages[0]?.items.find(({ id }) => id === sessionId);
  return (
    <Tile
      icon="battery-charging"
      tone="blue"
      label={t('home.energy')}
      value={formatKwh(session?.energyKwh ?? 0)}
      caption={
        session
          ? t('home.costSoFar', { cost: formatMoney(session.cost, session.currency) })
          : t('home.noSession')
      }
      onPress={session && (() => navigation.navigate('Session', { id: session.id }))}
    />
  );
}

function PriceTile({ location }: LocationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFixed, formatPriceUnit } = useNumberFormatters();
  const price = priceAt(usePrices(location), useNow());
  return (
    <Tile
      icon="pricetag"
      tone="green"
      label={t('home.price')}
      value={price === null ? '–' : formatFixed(price, 4)}
      caption={price === null ? t('chart.noPrice') : formatPriceUnit(location.currency)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Prices' })}
    />
  );
}

function ModeTile({ location }: LocationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatInput } = useNumberFormatters();
  const { data: strategy } = useGetStrategyQuery(location.id);

  function describeSettings() {
    switch (strategy?.mode) {
      case 'immediate':
        return t('home.fullPower');
      case 'priceLimit':
        return `≤ ${formatPrice(strategy.priceLimit ?? 0, location.currency)}`;
      case 'solar':
        return `${formatInput(strategy.pvKwp)} kWp`;
      case 'scheduled':
        return [strategy.scheduleStart, strategy.scheduleEnd].join('–');
      default:
        return t('home.manualOnly');
    }
  }

  return (
    <Tile
      icon="options"
      tone="amber"
      label={t('home.mode')}
      value={t(`strategy.modes.${strategy?.mode ?? 'none'}`)}
      caption={describeSettings()}
      onPress={() => navigation.navigate('Tabs', { screen: 'Strategy' })}
    />
  );
}

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

function Tile({ icon, tone, label, value, caption, onPress }: TileProps) {
  return (
    <Card grow padding="md" gap="xs" onPress={onPress}>
      <Row gap="xs">
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="overline" tone="neutral" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Row>
      <Text variant="action" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="neutral">
        {caption}
      </Text>
    </Card>
  );
}
