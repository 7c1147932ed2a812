import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { WEIGHT_KG_LIMITS } from '../../domain/training/limits';
import type { ManualLogValues } from '../../domain/training/manualLog';
import type { WeightUnit } from '../../domain/training/weight';
import { convertWeightInput } from '../../i18n/formatWeightInput';
import { updateProfile } from '../../store/profileStore';
import { hideToast } from '../../store/toastStore';
import { UnitSelector } from '../common/UnitSelector';

/** Converts every weight in the log, and makes the unit the user's preference. */
export function LogUnitSelector(): ReactElement {
  const { control, getValues, setValue } = useFormContext<ManualLogValues>();
  const unit = useWatch({ control, name: 'unit' });

  function changeUnit(nextUnit: WeightUnit): void {
    // An undo would restore a row whose text is in the previous unit.
    hideToast();
    const units = { from: unit, to: nextUnit };
    const exercises = getValues('exercises').map(({ exerciseId, rows }) => ({
      exerciseId,
      rows: rows.map((row) => ({ ...row, weight: convertWeightInput(row.weight, units, WEIGHT_KG_LIMITS) })),
    }));
    setValue('exercises', exercises);
    setValue('unit', nextUnit);
    void updateProfile({ units: nextUnit });
  }

  return <UnitSelector unit={unit} onChange={changeUnit} />;
}
