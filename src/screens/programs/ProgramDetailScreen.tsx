import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ProgramDetail } from '../../components/programs/ProgramDetail';
import { findProgram } from '../../domain/training/programs/catalogue';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { RootScreenProps } from '../../navigation/types';

export function ProgramDetailScreen({ route }: RootScreenProps<'ProgramDetail'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasColumns = useIsLandscape() && isTablet;
  const program = findProgram(route.params.programId);
  return (
    <Screen
      title={t('programs:detailTitle')}
      navigationButton="back"
      isScrollable={false}
      isWide={hasColumns}
    >
      {program ? (
        <ProgramDetail key={program.id} program={program} hasColumns={hasColumns} />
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
