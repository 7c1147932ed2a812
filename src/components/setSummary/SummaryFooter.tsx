import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dispatchWorkoutAction } from '../../store/workoutStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../workout/ButtonRow';
import { FinishButton } from '../workout/FinishButton';

interface SummaryFooterProps {
  hasCount: boolean;
  canContinue: boolean;
  canFinish: boolean;
  /** Until the summary moves on by itself. Null when it will not. */
  remainingSeconds: number | null;
  onStay(): void;
}

export function SummaryFooter(props: SummaryFooterProps): ReactElement {
  const { hasCount, canContinue, canFinish, remainingSeconds, onStay } = props;
  const { t } = useTranslation();
  if (!hasCount)
    return (
      <ButtonRow>
        <Button
          label={t('cameraSet:summary.discard-set.action')}
          variant="secondary"
          onPress={() => dispatchWorkoutAction({ type: 'discard-set' })}
        />
        <Button
          label={t('cameraSet:summary.redo-set.action')}
          onPress={() => dispatchWorkoutAction({ type: 'redo-set' })}
        />
      </ButtonRow>
    );
  return (
    <>
      {remainingSeconds !== null && (
        <View style={styles.countdown}>
          <AppText variant="label" color="textSecondary" isNumeric style={styles.countdownText}>
            {t('cameraSet:summary.autoAdvance', { value: remainingSeconds })}
          </AppText>
          <Button
            label={t('cameraSet:summary.stay')}
            variant="text"
            isCompact
            style={styles.stay}
            onPress={onStay}
          />
        </View>
      )}
      <ButtonRow>
        {canFinish && canContinue && <FinishButton />}
        <Button
          label={t('common:actions.continue')}
          disabled={!canContinue}
          onPress={() => dispatchWorkoutAction({ type: 'accept-set' })}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  countdownText: { flex: 1 },
  stay: { paddingEnd: 0 },
});
