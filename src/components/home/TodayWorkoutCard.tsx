import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TodayWorkout } from '../../domain/training/enrollment';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { formatPlanSize } from '../../i18n/formatPlan';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { BarMeter } from '../common/BarMeter';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { HeroCard } from '../programs/HeroCard';
import { PlanExercises } from '../programs/PlanExercises';
import { ThumbnailRow } from '../programs/ThumbnailRow';

export function TodayWorkoutCard({ program, day, plan, status }: TodayWorkout): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const startWorkout = useStartWorkout();
  const isDue = status === 'due';
  const position = t('home:workout.position', { day: day.index + 1, total: program.days.length });
  return (
    <HeroCard
      overline={t(isDue ? 'home:workout.today' : 'home:workout.next')}
      title={t(`programs:workouts.${day.nameId}`)}
      exerciseId={day.coverExerciseId}
      details={
        <>
          <AppText variant="label" color="textSecondary">
            {formatPlanSize(plan.items)}
          </AppText>
          <View style={styles.progress}>
            <AppText variant="label" weight="medium">
              {t(`programs:catalogue.${program.id}.title`)}
            </AppText>
            <BarMeter fraction={day.index / program.days.length} accessibilityLabel={position} />
            <AppText variant="caption" color="textSecondary">
              {position}
            </AppText>
          </View>
        </>
      }
    >
      {isTablet ? <PlanExercises items={plan.items} /> : <ThumbnailRow items={plan.items} />}
      <View style={styles.actions}>
        <Button
          label={t(isDue ? 'home:workout.start' : 'home:workout.startEarly')}
          icon={Play}
          variant={isDue ? 'primary' : 'secondary'}
          onPress={() => startWorkout(plan)}
          style={styles.startButton}
        />
        <IconButton
          icon={CalendarDays}
          accessibilityLabel={t('home:workout.viewProgram')}
          onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
          style={styles.programButton}
        />
      </View>
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { maxWidth: 220, gap: spacing.xs, marginTop: spacing.sm, marginEnd: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  startButton: { flex: 1 },
  programButton: {
    width: 52,
    height: 'auto',
    borderRadius: radius.button,
    backgroundColor: colors.surfaceElevated,
  },
}));
