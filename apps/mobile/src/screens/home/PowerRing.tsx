import { clamp } from '@lowtide/core';
import { arc } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Icon, Row, Text } from '@/components';
import { CONNECTOR_STATE_STYLES } from '@/components/domain/badges';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import type { ConnectorSummary } from '@/store/charger-cache';
import { spacing, useColors } from '@/theme';

/** In radians from the top. The ring is open at the bottom. */
const MAX_ANGLE = 0.76 * Math.PI;
const COMPACT_WINDOW_HEIGHT = 700;

const createArcPath = (fraction: number) =>
  arc().cornerRadius(4)({
    innerRadius: 43.5,
    outerRadius: 50,
    startAngle: -MAX_ANGLE,
    endAngle: (2 * fraction - 1) * MAX_ANGLE,
  }) ?? '';

export function PowerRing({
  connector: { id, locationId, state, fullPowerKw },
}: {
  connector: ConnectorSummary;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatFixed, formatKw } = useNumberFormatters();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 164 : 180;
  const { tone, icon } = CONNECTOR_STATE_STYLES[state];
  const { currentKw = 0 } = useGetChargersQuery(locationId, {
    selectFromResult: ({ data }) => ({ currentKw: data?.readingsByConnectorId[id]?.currentKw }),
  });

  return (
    <View accessible style={styles.ring}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path d={createArcPath(1)} fill={colors[tone].border} />
        {currentKw > 0 && (
          <Path
            d={createArcPath(clamp(currentKw / fullPowerKw, 0.04, 1))}
            fill={colors[tone].vivid}
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Row gap="xs">
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.2}>
            {t(`connector.states.${state}`)}
          </Text>
        </Row>
        <Row gap="xs" align="baseline">
          <Text variant="figure">{state === 'unknown' ? '–' : formatFixed(currentKw, 1)}</Text>
          <Text variant="action" tone="neutral" maxFontSizeMultiplier={1.2}>
            kW
          </Text>
        </Row>
        <Text variant="caption" tone="neutral">
          {t('home.ofPower', { power: formatKw(fullPowerKw) })}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center', marginTop: spacing.xs } });
