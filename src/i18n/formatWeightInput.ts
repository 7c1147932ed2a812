import type { NumberLimits } from '../domain/input/parseNumber';
import { convertFromKg, type WeightUnit } from '../domain/training/weight';
import { parseWeightInput, type WeightInput } from '../domain/training/weightInput';
import { formatNumberInput } from './format';

export function formatWeightInput(weightKg: number | null, unit: WeightUnit): WeightInput {
  if (weightKg === null) return { text: '', source: null };
  const text = formatNumberInput(convertFromKg(weightKg, unit));
  return { text, source: { text, weightKg } };
}

/** Shows the same weight in `units.to`. Blank or invalid text stays as typed. */
export function convertWeightInput(
  input: WeightInput,
  units: { from: WeightUnit; to: WeightUnit },
  limitsKg: NumberLimits,
): WeightInput {
  const weightKg = parseWeightInput(input, units.from, limitsKg);
  return weightKg === null ? { text: input.text, source: null } : formatWeightInput(weightKg, units.to);
}
