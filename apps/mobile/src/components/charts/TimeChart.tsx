/** The axes, grid and touch handling that all charts share. The caller draws the data. */
import { clamp, HOUR, hoursOf, type Interval } from '@lowtide/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { spacing, typography, useColors, type Tone } from '@/theme';
import { Row } from '../base/layout';
import { Text } from '../base/Text';

export type Scale = ScaleLinear<number, number>;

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
const TICK_COUNT = 3;

const createValueScale = (values: number[], height: number) =>
  scaleLinear([Math.min(0, ...values), Math.max(0.01, ...values)], [height, LABEL_HEIGHT / 2]).nice(
    TICK_COUNT,
  );

/** Whole local hours at the shortest interval whose labels do not overlap. */
function listTimeTicks(span: Interval, maxTickCount: number, getLocalHour: (at: number) => number) {
  const minStepHours = (span.to - span.from) / HOUR / maxTickCount;
  const stepHours = [1, 2, 3, 4, 6, 12].find((hours) => hours >= minStepHours) ?? 24;
  return hoursOf({ from: span.from, to: span.to + 1 })
    .map(({ from }) => from)
    .filter((at) => at >= span.from && getLocalHour(at) % stepHours === 0)
    .filter((_at, index) => index % Math.ceil(minStepHours / stepHours) === 0);
}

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
  const yRight = createValueScale(rightAxis?.values ?? [], height);
  // With two axes, the left one starts at the right one's zero.
  const yLeft = createValueScale(leftAxis.values, yRight(0));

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
              {yLeft.ticks(TICK_COUNT).map((tick) => (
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
            <ValueLabels scale={yLeft} side="left" tone={leftAxis.tone} />
            {rightAxis && <ValueLabels scale={yRight} side="right" />}
            <TimeLabels x={x} span={span} timeZone={timeZone} />
          </>
        )}
        <View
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
  side,
  tone = 'neutral',
}: {
  scale: Scale;
  side: 'left' | 'right';
  tone?: Tone;
}) {
  const { formatFixed } = useNumberFormatters();
  const ticks = scale.ticks(TICK_COUNT);
  const [firstTick = 0, secondTick = 1] = ticks;
  const digits = Math.max(0, Math.ceil(-Math.log10(secondTick - firstTick) - 1e-9));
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
