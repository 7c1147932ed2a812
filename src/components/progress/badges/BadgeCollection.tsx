import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BadgeProgress } from '../../../domain/progress/badges';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { formatBadgeGoal, formatBadgeStatus } from '../../../i18n/formatProgress';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { BarMeter } from '../../common/BarMeter';
import { Card } from '../../common/Card';
import { Section } from '../../common/Section';
import { BadgeGrid } from './BadgeGrid';
import { BadgeMedal } from './BadgeMedal';

function NextBadgeCard({ badge }: { badge: BadgeProgress }): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const name = t(`badges:names.${badge.id}`);
  return (
    <Card style={styles.card}>
      <BadgeMedal badge={badge} size={72} />
      <View style={styles.text}>
        <AppText weight="semibold">{t('badges:next', { name })}</AppText>
        <AppText variant="label" color="textSecondary">
          {formatBadgeGoal(badge, unit)}
        </AppText>
        <BarMeter fraction={badge.value / badge.target} accessibilityLabel={name} />
        <AppText variant="caption" color="textSecondary">
          {formatBadgeStatus(badge, unit)}
        </AppText>
      </View>
    </Card>
  );
}

export function BadgeCollection(): ReactElement {
  const { t } = useTranslation();
  const { badges } = useProgress();
  const earnedBadges = badges.filter((badge) => badge.earnedDate);
  const lockedBadges = badges
    .filter((badge) => !badge.earnedDate)
    .sort((a, b) => b.value / b.target - a.value / a.target);
  return (
    <>
      {lockedBadges.length > 0 && <NextBadgeCard badge={lockedBadges[0]} />}
      {earnedBadges.length > 0 && (
        <Section title={t('badges:earned', { earnedCount: earnedBadges.length, totalCount: badges.length })}>
          <BadgeGrid badges={earnedBadges} />
        </Section>
      )}
      {lockedBadges.length > 0 && (
        <Section title={t('badges:locked')}>
          <BadgeGrid badges={lockedBadges} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 6 },
});
