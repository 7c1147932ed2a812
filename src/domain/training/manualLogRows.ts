import type { ExerciseId } from '../exercises/catalogue';
import { parseNumber, type NumberError, type NumberLimits } from '../input/parseNumber';
import { WEIGHT_KG_LIMITS } from './limits';
import type { ManualLogValues, SetRowValues } from './manualLog';
import { getAmountLimits } from './plannedSets';
import { convertWeightLimits, type WeightUnit } from './weight';

export type RowField = 'amount' | 'weight';

const LINK_FLAGS = { amount: 'isAmountLinked', weight: 'isWeightLinked' } as const;

export function getFieldLimits(exerciseId: ExerciseId, unit: WeightUnit): Record<RowField, NumberLimits> {
  return { amount: getAmountLimits(exerciseId), weight: convertWeightLimits(WEIGHT_KG_LIMITS, unit) };
}

/** A blank weight is valid. */
export function findFieldError(field: RowField, text: string, limits: NumberLimits): NumberError | undefined {
  const { error } = parseNumber(text, limits);
  return error === 'empty' && field === 'weight' ? undefined : error;
}

export function listInvalidRows({ exercises, unit }: ManualLogValues): SetRowValues[] {
  return exercises.flatMap(({ exerciseId, rows }) => {
    const limits = getFieldLimits(exerciseId, unit);
    return rows.filter(
      ({ amount, weight }) =>
        findFieldError('amount', amount, limits.amount) ||
        findFieldError('weight', weight.text, limits.weight),
    );
  });
}

/** Writes `text` to the row at `rowIndex` and to the linked, unchecked rows directly below it. */
export function fillRowField(
  rows: readonly SetRowValues[],
  rowIndex: number,
  field: RowField,
  text: string,
): SetRowValues[] {
  const linkFlag = LINK_FLAGS[field];
  const unlinkedIndex = rows.findIndex((row, index) => index > rowIndex && (row.isChecked || !row[linkFlag]));
  const endIndex = unlinkedIndex === -1 ? rows.length : unlinkedIndex;
  return rows.map((row, index) => {
    if (index < rowIndex || index >= endIndex) return row;
    const changes = field === 'amount' ? { amount: text } : { weight: { ...row.weight, text } };
    return { ...row, ...changes, [linkFlag]: index > rowIndex };
  });
}
