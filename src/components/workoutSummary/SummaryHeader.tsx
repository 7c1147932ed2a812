import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateMeanFormScore } from '../../domain/progress/totals';
import type { Session } from '../../domain/training/session';
import { formatDate, formatNumber, joinDetails } from '../../i18n/format';
import { formatSessionTitle } from '../../i18n/formatSessionTitle';
import { getScoreColorName } from '../../theme/scoreColor';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { RingMeter } from '../common/RingMeter';

export function SummaryHeader({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formScore = calculateMeanFormScore(session.sets);
  const date = formatDate(session.localDate, { month: 'long', day: 'numeric' });
  return (
    <View style={styles.header}>
      {formScore === null ? (
        <RingMeter fraction={1} size={88} color="success">
          <Check size={40} strokeWidth={3} color={colors.success} />
        </RingMeter>
      ) : (
        <RingMeter fraction={formScore / 100} size={132} color={getScoreColorName(formScore)}>
          <View accessible style={styles.score}>
            <AppText
              testID="average-form"
              variant="largeTitle"
              isNumeric
              isCentered
              maxFontSizeMultiplier={1}
            >
              {formatNumber(formScore)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
              {t('workoutSummary:averageForm')}
            </AppText>
          </View>
        </RingMeter>
      )}
      <AppText role="heading" variant="largeTitle" isCentered style={styles.title}>
        {t('workoutSummary:title')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {joinDetails([formatSessionTitle(session), date])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.sm },
  score: { maxWidth: 92 },
  title: { marginTop: spacing.md },
});
