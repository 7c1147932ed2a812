import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFormRule, type Exercise } from '../../domain/exercises/catalogue';
import type { SetResult } from '../../domain/tracking/types';
import { formatNumber } from '../../i18n/format';
import { getScoreColorName } from '../../theme/scoreColor';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RingMeter } from '../common/RingMeter';
import { Screen } from '../common/Screen';

export function SetSummary({
  exercise,
  result,
  onContinue,
}: {
  exercise: Exercise;
  result: SetResult;
  onContinue(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formScore } = result;
  const count = result.repCount + Math.floor(result.holdSeconds);
  const rules = result.faultIds.flatMap((faultId) => findFormRule(exercise.id, faultId) ?? []);
  return (
    <Screen
      title={t('cameraSet:summary.title')}
      subtitle={t(`catalogue:exercises.${exercise.id}.name`)}
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      <Card style={styles.result}>
        <RingMeter
          size={150}
          fraction={(formScore ?? 0) / 100}
          color={formScore === null ? 'textSecondary' : getScoreColorName(formScore)}
        >
          {formScore !== null && (
            <AppText testID="form-score" variant="display" isNumeric>
              {formatNumber(formScore)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {formScore === null ? t('cameraSet:summary.noScore') : t('common:labels.formScore')}
          </AppText>
        </RingMeter>
        <View>
          <AppText testID="summary-count" variant="hero" isNumeric isCentered>
            {formatNumber(count)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {exercise.mode === 'hold' ? t('common:labels.seconds') : t('common:labels.reps')}
          </AppText>
        </View>
      </Card>
      {count === 0 && <Notice message={t('cameraSet:summary.nothingCounted')} />}
      {count > 0 && rules.length === 0 && (
        <Notice icon={CircleCheck} color="success" message={t('cameraSet:summary.cleanSet')} />
      )}
      {rules.length > 0 && (
        <ListGroup title={t('cameraSet:summary.topFixes')}>
          {rules.map(({ messageId }) => (
            <ListRow
              key={messageId}
              icon={Target}
              title={t(`coaching:messages.${messageId}.cue`)}
              subtitle={t(`coaching:messages.${messageId}.fix`)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
