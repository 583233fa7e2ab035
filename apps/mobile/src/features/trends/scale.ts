import type { Trend, ValueRange } from '@/services/api/types';

import { getExtent } from './points';

/** The vertical extent of a chart, and the values to label on it. */
export interface Scale extends ValueRange {
  ticks: number[];
}

const ROUND_STEPS = [1, 1.5, 2, 3, 5, 10];
const MIN_TICK_GAP_RATIO = 0.25;

export function getScale(trend: Trend): Scale {
  if (trend.axisRange) {
    return getEvenScale(trend.axisRange.min, trend.axisRange.max);
  }
  const extent = getExtent(...trend.series);
  const bands = trend.series.flatMap((series) => series.normalRange ?? []);
  if (bands.length > 0 || !extent) {
    return getBandScale(bands, extent);
  }
  if (trend.chartType === 'bar') {
    return getEvenScale(0, 2 * roundUpStep(extent.max / 2));
  }
  const max = Math.ceil(extent.max);
  const step = Math.max(1, Math.ceil((max - extent.min) / 2));
  return getEvenScale(max - 2 * step, max);
}

function getEvenScale(min: number, max: number): Scale {
  return { min, max, ticks: [min, (min + max) / 2, max] };
}

/** Labels the limits of `bands` first, then the extreme readings, skipping labels that overlap. */
function getBandScale(bands: ValueRange[], extent: ValueRange | null): Scale {
  const limits = [...bands.map((band) => band.max), ...bands.map((band) => band.min)];
  const min = Math.min(...limits, extent?.min ?? Infinity);
  const max = Math.max(...limits, extent?.max ?? -Infinity);
  const ticks: number[] = [];
  for (const value of [...limits, min, max]) {
    if (ticks.every((tick) => Math.abs(tick - value) > (max - min) * MIN_TICK_GAP_RATIO)) {
      ticks.push(value);
    }
  }
  // A narrow personal range can round to a single value in the reader's unit.
  return { min, max: max > min ? max : min + 1, ticks };
}

function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  const steps = ROUND_STEPS.map((step) => Math.ceil(step * magnitude));
  return Math.min(...steps.filter((step) => step >= minStep));
}
