import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WEIGHT_UNITS, type WeightUnit } from '../../domain/training/weight';
import { SegmentedControl } from './SegmentedControl';

interface UnitSelectorProps {
  unit: WeightUnit;
  onChange(unit: WeightUnit): void;
}

export function UnitSelector({ unit, onChange }: UnitSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = WEIGHT_UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }));
  return <SegmentedControl options={options} selectedValue={unit} onSelect={onChange} />;
}
