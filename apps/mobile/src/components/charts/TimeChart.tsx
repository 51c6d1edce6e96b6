/** The axes, grid and touch handling that all charts share. The caller draws the data. */
import { clamp, type Interval } from '@lowtide/core';
import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { spacing, typography, useColors, type Tone } from '@/theme';
import { Row } from '../base/layout';
import { Text } from '../base/Text';
import { createValueAxes, listTimeTicks, type Scale, type TickedScale } from './axes';

export interface ValueAxis {
  /** The axis covers these values and zero. */
  values: number[];
  unit: string;
  tone?: Tone;
}

interface TimeChartProps {
  /** The text alternative. */
  description: string;
  span: Interval;
  timeZone: string;
  height: number;
  leftAxis: ValueAxis;
  rightAxis?: ValueAxis;
  /** The instant to mark with a vertical line. */
  cursorAt?: number;
  onTouch: (at: number) => void;
  children: (scales: { x: Scale; yLeft: Scale; yRight: Scale }) => ReactNode;
}

const AXIS_WIDTH = 36;
const TIME_LABEL_WIDTH = 44;
const LABEL_HEIGHT = typography.caption.lineHeight;

export function TimeChart({
  description,
  span,
  timeZone,
  height,
  leftAxis,
  rightAxis,
  cursorAt,
  onTouch,
  children,
}: TimeChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotRight = width - (rightAxis ? AXIS_WIDTH : spacing.sm);
  const x = scaleLinear([span.from, span.to], [AXIS_WIDTH, plotRight]).clamp(true);
  const { left, right } = createValueAxes(leftAxis.values, rightAxis?.values ?? [], [
    height,
    LABEL_HEIGHT / 2,
  ]);
  const [yLeft, yRight] = [left.scale, right.scale];

  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch(clamp(Math.round(x.invert(nativeEvent.locationX)), span.from, span.to - 1));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Row justify="space-between" style={styles.units}>
        <Text variant="caption" tone={leftAxis.tone ?? 'neutral'}>
          {leftAxis.unit}
        </Text>
        <Text variant="caption" tone="neutral">
          {rightAxis?.unit}
        </Text>
      </Row>
      <View style={{ height: height + spacing.sm + LABEL_HEIGHT }}>
        {width > 0 && (
          <>
            <Svg width={width} height={height + spacing.sm}>
              {left.ticks.map((tick) => (
                <Line
                  key={tick}
                  x1={AXIS_WIDTH}
                  x2={plotRight}
                  y1={yLeft(tick)}
                  y2={yLeft(tick)}
                  stroke={colors.border}
                />
              ))}
              {children({ x, yLeft, yRight })}
              {cursorAt !== undefined && (
                <Line x1={x(cursorAt)} x2={x(cursorAt)} y1={0} y2={height} stroke={colors.text} />
              )}
            </Svg>
            <ValueLabels {...left} side="left" tone={leftAxis.tone} />
            {rightAxis && <ValueLabels {...right} side="right" />}
            <TimeLabels x={x} span={span} timeZone={timeZone} />
          </>
        )}
        <View
          testID="chart-touch-area"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
        />
      </View>
    </View>
  );
}

function ValueLabels({
  scale,
  ticks,
  side,
  tone = 'neutral',
}: TickedScale & { side: 'left' | 'right'; tone?: Tone }) {
  const { formatFixed } = useNumberFormatters();
  const digits = Math.max(...ticks.map((tick) => String(tick).split('.')[1]?.length ?? 0));
  return ticks.map((tick) => (
    <Text
      key={tick}
      variant="caption"
      tone={tone}
      allowFontScaling={false}
      style={[styles.label, { [side]: 0, top: scale(tick) - LABEL_HEIGHT / 2 }]}
    >
      {formatFixed(tick, digits)}
    </Text>
  ));
}

function TimeLabels({
  x,
  span: { from, to },
  timeZone,
}: {
  x: Scale;
  span: Interval;
  timeZone: string;
}) {
  const { formatTime, formatDate, getLocalHour } = useDateFormatters(timeZone);
  const maxTickCount = (x(to) - x(from)) / TIME_LABEL_WIDTH;
  const hourTicks = useMemo(
    () => listTimeTicks({ from, to }, maxTickCount, getLocalHour),
    [from, to, maxTickCount, getLocalHour],
  );
  const ticks = hourTicks.length >= 2 ? hourTicks : [from, (from + to) / 2, to];

  return ticks.map((at) => {
    const isMidnight = formatTime(at) === '00:00';
    return (
      <Text
        key={at}
        variant={isMidnight ? 'tag' : 'caption'}
        tone={isMidnight ? undefined : 'neutral'}
        align="center"
        allowFontScaling={false}
        style={[styles.label, styles.timeLabel, { left: x(at) - TIME_LABEL_WIDTH / 2 }]}
      >
        {isMidnight ? formatDate(at, 'EEE') : formatTime(at)}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  units: { marginBottom: spacing.xs },
  label: { position: 'absolute' },
  timeLabel: { bottom: 0, width: TIME_LABEL_WIDTH },
});
