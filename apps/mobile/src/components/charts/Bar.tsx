import type { Interval } from '@lowtide/core';
import { Rect } from 'react-native-svg';
import type { Scale } from './axes';

const MIN_HEIGHT = 1.5;

/** A bar from zero to `value`, as wide as `span`. */
export function Bar({
  x,
  y,
  span,
  value,
  fill,
}: {
  x: Scale;
  y: Scale;
  span: Interval;
  value: number;
  fill: string;
}) {
  const slotWidth = x(span.to) - x(span.from);
  const gap = Math.min(2, slotWidth / 4);
  return (
    <Rect
      x={x(span.from) + gap / 2}
      y={Math.min(y(0), y(value))}
      width={slotWidth - gap}
      height={Math.max(MIN_HEIGHT, Math.abs(y(value) - y(0)))}
      rx={Math.min(3, slotWidth / 4)}
      fill={fill}
    />
  );
}
