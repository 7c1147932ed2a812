import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExerciseId } from '../../../domain/exercises/catalogue';
import type { FaultStatus, FaultTrend } from '../../../domain/progress/faultTrends';
import { formatNumber } from '../../../i18n/format';
import { applyOpacity, TINT_OPACITY, type ColorName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { IconTile } from '../../common/IconTile';
import { PressableScale } from '../../common/PressableScale';

const STATUS_COLORS: Record<FaultStatus, ColorName> = {
  persisting: 'warning',
  new: 'warning',
  fading: 'accent',
  resolved: 'success',
};

export function FaultTrendRow({
  exerciseId,
  trend,
}: {
  exerciseId: ExerciseId;
  trend: FaultTrend;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const colorName = STATUS_COLORS[trend.status];
  const color = useTheme().colors[colorName];
  const mistake = t(`coaching:messages.${trend.rule.messageId}.mistake`);
  const status = t(`progress:form.statuses.${trend.status}`);
  const frequency = t('progress:form.frequency', {
    percent: formatNumber(trend.recentRate, { style: 'percent' }),
  });
  return (
    <PressableScale
      testID="fault-trend"
      accessibilityLabel={[mistake, status, frequency].join(', ')}
      accessibilityHint={t('progress:form.showCorrection')}
      onPress={() => navigation.navigate('FormCorrection', { exerciseId, faultId: trend.rule.faultId })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color={colorName}>
          {status}
        </AppText>
        <AppText weight="medium">{mistake}</AppText>
        <AppText variant="caption" weight="regular" color="textSecondary">
          {frequency}
        </AppText>
      </View>
      <View style={styles.bars}>
        {trend.periodRates.map((rate, index) => (
          <View key={index} style={[styles.track, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
            <View style={{ height: `${rate * 100}%`, backgroundColor: color }} />
          </View>
        ))}
      </View>
      <IconTile icon={Play} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  bars: { flexDirection: 'row', gap: 3 },
  track: { width: 6, height: 32, justifyContent: 'flex-end', borderRadius: 3, overflow: 'hidden' },
}));
