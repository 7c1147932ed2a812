import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BadgeProgress } from '../../../domain/progress/badges';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { formatBadgeGoal, formatBadgeStatus } from '../../../i18n/formatProgress';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { BarMeter } from '../../common/BarMeter';
import { Sheet } from '../../common/Sheet';
import { Tag } from '../../common/Tag';
import { BadgeMedal } from './BadgeMedal';

export function BadgeSheet({ badge, onClose }: { badge: BadgeProgress; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const status = formatBadgeStatus(badge, unit);
  return (
    <Sheet
      isOpen
      title={t(`badges:names.${badge.id}`)}
      message={formatBadgeGoal(badge, unit)}
      onClose={onClose}
    >
      <View style={styles.medal}>
        <BadgeMedal badge={badge} size={176} />
        <Tag label={t(`badges:tiers.${badge.tier}`)} color="textSecondary" />
      </View>
      {!badge.earnedDate && <BarMeter fraction={badge.value / badge.target} accessibilityLabel={status} />}
      <AppText weight="medium" isCentered>
        {status}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ medal: { alignItems: 'center', gap: spacing.sm } });
