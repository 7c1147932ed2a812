import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateLevelOffset, suggestProgram, type QuizAnswers } from '../../domain/training/quiz';
import { useTodayWorkout } from '../../hooks/programs/useTodayWorkout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { EnrollButton } from '../programs/EnrollButton';
import { ProgramHero } from '../programs/ProgramHero';
import { ProgramStats } from '../programs/ProgramStats';
import { ThumbnailRow } from '../programs/ThumbnailRow';

export function SuggestionStep({
  answers,
  onFinish,
}: {
  answers: QuizAnswers;
  onFinish(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const program = suggestProgram(answers);
  const isInProgress = useTodayWorkout()?.program === program;
  const levelReason = calculateLevelOffset(program, answers) < 0 ? 'easier' : 'matching';
  const daysReason = program.daysPerWeek < answers.daysPerWeek ? 'fewerDays' : 'sameDays';
  const reasons = [
    t(`onboarding:suggestion.goal.${answers.goal}`),
    t(`onboarding:suggestion.level.${levelReason}`),
    t(`onboarding:suggestion.${daysReason}`, { count: program.daysPerWeek }),
    t(`onboarding:suggestion.equipment.${program.equipment.length === 0 ? 'none' : 'dumbbells'}`),
  ];
  return (
    <Screen
      title={t('onboarding:suggestion.title')}
      navigationButton="back"
      footer={
        isInProgress ? (
          <Button label={t('onboarding:suggestion.keepGoing')} onPress={onFinish} />
        ) : (
          <>
            <EnrollButton program={program} onEnrolled={onFinish} />
            <Button label={t('onboarding:suggestion.decline')} variant="text" isCompact onPress={onFinish} />
          </>
        )
      }
    >
      <ProgramHero program={program} />
      <ProgramStats program={program} />
      <Section title={t('onboarding:suggestion.reasonsTitle')}>
        {reasons.map((reason, index) => (
          <FadeInView key={reason} index={index + 1} style={styles.reason}>
            <CircleCheck size={22} color={colors.success} />
            <AppText style={styles.reasonText}>{reason}</AppText>
          </FadeInView>
        ))}
      </Section>
      {isTablet && (
        <Section title={t('onboarding:suggestion.firstWorkout')}>
          <ThumbnailRow items={program.days[0].items} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: spacing.md },
  reasonText: { flex: 1 },
});
