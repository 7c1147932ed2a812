import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { EXERCISES } from '../../domain/exercises/catalogue';

export function ExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common:tabs.Exercises')}>
      <ListGroup>
        {EXERCISES.map(({ id, category }) => (
          <ListRow
            key={id}
            icon={Dumbbell}
            title={t(`catalogue:exercises.${id}.name`)}
            subtitle={t(`catalogue:categories.${category}`)}
            onPress={() => navigation.navigate('CameraSet', { exerciseId: id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
