import type { FormMetric, FormRule } from '../exercises/types';
import { clampValue } from '../math';
import { BODY_SIDES } from '../pose/landmarks';
import type { BodySide } from '../pose/types';
import type { Cycle } from './CycleDetector';
import { readVisibleMeasurement } from './measurements';
import { calculateStatistic, type Segment } from './segment';
import type { Fault } from './types';

function calculateMetric(segment: Segment | Cycle, metric: FormMetric, side: BodySide): number {
  if (typeof metric === 'string') return 'rangeMargin' in segment ? segment[metric] : NaN;
  return calculateStatistic(segment, metric.statistic, (body) =>
    readVisibleMeasurement(metric.measurement, body, side),
  );
}

function calculatePenalty(segment: Segment | Cycle, rule: FormRule, side: BodySide): number {
  const value = calculateMetric(segment, rule.metric, side);
  if (Number.isNaN(value)) return 0;
  return rule.weight * clampValue((value - rule.tolerance) / (rule.limit - rule.tolerance), 0, 1);
}

function evaluateRule(segment: Segment | Cycle, rule: FormRule): Fault {
  if (!rule.namesSide) return { rule, penalty: calculatePenalty(segment, rule, segment.side) };
  const [left, right] = BODY_SIDES.map((side) => ({
    rule,
    side,
    penalty: calculatePenalty(segment, rule, side),
  }));
  return left.penalty >= right.penalty ? left : right;
}

function isSupportedView(segment: Segment, rule: FormRule): boolean {
  return segment.frames.filter((body) => rule.views.includes(body.view)).length > segment.frames.length / 2;
}

/** Returns the violated rules, largest penalty first. A rule that the camera cannot evaluate is skipped. */
export function findFaults(segment: Segment | Cycle, rules: readonly FormRule[]): Fault[] {
  return rules
    .filter((rule) => isSupportedView(segment, rule))
    .map((rule) => evaluateRule(segment, rule))
    .filter((fault) => fault.penalty > 0)
    .sort((a, b) => b.penalty - a.penalty);
}
