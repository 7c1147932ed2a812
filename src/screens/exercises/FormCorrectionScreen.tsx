import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { DemonstrationView } from '../../components/demonstration/DemonstrationView';
import type { RootScreenProps } from '../../navigation/types';

export function FormCorrectionScreen({ route }: RootScreenProps<'FormCorrection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(`catalogue:exercises.${route.params.exerciseId}.name`)} navigationButton="back">
      <DemonstrationView {...route.params} />
    </Screen>
  );
}
