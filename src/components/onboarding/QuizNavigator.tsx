import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { quizAnswersSchema, type QuizAnswers } from '../../domain/training/quiz';
import type { QuizStepName } from '../../navigation/params/trainingParams';
import { useOnboardingStore } from '../../store/onboardingStore';
import { useProfileStore } from '../../store/profileStore';
import { BodyWeightStep } from './BodyWeightStep';
import { QuestionStep } from './QuestionStep';
import { SuggestionStep } from './SuggestionStep';

const QUESTIONS = quizAnswersSchema.keyof().options;

const Stack = createNativeStackNavigator<Record<QuizStepName, undefined>>();

/** Each step is a route, so the back gesture and Android's back button return to the previous question. */
export function QuizNavigator({ onFinish }: { onFinish(): void }): ReactElement {
  const [answers, setAnswers] = useState<Partial<QuizAnswers>>(
    useOnboardingStore((state) => state.quizAnswers) ?? {},
  );
  // Read once, so that the step stays in the quiz after it has stored a weight.
  const [needsBodyWeight] = useState(() => useProfileStore.getState().weightKg === null);
  const stepCount = QUESTIONS.length + (needsBodyWeight ? 1 : 0);
  const stepAfterQuestions = needsBodyWeight ? 'bodyWeight' : 'suggestion';
  const completeAnswers = quizAnswersSchema.safeParse(answers).data;

  function finishQuiz(quizAnswers: QuizAnswers): void {
    void useOnboardingStore.saveState({ quizAnswers });
    onFinish();
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {QUESTIONS.map((question, index) => (
        <Stack.Screen key={question} name={question}>
          {({ navigation }) => (
            <QuestionStep
              stepIndex={index}
              stepCount={stepCount}
              question={question}
              answers={answers}
              onChange={setAnswers}
              onSkip={onFinish}
              onContinue={() => navigation.navigate(QUESTIONS.at(index + 1) ?? stepAfterQuestions)}
            />
          )}
        </Stack.Screen>
      ))}
      <Stack.Screen name="bodyWeight">
        {({ navigation }) => (
          <BodyWeightStep
            stepIndex={QUESTIONS.length}
            stepCount={stepCount}
            onContinue={() => navigation.navigate('suggestion')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="suggestion">
        {() =>
          completeAnswers && (
            <SuggestionStep answers={completeAnswers} onFinish={() => finishQuiz(completeAnswers)} />
          )
        }
      </Stack.Screen>
    </Stack.Navigator>
  );
}
