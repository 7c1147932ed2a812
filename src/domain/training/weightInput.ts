import { z } from 'zod';

import { parseNumber, type NumberLimits } from '../input/parseNumber';
import { convertToKg, convertWeightLimits, type WeightUnit } from './weight';

export const weightInputSchema = z.object({
  text: z.string(),
  /** The stored weight that the field was filled from, and its rounded text. */
  source: z.object({ text: z.string(), weightKg: z.number() }).nullable(),
});

export type WeightInput = z.infer<typeof weightInputSchema>;

/** Returns kilograms, or null for blank or invalid text. Unchanged text gives the exact source weight. */
export function parseWeightInput(
  { text, source }: WeightInput,
  unit: WeightUnit,
  limitsKg: NumberLimits,
): number | null {
  if (source?.text === text) return source.weightKg;
  const { value } = parseNumber(text, convertWeightLimits(limitsKg, unit));
  return value === undefined ? null : convertToKg(value, unit);
}
