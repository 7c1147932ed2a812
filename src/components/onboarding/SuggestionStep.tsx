import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateLevelOffset, suggestProgram, type QuizAnswers } from '../../domain/training/quiz';
import { useTodayWorkout } from '../../hooks/programs/useTodayWorkout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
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
  const hasColumns = useIsLandscape() && isTablet;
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
  const actions = isInProgress ? (
    <Button label={t('onboarding:suggestion.keepGoing')} onPress={onFinish} />
  ) : (
    <>
      <EnrollButton program={program} onEnrolled={onFinish} />
      <Button label={t('onboarding:suggestion.decline')} variant="text" isCompact onPress={onFinish} />
    </>
  );
  const overview = (
    <>
      <ProgramHero program={program} />
      <ProgramStats program={program} />
    </>
  );
  const explanation = (
    <>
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
    </>
  );
  return (
    <Screen
      title={t('onboarding:suggestion.title')}
      navigationButton="back"
      isWide={hasColumns}
      footer={!isTablet && actions}
    >
      <View style={[styles.content, isTablet && styles.centered]}>
        {hasColumns ? (
          <Columns
            start={overview}
            end={
              <View style={styles.endColumn}>
                {explanation}
                {actions}
              </View>
            }
          />
        ) : (
          <>
            {overview}
            {explanation}
            {isTablet && actions}
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  centered: { width: '100%', maxWidth: 960, margin: 'auto', paddingBottom: 2 * spacing.xxl },
  endColumn: { gap: spacing.lg, paddingStart: spacing.xl },
  reason: { flexDirection: 'row', gap: spacing.md },
  reasonText: { flex: 1 },
});
