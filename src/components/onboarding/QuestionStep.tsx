import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuizAnswers } from '../../domain/training/quiz';
import { spacing } from '../../theme/tokens';
import { FadeInView } from '../common/FadeInView';
import { createQuizOptions } from './createQuizOptions';
import { OptionCard } from './OptionCard';
import { QuizStep, type QuizStepPosition } from './QuizStep';

interface QuestionStepProps extends QuizStepPosition {
  question: keyof QuizAnswers;
  answers: Partial<QuizAnswers>;
  onChange(answers: Partial<QuizAnswers>): void;
  onSkip(): void;
  onContinue(): void;
}

export function QuestionStep({ question, answers, onChange, ...stepProps }: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QuizStep
      {...stepProps}
      title={t(`onboarding:quiz.${question}.title`)}
      message={t(`onboarding:quiz.${question}.message`)}
      skipLabel={t('onboarding:quiz.skip')}
      canContinue={answers[question] !== undefined}
    >
      <View role="radiogroup" style={styles.options}>
        {createQuizOptions()[question].map(({ value, ...content }, index) => (
          <FadeInView key={value} index={index} testID={`quiz-${question}-${value}`}>
            <OptionCard
              {...content}
              isSelected={value === answers[question]}
              onSelect={() => onChange({ ...answers, [question]: value })}
            />
          </FadeInView>
        ))}
      </View>
    </QuizStep>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
