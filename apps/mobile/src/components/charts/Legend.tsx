import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { spacing } from '@/theme';
import { Row } from '../base/layout';
import { Text } from '../base/Text';

export const DASH_PATTERN = '4 3';

interface LegendItem {
  label: string;
  color: string;
  shape: 'bar' | 'dot' | 'line' | 'dashedLine';
  isHidden?: boolean;
}

export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {items
        .filter(({ isHidden }) => !isHidden)
        .map(({ label, color, shape }) => (
          <Row key={label} gap="xs">
            <Svg width={12} height={12}>
              {shape === 'bar' && <Rect x={1} y={1} width={10} height={10} rx={3} fill={color} />}
              {shape === 'dot' && <Circle cx={6} cy={6} r={3.5} fill={color} />}
              {shape === 'line' && <Rect y={4} width={12} height={4} rx={2} fill={color} />}
              {shape === 'dashedLine' && (
                <Line
                  x1={0}
                  x2={12}
                  y1={6}
                  y2={6}
                  stroke={color}
                  strokeWidth={1.5}
                  strokeDasharray={DASH_PATTERN}
                />
              )}
            </Svg>
            <Text variant="caption" tone="neutral">
              {label}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.md, rowGap: spacing.xs } });
