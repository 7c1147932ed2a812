import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findFormRule } from '../../domain/exercises/catalogue';
import type { SetRecord } from '../../domain/training/session';
import { useWeightUnit } from '../../hooks/progress/useWeightUnit';
import { formatNumber } from '../../i18n/format';
import { formatSetRecord } from '../../i18n/formatProgress';
import { getScoreColorName } from '../../theme/scoreColor';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';

export function SetRecordRow({ set, setNumber }: { set: SetRecord; setNumber: number }): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const styles = useStyles();
  const rules = set.cues.flatMap((faultId) => findFormRule(set.exerciseId, faultId) ?? []);
  return (
    <View accessible style={styles.row}>
      <AppText
        accessibilityLabel={t('progress:session.setNumber', { number: setNumber })}
        variant="label"
        color="textSecondary"
        isNumeric
        isCentered
        style={styles.number}
      >
        {formatNumber(setNumber)}
      </AppText>
      <View style={styles.text}>
        <AppText weight="medium">{formatSetRecord(set, unit)}</AppText>
        {rules.map(({ faultId, messageId }) => (
          <AppText key={faultId} variant="label" color="textSecondary">
            {t(`coaching:messages.${messageId}.cue`)}
          </AppText>
        ))}
      </View>
      {set.formScore !== null && (
        <Tag
          label={t('progress:session.formScore', { score: set.formScore })}
          color={getScoreColorName(set.formScore)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  number: { minWidth: spacing.xl },
  text: { flex: 1 },
}));
