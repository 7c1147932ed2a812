import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MONTHS_PER_PERIOD, type Plan } from '../../domain/pro/plans';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../i18n/format';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';

export const PLAN_CARD_HEIGHT = 66;
const BORDER_WIDTH = 1.5;

interface PlanCardProps {
  plan: Plan;
  /** A value above 0 marks the plan as the best value. */
  savingPercent: number;
  isSelected: boolean;
  onPress(): void;
}

export function PlanCard({ plan, savingPercent, isSelected, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`pro:plans.${plan.id}.name`);
  const description =
    plan.id === 'yearly'
      ? t('pro:plans.yearly.description', {
          price: formatNumber(plan.price / MONTHS_PER_PERIOD.yearly, {
            style: 'currency',
            currency: plan.currencyCode,
          }),
        })
      : t(`pro:plans.${plan.id}.description`);
  const savingText =
    savingPercent > 0
      ? t('pro:paywall.bestValue', { saving: formatNumber(savingPercent / 100, { style: 'percent' }) })
      : undefined;
  return (
    <PressableCard
      role="radio"
      testID={`plan-${plan.id}`}
      accessibilityLabel={[name, plan.formattedPrice, savingText].filter(Boolean).join(', ')}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelected && <View style={styles.tint} />}
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Check size={14} strokeWidth={3.5} color={colors.textOnAccent} />}
      </View>
      <View style={isLargeText ? styles.fill : styles.inlineContent}>
        <View style={!isLargeText && styles.fill}>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <AppText variant="subheading" weight="bold" isNumeric>
          {plan.formattedPrice}
        </AppText>
      </View>
      {savingText !== undefined && (
        <View style={styles.badge}>
          <AppText variant="caption" weight="bold" color="textOnProFill" maxFontSizeMultiplier={1.3}>
            {savingText}
          </AppText>
        </View>
      )}
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: BORDER_WIDTH,
  },
  selectedCard: { borderColor: colors.proAccent },
  tint: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.button - BORDER_WIDTH,
    backgroundColor: applyOpacity(colors.proAccent, TINT_OPACITY),
  },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderColor: colors.proAccent, backgroundColor: colors.proAccent },
  fill: { flex: 1 },
  inlineContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    position: 'absolute',
    top: -11,
    end: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.proFill,
  },
}));
