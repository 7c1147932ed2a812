import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupSetsByExercise } from '../../domain/progress/sessions';
import type { Session } from '../../domain/training/session';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ExerciseHeading } from './ExerciseHeading';
import { SetRecordRow } from './SetRecordRow';

/** A card for each exercise of `session`, with its sets, form scores and cues. */
export function SessionExercises({ session }: { session: Pick<Session, 'sets'> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {[...groupSetsByExercise(session.sets)].map(([exerciseId, sets]) => (
        <Card key={exerciseId} style={styles.card}>
          <ExerciseHeading
            exerciseId={exerciseId}
            subtitle={t('common:amounts.sets', { count: sets.length })}
          />
          <View>
            {sets.map((set, index) => (
              <SetRecordRow key={set.id} set={set} setNumber={index + 1} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, card: { paddingBottom: spacing.xs } });
