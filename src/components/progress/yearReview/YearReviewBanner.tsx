import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useYearReview } from '../../../hooks/progress/useYearReview';
import { useDirectionalIcons } from '../../../hooks/useDirectionalIcons';
import { formatYear } from '../../../i18n/formatProgress';
import { radius, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';
import { REVIEW_COLORS } from './palette';
import { YearRing } from './YearRing';

export function YearReviewBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ForwardIcon } = useDirectionalIcons();
  const { review } = useYearReview();
  if (!review) return null;
  const title = t('progress:yearReview.bannerTitle', { year: formatYear(review.year) });
  return (
    <PressableScale
      testID="year-review-banner"
      accessibilityLabel={title}
      onPress={() => navigation.navigate('YearReview')}
    >
      <LinearGradient
        colors={REVIEW_COLORS.background}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <YearRing dailyXp={review.dailyXp} size={88} />
        <View style={styles.text}>
          <AppText variant="subheading" style={{ color: REVIEW_COLORS.textPrimary }}>
            {title}
          </AppText>
          <AppText variant="label" style={{ color: REVIEW_COLORS.textSecondary }}>
            {t('progress:yearReview.bannerMessage')}
          </AppText>
        </View>
        <ForwardIcon size={18} color={REVIEW_COLORS.textSecondary} />
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: spacing.xs },
});
