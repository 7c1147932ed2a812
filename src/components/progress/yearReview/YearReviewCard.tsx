import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToMinutes } from '../../../domain/progress/totals';
import type { YearReview } from '../../../domain/progress/yearReview';
import { formatNumber } from '../../../i18n/format';
import { formatYear } from '../../../i18n/formatProgress';
import { radius, spacing } from '../../../theme/tokens';
import { AppText, type AppTextProps } from '../../common/AppText';
import { Logo } from '../../common/Logo';
import { ExerciseArtwork } from '../../exercises/ExerciseArtwork';
import { CardGlow } from './CardGlow';
import { REVIEW_COLORS, STAT_COLORS } from './palette';
import { YearRing } from './YearRing';

export const CARD_SIZE = { width: 360, height: 640 };

/** The card is an image of fixed size, so its text ignores the system text size. */
function CardText({
  color = REVIEW_COLORS.textPrimary,
  ...textProps
}: Omit<AppTextProps, 'style' | 'color'> & { color?: string }): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ color }}
      {...textProps}
    />
  );
}

export function YearReviewCard({ review }: { review: YearReview }): ReactElement {
  const { t } = useTranslation();
  const { totals, topExercise } = review;
  const minutes = convertToMinutes(totals.durationSeconds);
  const stats = [
    { label: t('workoutSummary:totals.reps', { count: totals.reps }), value: totals.reps },
    { label: t('workoutSummary:totals.minutes', { count: minutes }), value: minutes },
    { label: t('progress:streak.best'), value: review.bestStreak },
    { label: t('common:labels.formScore'), value: totals.formScore ?? 0 },
    { label: t('progress:yearReview.records'), value: review.improvedRecordCount },
    { label: t('progress:yearReview.badges'), value: review.badgeCount },
    { label: t('progress:totals.calories'), value: Math.round(totals.calories) },
  ].filter(({ value }) => value > 0);
  return (
    <LinearGradient colors={REVIEW_COLORS.background} style={styles.card}>
      <CardGlow {...CARD_SIZE} />
      <View style={styles.header}>
        <View style={styles.fill}>
          <CardText variant="label" weight="medium" color={REVIEW_COLORS.textSecondary}>
            {t('progress:yearReview.headline')}
          </CardText>
          <CardText variant="display">{formatYear(review.year)}</CardText>
        </View>
        <Logo size={22} colors={REVIEW_COLORS} />
        <CardText variant="label" weight="bold">
          {t('common:appName')}
        </CardText>
      </View>
      <View style={styles.ring}>
        <YearRing dailyXp={review.dailyXp} size={288} />
        <View style={styles.ringLabel}>
          <CardText variant="display">{formatNumber(totals.sessionCount)}</CardText>
          <CardText variant="label" weight="medium" color={REVIEW_COLORS.textSecondary}>
            {t('progress:yearReview.workouts', { count: totals.sessionCount })}
          </CardText>
        </View>
      </View>
      <View style={styles.stats}>
        {stats.slice(0, STAT_COLORS.length).map(({ label, value }, index) => (
          <View key={label} accessible style={styles.stat}>
            <CardText variant="title" color={STAT_COLORS[index]}>
              {formatNumber(value)}
            </CardText>
            <CardText variant="caption" color={REVIEW_COLORS.textSecondary}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
      {topExercise && (
        <View accessible style={styles.topExercise}>
          <ExerciseArtwork exerciseId={topExercise.exerciseId} width={60} height={60} />
          <View style={styles.fill}>
            <CardText variant="caption" color={REVIEW_COLORS.textSecondary}>
              {t('progress:yearReview.topExercise')}
            </CardText>
            <CardText variant="subheading" weight="bold">
              {t(`catalogue:exercises.${topExercise.exerciseId}.name`)}
            </CardText>
            <CardText variant="caption" color={REVIEW_COLORS.textSecondary}>
              {topExercise.reps > 0
                ? t('common:amounts.reps', { count: topExercise.reps })
                : t('common:amounts.minutes', { value: convertToMinutes(topExercise.holdSeconds) })}
            </CardText>
          </View>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, justifyContent: 'space-between', padding: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, marginBottom: -spacing.xl },
  fill: { flex: 1 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringLabel: { position: 'absolute', maxWidth: 136, alignItems: 'center', paddingBottom: spacing.md },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  stat: { width: '33%', alignItems: 'center', paddingHorizontal: spacing.xs },
  topExercise: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: REVIEW_COLORS.panel,
  },
});
