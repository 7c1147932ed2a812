import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { Section } from '../common/Section';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';

const STARTER_EXERCISE_IDS = ['lunge', 'push-up', 'jumping-jack'] as const;

/** Takes the position of the recent workouts until there is one. */
export function StarterExercises(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('home:firstSet')}>
      <View style={styles.row}>
        {STARTER_EXERCISE_IDS.map((exerciseId) => {
          const name = t(`catalogue:exercises.${exerciseId}.name`);
          return (
            <PressableCard
              key={exerciseId}
              accessibilityLabel={name}
              onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
              style={styles.card}
            >
              <ExerciseArtwork exerciseId={exerciseId} width="100%" height={88} />
              <AppText variant="label" weight="medium" isCentered maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </PressableCard>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: spacing.xs, padding: spacing.sm },
});
