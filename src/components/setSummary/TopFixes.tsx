import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findFormRule } from '../../domain/exercises/catalogue';
import type { SetRecord } from '../../domain/training/session';
import { getRecordCount } from '../../domain/workout/workout';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function TopFixes({ record }: { record: SetRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exerciseId, formScore, cues } = record;
  const rules = cues.flatMap((faultId) => findFormRule(exerciseId, faultId) ?? []);
  const hasCount = getRecordCount(record) > 0;
  return (
    <>
      {!hasCount && <Notice icon={Info} color="warning" message={t('cameraSet:summary.nothingCounted')} />}
      {hasCount && formScore !== null && rules.length === 0 && (
        <Notice icon={CircleCheck} color="success" message={t('cameraSet:summary.cleanSet')} />
      )}
      {rules.length > 0 && (
        <ListGroup title={t('cameraSet:summary.topFixes')}>
          {rules.map(({ faultId, messageId }) => (
            <ListRow
              key={faultId}
              title={t(`coaching:messages.${messageId}.cue`)}
              subtitle={t(`coaching:messages.${messageId}.fix`)}
              trailing={
                <Button
                  label={t('cameraSet:summary.showMe')}
                  accessibilityHint={t(`coaching:messages.${messageId}.mistake`)}
                  variant="secondary"
                  isCompact
                  style={{ maxWidth: '40%' }}
                  onPress={() => navigation.navigate('FormCorrection', { exerciseId, faultId })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
