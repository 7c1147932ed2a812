export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Returns the nearest-rank value at `fraction` (0 to 1), or NaN when `values` is empty. */
export function calculatePercentile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)] ?? NaN;
}
