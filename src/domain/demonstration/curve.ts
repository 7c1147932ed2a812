import { clampValue } from '../math';

export type Curve<Value> = (time: number) => Value;

const RELAXATION_PASS_COUNT = 8;

/**
 * Returns the slope at each knot of a closed loop. Slopes approach those of a cubic spline with continuous
 * acceleration, within the Fritsch-Carlson limits that keep each segment monotonic.
 */
function calculateTangents(times: readonly number[], values: readonly number[]): number[] {
  const spans = times.slice(1).map((time, index) => time - times[index]);
  const slopes = spans.map((span, index) => (values[index + 1] - values[index]) / span);
  const count = spans.length;
  const tangents = spans.map(() => 0);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (let index = 0; index < count; index++) {
      const previous = (index + count - 1) % count;
      if (slopes[previous] * slopes[index] <= 0) continue;
      const incoming = spans[index] * (3 * slopes[previous] - tangents[previous]);
      const outgoing = spans[previous] * (3 * slopes[index] - tangents[(index + 1) % count]);
      const tangent = (incoming + outgoing) / (2 * (spans[previous] + spans[index]));
      const limit = 3 * Math.min(Math.abs(slopes[previous]), Math.abs(slopes[index]));
      tangents[index] = slopes[index] > 0 ? clampValue(tangent, 0, limit) : clampValue(tangent, -limit, 0);
    }
  }
  return [...tangents, tangents[0]];
}

function createNumberCurve(times: readonly number[], values: readonly number[]): Curve<number> {
  const tangents = calculateTangents(times, values);
  return (time) => {
    let index = 0;
    while (index < times.length - 2 && times[index + 1] <= time) index++;
    const span = times[index + 1] - times[index];
    const t = (time - times[index]) / span;
    const easedChange = (values[index + 1] - values[index]) * t * t * (3 - 2 * t);
    const tangentChange = span * t * (1 - t) * (tangents[index] * (1 - t) - tangents[index + 1] * t);
    return values[index] + easedChange + tangentChange;
  };
}

function createUntypedCurve(times: readonly number[], values: readonly unknown[]): Curve<unknown> {
  if (values.every((value) => value === values[0])) return () => values[0];
  if (values.every((value) => typeof value === 'number')) return createNumberCurve(times, values);
  if (!values.every((value) => typeof value === 'object')) {
    throw new TypeError(`values must be equal, all numbers or all objects, got ${JSON.stringify(values)}`);
  }
  const records = values as Record<string, unknown>[];
  const keys = Object.keys(Object.assign({}, ...records));
  const curves = keys.map((key) =>
    createUntypedCurve(
      times,
      records.map((record) => record[key]),
    ),
  );
  if (Array.isArray(values[0])) return (time) => curves.map((curve) => curve(time));
  return (time) => Object.fromEntries(keys.map((key, index) => [key, curves[index](time)]));
}

/**
 * Interpolates every number in `values`, which must share one shape and end with their first element.
 * A number never overshoots its knots, so it is constant between two equal ones.
 */
export function createLoopCurve<Value>(times: readonly number[], values: readonly Value[]): Curve<Value> {
  return createUntypedCurve(times, values) as Curve<Value>;
}
