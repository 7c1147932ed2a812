import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkoutPlan } from '../../domain/training/plan';
import type { ProgramDay } from '../../domain/training/programs/types';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { formatNumber } from '../../i18n/format';
import { formatPlanSize } from '../../i18n/formatPlan';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PressableScale } from '../common/PressableScale';
import { PlanExercises } from './PlanExercises';

/** `preview` is any day of a program that the user is not enrolled in. */
export type ProgramDayStatus = 'preview' | 'done' | 'skipped' | 'next' | 'upcoming';

interface ProgramDayCardProps {
  day: ProgramDay;
  plan: WorkoutPlan;
  status: ProgramDayStatus;
  isInitiallyExpanded: boolean;
}

export function ProgramDayCard({
  day,
  plan,
  status,
  isInitiallyExpanded,
}: ProgramDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const startWorkout = useStartWorkout();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const ChevronIcon = isExpanded ? ChevronUp : ChevronDown;
  const name = t(`programs:workouts.${day.nameId}`);
  const planSize = formatPlanSize(plan.items);
  const subtitle = status === 'done' || status === 'skipped' ? t(`programs:day.${status}`) : planSize;
  return (
    <Card style={[styles.card, status === 'next' && styles.nextCard]}>
      <PressableScale
        accessibilityLabel={t('programs:day.label', { number: day.index + 1, name })}
        accessibilityHint={status === 'next' ? [t('home:workout.next'), subtitle].join(', ') : subtitle}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View
          style={[
            styles.marker,
            status === 'next' && styles.nextMarker,
            status === 'done' && styles.doneMarker,
          ]}
        >
          {status === 'done' ? (
            <Check size={20} strokeWidth={3} color={colors.textOnAccent} />
          ) : (
            <AppText
              weight="semibold"
              color={status === 'next' ? 'textOnAccent' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {formatNumber(day.index + 1)}
            </AppText>
          )}
        </View>
        <View style={styles.text}>
          {status === 'next' && (
            <AppText variant="caption" weight="semibold" color="accent">
              {t('home:workout.next')}
            </AppText>
          )}
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <ChevronIcon size={20} color={colors.textSecondary} />
      </PressableScale>
      {isExpanded && (
        <View style={styles.body}>
          <PlanExercises items={plan.items} />
          {status !== 'preview' && status !== 'next' && (
            <Button
              label={t(`programs:day.start.${status}`)}
              variant="secondary"
              isCompact
              onPress={() => startWorkout(plan)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  nextCard: { borderColor: colors.accent },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceElevated,
  },
  nextMarker: { backgroundColor: colors.accent },
  doneMarker: { backgroundColor: colors.success },
  text: { flex: 1 },
  body: { gap: spacing.md, padding: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
