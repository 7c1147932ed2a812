import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RepRecord } from '../../domain/tracking/types';
import type { SetRecord } from '../../domain/training/session';
import { getRecordCount, isFreeWorkout } from '../../domain/workout/workout';
import { useAutoAdvance } from '../../hooks/setSummary/useAutoAdvance';
import { useSpeakOnMount } from '../../hooks/workout/useCoachVoice';
import { formatSpokenResult } from '../../i18n/formatCameraSet';
import { editSetRecord } from '../../store/workoutStore';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PhotosDeniedSheet } from '../setVideo/PhotosDeniedSheet';
import { StepColumns } from '../workout/StepColumns';
import type { StepProps } from '../workout/stepProps';
import { StepScreen } from '../workout/StepScreen';
import { WeightField } from '../workout/WeightField';
import { RejectSetButtons } from './RejectSetButtons';
import { SetReplay } from './SetReplay';
import { SetScore } from './SetScore';
import { SummaryFooter } from './SummaryFooter';
import { TopFixes } from './TopFixes';

interface SetSummaryProps extends StepProps {
  record: SetRecord;
  reps: RepRecord[];
}

export function SetSummary({ record, reps, ...stepProps }: SetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const hasCount = getRecordCount(record) > 0;
  const [isWeightValid, setIsWeightValid] = useState(true);
  const { remainingSeconds, cancelAutoAdvance } = useAutoAdvance(stepProps.isActive && hasCount);
  useSpeakOnMount(formatSpokenResult(record));

  /** Any touch means that the user is at the phone. The touch still reaches its target. */
  function observeTouch(): boolean {
    cancelAutoAdvance();
    return false;
  }

  function changeWeight(weightKg: number | null, isValid: boolean): void {
    cancelAutoAdvance();
    setIsWeightValid(isValid);
    editSetRecord(record.id, { weightKg });
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      <StepScreen
        {...stepProps}
        isWide
        headerAction={
          remainingSeconds !== null && (
            <IconButton
              icon={Pause}
              accessibilityLabel={t('cameraSet:summary.stay')}
              onPress={cancelAutoAdvance}
            />
          )
        }
        footer={
          <SummaryFooter
            hasCount={hasCount}
            canContinue={isWeightValid}
            canFinish={isFreeWorkout(stepProps.workout)}
            remainingSeconds={remainingSeconds}
          />
        }
      >
        <StepColumns
          first={
            <>
              {!hasCount && (
                <Notice icon={Info} color="warning" message={t('cameraSet:summary.nothingCounted')} />
              )}
              <Card>
                <SetScore record={record} partialRepCount={reps.filter((rep) => rep.isPartial).length} />
                <WeightField initialWeightKg={record.weightKg} onChange={changeWeight} />
              </Card>
              <TopFixes record={record} />
            </>
          }
          second={
            <>
              <SetReplay record={record} reps={reps} />
              {hasCount && <RejectSetButtons />}
            </>
          }
        />
      </StepScreen>
      <PhotosDeniedSheet />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
