import type { NumberLimits } from '../input/parseNumber';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** The result is not rounded, so converting it back gives the value that the user typed. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function convertWeightLimits(limitsKg: NumberLimits, unit: WeightUnit): NumberLimits {
  return {
    ...limitsKg,
    min: Math.ceil(convertFromKg(limitsKg.min, unit)),
    max: Math.floor(convertFromKg(limitsKg.max, unit)),
  };
}
