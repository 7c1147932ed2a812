import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWeight } from '../../i18n/format';
import { updateProfile, useProfileStore } from '../../store/profileStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { UnitSelector } from '../common/UnitSelector';
import { BodyWeightSheet } from './BodyWeightSheet';
import { LanguageRow } from './LanguageRow';

export function ProfileSettings(): ReactElement {
  const { t } = useTranslation();
  const { weightKg, units } = useProfileStore();
  const [isEditingWeight, setIsEditingWeight] = useState(false);
  return (
    <ListGroup title={t('settings:profile.title')}>
      <LanguageRow />
      <ListRow
        icon={Ruler}
        title={t('settings:profile.units')}
        trailing={<UnitSelector unit={units} onChange={(unit) => void updateProfile({ units: unit })} />}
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
