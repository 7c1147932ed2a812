import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { QuizAnswers } from '../../domain/training/quiz';
import { spacing } from '../../theme/tokens';
import { FadeInView } from '../common/FadeInView';
import { createQuizOptions } from './createQuizOptions';
import { OptionCard } from './OptionCard';
import { QuizStep, type QuizStepPosition } from './QuizStep';

/** Two columns of tiles need this window width, in points at the default text size. */
const MIN_GRID_WIDTH = 350;
const TILE_QUESTIONS: (keyof QuizAnswers)[] = ['goal', 'equipment'];

interface QuestionStepProps extends QuizStepPosition {
  question: keyof QuizAnswers;
  answers: Partial<QuizAnswers>;
  onChange(answers: Partial<QuizAnswers>): void;
  onSkip(): void;
  onContinue(): void;
}

export function QuestionStep({ question, answers, onChange, ...stepProps }: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const options = createQuizOptions()[question];
  const isTile = TILE_QUESTIONS.includes(question) && width / fontScale >= MIN_GRID_WIDTH;
  const illustrationSize = isTile
    ? Math.min(width * 0.36, height * 0.17)
    : Math.min(width * 0.24, height * 0.14) / fontScale;
  return (
    <QuizStep
      {...stepProps}
      title={t(`onboarding:quiz.${question}.title`)}
      message={t(`onboarding:quiz.${question}.message`)}
      skipLabel={t('onboarding:quiz.skip')}
      canContinue={answers[question] !== undefined}
    >
      <View role="radiogroup" style={[styles.options, isTile && styles.grid]}>
        {options.map(({ value, ...content }, index) => (
          <FadeInView
            key={value}
            index={index}
            testID={`quiz-${question}-${value}`}
            style={isTile && (options.length > 2 ? styles.halfWidthCell : styles.fullWidthCell)}
          >
            <OptionCard
              {...content}
              illustrationSize={illustrationSize}
              isTile={isTile}
              isSelected={value === answers[question]}
              onSelect={() => onChange({ ...answers, [question]: value })}
            />
          </FadeInView>
        ))}
      </View>
    </QuizStep>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  fullWidthCell: { width: '100%' },
  halfWidthCell: { flexBasis: '40%', flexGrow: 1 },
});
