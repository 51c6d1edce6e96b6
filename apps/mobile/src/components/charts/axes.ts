import { HOUR, hoursOf, round, type Interval } from '@lowtide/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

export type Scale = ScaleLinear<number, number>;

export interface TickedScale {
  scale: Scale;
  ticks: number[];
}

const STEP_COUNT = 3;

/** The smallest step with one significant digit that reaches all of `values` from zero in STEP_COUNT steps. */
function getTickStep(values: number[]): number {
  const exactStep = Math.max(0.01, ...values.map(Math.abs)) / STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return Math.ceil(exactStep / magnitude) * magnitude;
}

/** Two axes over `pixelRange` that share their zero and their grid lines. */
export function createValueAxes(
  leftValues: number[],
  rightValues: number[],
  pixelRange: [number, number],
) {
  const leftStep = getTickStep(leftValues);
  const rightStep = getTickStep(rightValues);
  const valuesInSteps = [
    ...leftValues.map((value) => value / leftStep),
    ...rightValues.map((value) => value / rightStep),
  ];
  const minSteps = Math.min(0, ...valuesInSteps);
  const maxSteps = Math.ceil(Math.max(1, ...valuesInSteps));

  function createAxis(step: number, values: number[]): TickedScale {
    const firstIndex = values.some((value) => value < 0) ? Math.ceil(minSteps) : 0;
    const ticks = [];
    for (let index = firstIndex; index <= maxSteps; index++) ticks.push(round(index * step, 6) + 0);
    return { ticks, scale: scaleLinear([minSteps * step, maxSteps * step], pixelRange) };
  }
  return { left: createAxis(leftStep, leftValues), right: createAxis(rightStep, rightValues) };
}

/** Whole local hours at the shortest interval whose labels do not overlap. */
export function listTimeTicks(
  span: Interval,
  maxTickCount: number,
  getLocalHour: (at: number) => number,
) {
  const minStepHours = (span.to - span.from) / HOUR / maxTickCount;
  const stepHours = [1, 2, 3, 4, 6, 12].find((hours) => hours >= minStepHours) ?? 24;
  return hoursOf({ from: span.from, to: span.to + 1 })
    .map(({ from }) => from)
    .filter((at) => at >= span.from && getLocalHour(at) % stepHours === 0)
    .filter((_at, index) => index % Math.ceil(minStepHours / stepHours) === 0);
}
