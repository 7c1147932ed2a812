import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { StepScreen } from './StepScreen';

export interface QuizStepPosition {
  stepIndex: number;
  stepCount: number;
}

interface QuizStepProps extends QuizStepPosition {
  title: string;
  message: string;
  canContinue?: boolean;
  skipLabel: string;
  onSkip(): void;
  onContinue(): void;
  children: ReactNode;
}

/** The layout of one question: progress, heading, inputs and Continue. */
export function QuizStep({
  stepIndex,
  stepCount,
  title,
  message,
  canContinue = true,
  skipLabel,
  onSkip,
  onContinue,
  children,
}: QuizStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { BackIcon } = useDirectionalIcons();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon={BackIcon}
        accessibilityLabel={t('common:actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View
        accessible
        role="progressbar"
        accessibilityLabel={t('onboarding:quiz.progress', { step: stepIndex + 1, total: stepCount })}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors.accent, opacity: index <= stepIndex ? 1 : 0.18 },
            ]}
          />
        ))}
      </View>
      <Button label={skipLabel} variant="text" isCompact onPress={onSkip} style={styles.skipButton} />
    </View>
  );
  return (
    <StepScreen
      header={header}
      title={title}
      message={message}
      action={<Button label={t('common:actions.continue')} disabled={!canContinue} onPress={onContinue} />}
    >
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: 3 },
  skipButton: { minWidth: 68, maxWidth: '40%', paddingHorizontal: 0 },
});
