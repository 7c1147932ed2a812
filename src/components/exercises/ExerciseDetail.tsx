import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findFormRule, type Exercise } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import type { FormRule } from '../../domain/exercises/types';
import { joinDetails } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { PlacementGuide } from '../cameraSet/PlacementGuide';
import { Card } from '../common/Card';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { DemonstrationPlayer, usePlayerHeight } from '../demonstration/DemonstrationPlayer';
import { MistakeComparison, type FormVariant } from '../demonstration/MistakeComparison';
import { BetaButton } from './BetaButton';
import { CommonMistakes } from './CommonMistakes';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseSteps } from './ExerciseSteps';
import { MuscleLegend } from './MuscleLegend';
import { PersonalBest } from './PersonalBest';

interface ExerciseDetailProps {
  exercise: Exercise;
  initialFaultId?: FaultId;
  hasBackButton?: boolean;
}

/** Fills a screen on a phone and a pane on a tablet. Give it a new `key` for each exercise. */
export function ExerciseDetail({
  exercise,
  initialFaultId,
  hasBackButton,
}: ExerciseDetailProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const playerHeight = usePlayerHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPlayerScrolledOut, setIsPlayerScrolledOut] = useState(false);
  const [selectedRule, setSelectedRule] = useState(
    initialFaultId ? findFormRule(exercise.id, initialFaultId) : undefined,
  );
  const [variant, setVariant] = useState<FormVariant>('mistake');

  function showMistake(rule: FormRule): void {
    setSelectedRule(rule);
    setVariant('mistake');
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <>
      <ScreenHeader
        title={t(`catalogue:exercises.${exercise.id}.name`)}
        subtitle={joinDetails([
          t(`catalogue:categories.${exercise.category}`),
          t(`catalogue:equipment.${exercise.equipment}`),
        ])}
        navigationButton={hasBackButton ? 'back' : undefined}
        headerActions={exercise.beta && <BetaButton />}
      />
      <ScrollView
        ref={scrollViewRef}
        testID="exercise-detail"
        scrollEventThrottle={100}
        onScroll={(event) => setIsPlayerScrolledOut(event.nativeEvent.contentOffset.y > playerHeight)}
        contentContainerStyle={styles.content}
      >
        <DemonstrationPlayer
          exerciseId={exercise.id}
          faultId={selectedRule?.faultId}
          variant={variant}
          isScrolledOut={isPlayerScrolledOut}
        />
        {selectedRule !== undefined && (
          <MistakeComparison
            rule={selectedRule}
            variant={variant}
            onSelectVariant={setVariant}
            onClose={() => setSelectedRule(undefined)}
          />
        )}
        <MuscleLegend exercise={exercise} />
        <Section title={t('library:detail.steps')}>
          <ExerciseSteps exerciseId={exercise.id} />
        </Section>
        <Section title={t('library:detail.mistakes')}>
          <CommonMistakes rules={exercise.formRules} onSelect={showMistake} />
        </Section>
        <Section title={t('library:detail.placement')}>
          <Card>
            <PlacementGuide exerciseId={exercise.id} />
          </Card>
        </Section>
        <Section title={t('library:best.title')}>
          <PersonalBest exerciseId={exercise.id} />
        </Section>
      </ScrollView>
      <ExerciseActions exerciseId={exercise.id} />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 } });
