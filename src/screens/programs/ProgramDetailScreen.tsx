import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ProgramDetail } from '../../components/programs/ProgramDetail';
import { findProgram } from '../../domain/training/programs/catalogue';
import type { RootScreenProps } from '../../navigation/types';

export function ProgramDetailScreen({ route }: RootScreenProps<'ProgramDetail'>): ReactElement {
  const { t } = useTranslation();
  const program = findProgram(route.params.programId);
  return (
    <Screen title={t('programs:detailTitle')} navigationButton="back" isScrollable={false}>
      {program ? (
        <ProgramDetail key={program.id} program={program} />
      ) : (
        <StatusMessage
          icon={SearchX}
          title={t('programs:notFound.title')}
          message={t('programs:notFound.message')}
        />
      )}
    </Screen>
  );
}
