import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PROGRAMS, type Program } from '../../domain/training/programs/catalogue';
import { GOALS, type Goal } from '../../domain/training/programs/types';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useOnboardingStore } from '../../store/onboardingStore';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FadeInView } from '../common/FadeInView';
import { Section } from '../common/Section';
import { RoutineList } from '../routines/RoutineList';
import { ProgramCard } from './ProgramCard';
import { ProgramProgress } from './ProgramProgress';

const GOAL_FILTERS = ['all', ...GOALS] as const;

interface ProgramListProps {
  selectedProgram?: Program;
  onSelect(program: Program): void;
}

export function ProgramList({ selectedProgram, onSelect }: ProgramListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentProgram();
  const hasTakenQuiz = useOnboardingStore((onboarding) => onboarding.quizAnswers !== null);
  const [goal, setGoal] = useState<Goal | 'all'>('all');
  const otherPrograms = PROGRAMS.filter(
    (program) => program !== current?.program && (goal === 'all' || program.goals[0] === goal),
  );
  const quizAction = {
    label: t(hasTakenQuiz ? 'programs:list.retakeQuiz' : 'programs:list.takeQuiz'),
    onPress: () => navigation.navigate('Quiz'),
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {current && (
        <Section title={t('programs:list.current')}>
          <ProgramCard
            program={current.program}
            isSelected={current.program === selectedProgram}
            onPress={() => onSelect(current.program)}
          >
            <ProgramProgress {...current} />
          </ProgramCard>
        </Section>
      )}
      <RoutineList />
      <Section title={t('programs:list.catalogue')} action={quizAction}>
        <ChipRow>
          {GOAL_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`programs:goals.${filter}`)}
              isSelected={filter === goal}
              onPress={() => setGoal(filter)}
            />
          ))}
        </ChipRow>
        {otherPrograms.map((program, index) => (
          <FadeInView key={program.id} index={index}>
            <ProgramCard
              program={program}
              isSelected={program === selectedProgram}
              onPress={() => onSelect(program)}
            />
          </FadeInView>
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 } });
