import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WEIGHT_UNITS } from '../../domain/training/weight';
import { formatWeight } from '../../i18n/format';
import { updateProfile, useProfileStore } from '../../store/profileStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { BodyWeightSheet } from './BodyWeightSheet';

export function ProfileSettings(): ReactElement {
  const { t } = useTranslation();
  const { weightKg, units } = useProfileStore();
  const [isEditingWeight, setIsEditingWeight] = useState(false);
  return (
    <ListGroup title={t('settings:profile.title')}>
      <ListRow
        icon={Ruler}
        title={t('settings:profile.units')}
        trailing={
          <SegmentedControl
            options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: t(`common:units.${unit}`) }))}
            selectedValue={units}
            onSelect={(unit) => void updateProfile({ units: unit })}
          />
        }
      />
      <ListRow
        icon={Weight}
        title={t('settings:profile.bodyWeight')}
        value={weightKg === null ? t('settings:profile.bodyWeightNotSet') : formatWeight(weightKg, units, 1)}
        onPress={() => setIsEditingWeight(true)}
      />
      {isEditingWeight && <BodyWeightSheet onClose={() => setIsEditingWeight(false)} />}
    </ListGroup>
  );
}
