import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFormRule } from '../../domain/exercises/catalogue';
import type { SetRecord } from '../../domain/training/session';
import { getRecordCount } from '../../domain/workout/workout';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function TopFixes({ record }: { record: SetRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { exerciseId, formScore, cues } = record;
  const rules = cues.flatMap((faultId) => findFormRule(exerciseId, faultId) ?? []);
  if (rules.length === 0) {
    const isScored = formScore !== null && getRecordCount(record) > 0;
    return isScored ? (
      <Notice icon={CircleCheck} color="success" message={t('cameraSet:summary.cleanSet')} />
    ) : null;
  }
  return (
    <ListGroup title={t('cameraSet:summary.topFixes')}>
      {rules.map(({ faultId, messageId }) => (
        <ListRow
          key={faultId}
          title={t(`coaching:messages.${messageId}.cue`)}
          subtitle={t(`coaching:messages.${messageId}.fix`)}
          trailing={
            <View style={styles.action}>
              <CirclePlay size={26} color={colors.accent} />
              <AppText variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
                {t('cameraSet:summary.showMe')}
              </AppText>
            </View>
          }
          onPress={() => navigation.navigate('FormCorrection', { exerciseId, faultId })}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center', gap: spacing.xs } });
