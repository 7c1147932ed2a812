import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '../../hooks/pro/useProGate';
import { useRoutineStore } from '../../store/routineStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { RoutineCard } from './RoutineCard';

export function RoutineList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useProGate();
  const routines = useRoutineStore((state) => state.routines);
  const sortedRoutines = [...routines].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return (
    <Section title={t('routines:listTitle')}>
      {sortedRoutines.map((routine) => (
        <RoutineCard key={routine.id} routine={routine} />
      ))}
      <ListGroup>
        <ListRow
          icon={ListPlus}
          title={t('routines:builder.title')}
          subtitle={t('routines:builder.description')}
          trailing={isPro ? undefined : <Tag label={t('common:labels.pro')} color="proAccent" />}
          onPress={() => navigation.navigate('RoutineBuilder')}
        />
      </ListGroup>
    </Section>
  );
}
