import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecords } from '../../domain/workout/workout';
import { formatWorkoutTitle } from '../../i18n/formatWorkout';
import { useWorkoutStore } from '../../store/workoutStore';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ActionCard } from './ActionCard';

/** Renders nothing unless a workout is open. */
export function ResumeWorkoutBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const workout = useWorkoutStore((state) => state.workout);
  if (!workout) return null;
  return (
    <ActionCard
      leading={<IconTile icon={Timer} size={44} />}
      action={<Button label={t('workout:resume')} isCompact onPress={() => navigation.navigate('Workout')} />}
      style={{ borderColor: colors.accent }}
    >
      <AppText variant="caption" weight="semibold" color="accent">
        {t('workout:open.title')}
      </AppText>
      <AppText weight="semibold">{formatWorkoutTitle(workout)}</AppText>
      <AppText variant="label" color="textSecondary">
        {t('workout:open.setsDone', { count: listRecords(workout).length })}
      </AppText>
    </ActionCard>
  );
}
