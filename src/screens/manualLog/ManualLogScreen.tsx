import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { getExercise } from '../../domain/exercises/catalogue';
import { parseNumber, type NumberError } from '../../domain/input/parseNumber';
import { REP_LIMITS, SECOND_LIMITS } from '../../domain/training/limits';
import type { RootScreenProps } from '../../navigation/types';
import { saveSingleSet } from '../../store/saveSingleSet';

const SET_DURATION_SECONDS = 120;

export function ManualLogScreen({ route, navigation }: RootScreenProps<'ManualLog'>): ReactElement {
  const { t } = useTranslation();
  const exerciseId = route.params?.exerciseId ?? 'squat';
  const isHold = getExercise(exerciseId).mode === 'hold';
  const limits = isHold ? SECOND_LIMITS : REP_LIMITS;
  const [text, setText] = useState('');
  const [error, setError] = useState<NumberError>();

  function saveSet(): void {
    const parsed = parseNumber(text, limits);
    setError(parsed.error);
    if (parsed.error) return;
    const amounts = isHold ? { reps: 0, seconds: parsed.value } : { reps: parsed.value, seconds: 0 };
    void saveSingleSet(
      { exerciseId, ...amounts, weightKg: null, formScore: null, cues: [] },
      'manual',
      SET_DURATION_SECONDS,
    );
    navigation.goBack();
  }

  return (
    <Screen
      title={t(`catalogue:exercises.${exerciseId}.name`)}
      navigationButton="back"
      footer={<Button label={t('common:actions.save')} onPress={saveSet} />}
    >
      <TextField
        label={isHold ? t('common:labels.seconds') : t('common:labels.reps')}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        errorMessage={error && t(`common:numberErrors.${error}`, { min: limits.min, max: limits.max })}
      />
    </Screen>
  );
}
