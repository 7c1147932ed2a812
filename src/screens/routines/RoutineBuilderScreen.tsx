import type { ReactElement } from 'react';

import { ProGate } from '../../components/pro/ProGate';
import { RoutineBuilder } from '../../components/routines/RoutineBuilder';
import type { RootScreenProps } from '../../navigation/types';
import { useRoutineStore } from '../../store/routineStore';

export function RoutineBuilderScreen({ route }: RootScreenProps<'RoutineBuilder'>): ReactElement {
  const routineId = route.params?.routineId;
  const original = useRoutineStore(({ routines }) => routines.find(({ id }) => id === routineId));
  return (
    <ProGate>
      <RoutineBuilder original={original} />
    </ProGate>
  );
}
