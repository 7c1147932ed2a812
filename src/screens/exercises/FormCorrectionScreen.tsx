import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { DemonstrationPlayer } from '../../components/demonstration/DemonstrationPlayer';
import { MistakeComparison, type FormVariant } from '../../components/demonstration/MistakeComparison';
import { findFormRule } from '../../domain/exercises/catalogue';
import type { RootScreenProps } from '../../navigation/types';

export function FormCorrectionScreen({ route, navigation }: RootScreenProps<'FormCorrection'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId, faultId } = route.params;
  const rule = findFormRule(exerciseId, faultId);
  const [variant, setVariant] = useState<FormVariant>('mistake');
  return (
    <Screen
      title={t('demonstration:correctionTitle')}
      subtitle={t(`catalogue:exercises.${exerciseId}.name`)}
      navigationButton="back"
      footer={<Button label={t('demonstration:close')} onPress={() => navigation.goBack()} />}
    >
      <DemonstrationPlayer exerciseId={exerciseId} faultId={faultId} variant={variant} />
      {rule && <MistakeComparison rule={rule} variant={variant} onSelectVariant={setVariant} />}
    </Screen>
  );
}
