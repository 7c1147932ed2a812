import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BadgeProgress } from '../../../domain/progress/badges';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { formatBadgeGoal, formatBadgeStatus } from '../../../i18n/formatProgress';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { BarMeter } from '../../common/BarMeter';
import { Card } from '../../common/Card';
import { PressableScale } from '../../common/PressableScale';
import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';
import { Celebration } from './Celebration';

const MEDAL_SIZE = 84;
const PREFERRED_CELL_WIDTH = 114;

interface BadgeGridProps {
  badges: readonly BadgeProgress[];
  /** Centres the badges and plays the animation of each one that has not had it. */
  isCelebrated?: boolean;
}

export function BadgeGrid({ badges, isCelebrated }: BadgeGridProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [openBadge, setOpenBadge] = useState<BadgeProgress | null>(null);
  const columnCount = Math.max(1, Math.round(width / (PREFERRED_CELL_WIDTH * Math.max(1, fontScale))));
  return (
    <>
      <Card
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.grid, isCelebrated && styles.centered]}
      >
        {badges.map((badge) => {
          const name = t(`badges:names.${badge.id}`);
          const medal = <BadgeMedal badge={badge} size={MEDAL_SIZE} />;
          return (
            <PressableScale
              key={badge.id}
              testID={`badge-${badge.id}`}
              accessibilityLabel={[name, formatBadgeStatus(badge, unit)].join(', ')}
              accessibilityHint={formatBadgeGoal(badge, unit)}
              onPress={() => setOpenBadge(badge)}
              style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              {isCelebrated ? (
                <Celebration kind="badge" achievementId={badge.id} size={MEDAL_SIZE}>
                  {medal}
                </Celebration>
              ) : (
                medal
              )}
              <AppText
                variant="caption"
                weight="semibold"
                color={badge.earnedDate ? 'textPrimary' : 'textSecondary'}
                isCentered
              >
                {name}
              </AppText>
              {!badge.earnedDate && (
                <View aria-hidden style={styles.meter}>
                  <BarMeter fraction={badge.value / badge.target} accessibilityLabel={name} />
                </View>
              )}
            </PressableScale>
          );
        })}
      </Card>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  centered: { justifyContent: 'center', overflow: 'hidden', paddingVertical: spacing.lg },
  cell: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  meter: { width: 56, marginTop: 2 },
});
