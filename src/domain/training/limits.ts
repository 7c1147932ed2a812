import type { NumberLimits } from '../input/parseNumber';

export const REP_LIMITS: NumberLimits = { min: 1, max: 999, isInteger: true };
export const SECOND_LIMITS: NumberLimits = { min: 1, max: 7200, isInteger: true };
export const WEIGHT_KG_LIMITS: NumberLimits = { min: 0, max: 1000, isInteger: false };
export const BODY_WEIGHT_KG_LIMITS: NumberLimits = { min: 20, max: 400, isInteger: false };
export const MAX_SETS_PER_WORKOUT = 200;
export const MAX_NAME_LENGTH = 40;
